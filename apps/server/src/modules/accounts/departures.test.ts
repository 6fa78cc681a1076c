import {
  companyRoutes,
  HOUR_MS,
  loadRoutes,
  profileRoutes,
  shipmentRoutes,
  trackingRoutes,
} from '@freight-match/core';
import { expect, test } from 'vitest';
import { nextEvent, startServer } from '../../../test';
import { admit, codeOf } from '../../../test/accounts';
import { delivered, postLoad, underWay } from '../../../test/journey';

async function start() {
  const server = await startServer();
  const [owner, colleague, carrier] = [
    await server.signUp('cargo'),
    await server.signUp('cargo'),
    await server.signUp('carrier'),
  ];
  return { server, owner, colleague, carrier, now: server.clock.now };
}

test('a removed colleague loses the shipments, the codes and the open socket at once', async () => {
  const people = await start();
  const { owner, colleague, carrier } = people;
  await admit(owner, colleague);
  const { shipment } = await underWay({ ...people, owner: colleague });
  const params = { id: shipment.id };
  const socket = await colleague.socket();
  expect(await socket.emitWithAck('join', { shipmentId: shipment.id })).toEqual({ ok: true });
  const dropped = nextEvent(socket, 'disconnect');

  await owner.call(companyRoutes.removeMember, { params: { id: colleague.id } });

  await dropped;
  expect(await (await colleague.socket()).emitWithAck('join', { shipmentId: shipment.id })).toEqual(
    { ok: false },
  );
  expect((await colleague.call(shipmentRoutes.list)).items).toEqual([]);
  for (const route of [shipmentRoutes.get, trackingRoutes.latest])
    expect(await colleague.refused(route, { params })).toMatchObject({ status: 404 });
  const enter = (code: string) =>
    carrier.fetch(`/shipments/${shipment.id}/delivery-code`, { json: { code } });
  expect((await enter(shipment.deliveryCode!)).status).toBe(422);
  expect(
    (await enter((await owner.call(shipmentRoutes.get, { params })).deliveryCode!)).status,
  ).toBe(200);
});

test("a joiner's history stays out of the team's sight, and returns when they leave", async () => {
  const people = await start();
  const { owner, colleague } = people;
  const { shipment } = await delivered({ ...people, owner: colleague });
  const open = await postLoad({ ...people, owner: colleague });

  await admit(owner, colleague);
  expect((await owner.call(shipmentRoutes.list)).items).toEqual([]);

  await colleague.call(companyRoutes.leave);
  expect((await colleague.call(shipmentRoutes.list)).items).toMatchObject([{ id: shipment.id }]);
  expect(await colleague.call(loadRoutes.get, { params: { id: open.id } })).toMatchObject({
    status: 'cancelled',
  });
});

test("a team's last member finds its history again after a spell as a carrier", async () => {
  const people = await start();
  const { server, owner, colleague } = people;
  const { shipment } = await delivered(people);
  await admit(owner, colleague);
  await owner.call(companyRoutes.leave);
  server.clock.advance(HOUR_MS);

  await colleague.call(profileRoutes.update, { body: { role: 'carrier' } });
  await colleague.call(profileRoutes.update, { body: { role: 'cargo' } });

  expect((await colleague.call(shipmentRoutes.list)).items).toMatchObject([{ id: shipment.id }]);
});

test('during a shipment neither side changes role, and its owner joins no team', async () => {
  const people = await start();
  const { owner, colleague, carrier } = people;
  await underWay(people);
  const open = await postLoad(people);

  const refusals = [
    await owner.refused(profileRoutes.update, { body: { role: 'carrier' } }),
    await carrier.refused(profileRoutes.update, { body: { role: 'cargo' } }),
    await owner.refused(companyRoutes.join, { body: { code: await codeOf(colleague) } }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('active_shipment'));
  expect(await owner.call(loadRoutes.get, { params: { id: open.id } })).toMatchObject({
    status: 'open',
  });
});

import { shareLinkRoutes, shipmentRoutes } from '@freight-match/core';
import { expect, it } from 'vitest';
import { startServer } from '../../../test';
import { assignedTrip, P, tripUnderWay } from '../../../test/tracking';

async function setUp(makeTrip = tripUnderWay) {
  const server = await startServer();
  const trip = await makeTrip(server);
  const share = async (body = {}) => ({
    params: {
      token: (await trip.owner.call(shareLinkRoutes.create, { ...trip.params, body })).token,
    },
  });
  const hasEnded = async (link: { params: { token: string } }) =>
    (await server.stranger.fetch(`/shared-trips/${link.params.token}`)).status === 404;
  return { server, trip, share, hasEnded };
}

it('shows the plate, ETA and position, and no price, person, address or code', async () => {
  const { server, trip, share } = await setUp();
  await trip.send([trip.fix(0)]);
  const link = await share();
  const shown = await server.stranger.call(shareLinkRoutes.open, link);

  expect(shown).toMatchObject({
    plate: trip.vehicle.plate,
    etaAt: (await trip.latest())!.etaAt,
    position: P,
    deliveryCode: null,
  });
  expect(JSON.stringify({ ...shown, routePolyline: '' })).not.toMatch(/price|phone|name|address/i);
  expect(link.params.token).toHaveLength(32);
  expect(server.logs.join()).not.toContain(link.params.token);
});

it('carries the current delivery code only when the owner chooses so', async () => {
  const { server, trip, share } = await setUp();
  const link = await share({ withCode: true });
  const renewed = await trip.owner.call(shipmentRoutes.renewCode, {
    ...trip.params,
    body: { kind: 'delivery' },
  });
  expect((await server.stranger.call(shareLinkRoutes.open, link)).deliveryCode).toBe(
    renewed.deliveryCode,
  );
});

it('dies when it is replaced or revoked', async () => {
  const { trip, share, hasEnded } = await setUp();
  const [first, second] = [await share(), await share()];
  expect([await hasEnded(first), await hasEnded(second)]).toEqual([true, false]);
  expect((await trip.owner.call(shareLinkRoutes.show, trip.params)).link).toMatchObject(
    second.params,
  );

  await trip.owner.call(shareLinkRoutes.revoke, trip.params);
  expect(await hasEnded(second)).toBe(true);
  expect(await trip.owner.call(shareLinkRoutes.show, trip.params)).toEqual({ link: null });
});

it.each([
  ['delivery', tripUnderWay, shipmentRoutes.confirmDelivery],
  ['cancellation', assignedTrip, shipmentRoutes.cancel],
] as const)('dies with the %s, and cannot be made again', async (_, makeTrip, end) => {
  const { trip, share, hasEnded } = await setUp(makeTrip);
  const link = await share();
  await trip.owner.call(end, trip.params);
  expect(await hasEnded(link)).toBe(true);
  expect(await trip.owner.refused(shareLinkRoutes.create, trip.params)).toMatchObject({
    status: 409,
  });
});

it("is the cargo side's alone, since it may carry the code", async () => {
  const { server, trip, share, hasEnded } = await setUp();
  const link = await share({ withCode: true });
  const stranger = await server.signUp('cargo');
  for (const route of [shareLinkRoutes.create, shareLinkRoutes.show, shareLinkRoutes.revoke]) {
    expect(await trip.driver.refused(route, trip.params)).toMatchObject({ status: 403 });
    expect(await stranger.refused(route, trip.params)).toMatchObject({ status: 404 });
  }
  expect(await hasEnded(link)).toBe(false);
});

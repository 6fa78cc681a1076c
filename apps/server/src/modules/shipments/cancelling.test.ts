import {
  loadRoutes,
  maskPlate,
  offerRoutes,
  shipmentRoutes,
  vehicleRoutes,
} from '@freight-match/core';
import { expect, test } from 'vitest';
import { book, towns } from '../../../test/availability';
import { at, bid, codeOf, startMarket, told } from '../../../test/market';

test.each([
  { by: 'carrier', other: 'owner', late: false, becomes: 'open' },
  { by: 'carrier', other: 'owner', late: true, becomes: 'expired' },
  { by: 'owner', other: 'carrier', late: false, becomes: 'cancelled' },
] as const)(
  'when the $by cancels (after the window: $late), the load is $becomes and the codes die',
  async ({ by, other, late, becomes }) => {
    const market = await startMarket();
    const { server, owner, carrier, truck } = market;
    const shipment = await book(market, truck.id);
    if (late) server.clock.set(shipment.load.pickupTo);
    await market[by].call(shipmentRoutes.cancel, at(shipment));

    expect((await owner.call(loadRoutes.get, at(shipment.load))).status).toBe(becomes);
    expect(await told(market[other], 'shipment_cancelled')).toBe(1);
    expect((await carrier.call(vehicleRoutes.get, at(truck))).holds).toEqual([]);
    expect(await owner.call(shipmentRoutes.get, at(shipment))).not.toHaveProperty('loadingCode');
    const entry = { ...at(shipment), body: { code: codeOf(shipment, 'loading') } };
    expect((await carrier.refused(shipmentRoutes.enterLoadingCode, entry)).status).toBe(409);
  },
);

test('a cancellation makes the parties strangers again', async () => {
  const market = await startMarket();
  const { owner, carrier, truck } = market;
  const shipment = await book(market, truck.id, {
    origin: { ...towns.gebze, address: 'Gizli Sokak 7' },
    recipient: { name: 'Zeynep Alıcı', phone: '0535 777 88 99' },
  });
  const carriers = await carrier.call(shipmentRoutes.cancel, at(shipment));

  const { routePolyline, origin } = await carrier.call(loadRoutes.get, at(shipment.load));
  expect(carriers).toMatchObject({
    routePolyline,
    load: { origin: { ...origin, address: null }, recipient: null },
    cargoOwner: { name: owner.user.name, phone: null },
  });
  expect(await owner.call(shipmentRoutes.get, at(shipment))).toMatchObject({
    routePolyline: shipment.routePolyline,
    load: { origin: { address: 'Gizli Sokak 7' } },
    carrier: { name: carrier.user.name, phone: null },
    vehicle: { plate: maskPlate(truck.plate) },
  });
  expect((await owner.call(shipmentRoutes.list, { query: { q: truck.plate } })).items).toEqual([]);
});

test('a reopened load can be booked again', async () => {
  const market = await startMarket();
  const { owner, carrier, truck } = market;
  const first = await book(market, truck.id);
  await carrier.call(shipmentRoutes.cancel, at(first));
  const second = await owner.call(offerRoutes.accept, at(await bid(carrier, first.load, truck)));
  expect((await owner.call(loadRoutes.get, at(first.load))).shipmentId).toBe(second.id);
});

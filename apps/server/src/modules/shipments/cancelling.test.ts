import { loadRoutes, offerRoutes, shipmentRoutes, vehicleRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { book } from '../../../test/availability';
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

test('a reopened load can be booked again', async () => {
  const market = await startMarket();
  const { owner, carrier, truck } = market;
  const first = await book(market, truck.id);
  await carrier.call(shipmentRoutes.cancel, at(first));
  const second = await owner.call(offerRoutes.accept, at(await bid(carrier, first.load, truck)));
  expect((await owner.call(loadRoutes.get, at(first.load))).shipmentId).toBe(second.id);
});

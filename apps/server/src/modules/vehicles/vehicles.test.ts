import { offerRoutes, vehicleRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { book, postCargo } from '../../../test/availability';
import { at, bid, startMarket } from '../../../test/market';

test('a plate belongs to one active vehicle, however it is typed', async () => {
  const { server, carrier, truck } = await startMarket();
  const rival = await server.signUp('carrier');
  const body = { ...truck, plate: truck.plate.replaceAll(' ', '').toLowerCase() };
  expect(await rival.refused(vehicleRoutes.add, { body })).toMatchObject({ code: 'plate_taken' });
  await carrier.call(vehicleRoutes.remove, at(truck));
  expect((await rival.call(vehicleRoutes.add, { body })).plate).toBe(truck.plate);
});

test('a booked vehicle can grow, but not shrink, become another or go', async () => {
  const market = await startMarket();
  const { carrier, truck } = market;
  await book(market, truck.id);
  const edit = (change: object) => ({ ...at(truck), body: { ...truck, ...change } });

  for (const [field, value] of Object.entries({
    capacityKg: 23_999,
    plate: '06 A 0001',
    type: 'van',
  }))
    expect(await carrier.refused(vehicleRoutes.edit, edit({ [field]: value }))).toMatchObject({
      code: 'vehicle_booked',
      fields: { [field]: expect.stringContaining('booked') as string },
    });
  expect((await carrier.refused(vehicleRoutes.remove, at(truck))).code).toBe('vehicle_booked');
  const grown = await carrier.call(vehicleRoutes.edit, edit({ capacityKg: 26_000 }));
  expect(grown.capacityKg).toBe(26_000);
});

test('shrinking or deleting a free vehicle withdraws the offers that it cannot keep', async () => {
  const { owner, carrier, truck } = await startMarket();
  for (const weightKg of [20_000, 5000])
    await bid(carrier, await postCargo(owner, { weightKg }), truck);
  const pending = async () =>
    (await carrier.call(offerRoutes.own, { query: { phase: 'current' } })).items;

  await carrier.call(vehicleRoutes.edit, { ...at(truck), body: { ...truck, capacityKg: 10_000 } });
  expect(await pending()).toMatchObject([{ load: { weightKg: 5000 } }]);
  await carrier.call(vehicleRoutes.remove, at(truck));
  expect(await pending()).toEqual([]);
});

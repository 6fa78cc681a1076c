import { loadRoutes, offerRoutes, shipmentRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { addTruck, book, offerOf, pickupOn, postCargo } from '../../../test/availability';
import { at, bid, startMarket, told } from '../../../test/market';

test("an offer needs the carrier's own vehicle, and hears every misfit, capacity first", async () => {
  const { server, owner, carrier } = await startMarket();
  const load = await postCargo(owner, { bodies: ['frigo'] });
  const van = await addTruck(carrier, { type: 'van', capacityKg: 1500 });
  const refusal = await carrier.refused(offerRoutes.make, offerOf(load, van.id));
  expect(refusal).toMatchObject({ status: 422, fields: { vehicleId: refusal.message } });
  expect(refusal.message).toMatch(/^Not enough capacity.*type needed.*Body needed/);
  const rival = await server.signUp('carrier');
  expect((await rival.refused(offerRoutes.make, offerOf(load, van.id))).status).toBe(404);
});

test('a carrier changes a price by withdrawing and offering again', async () => {
  const { owner, carrier, truck } = await startMarket();
  const load = await postCargo(owner);
  const first = await bid(carrier, load, truck);
  const again = await carrier.refused(offerRoutes.make, offerOf(load, truck.id));
  expect(again.code).toBe('already_offered');
  await carrier.call(offerRoutes.withdraw, at(first));
  expect((await owner.refused(offerRoutes.accept, at(first))).code).toBe('offer_not_pending');
  expect((await bid(carrier, load, truck)).status).toBe('pending');
});

test('acceptance makes a shipment with two codes and rejects the unseen rival', async () => {
  const { server, owner, carrier } = await startMarket();
  const rival = await server.signUp('carrier');
  const load = await postCargo(owner);
  const [won, lost] = [await bid(carrier, load), await bid(rival, load)];
  const { status, loadingCode, deliveryCode } = await owner.call(offerRoutes.accept, at(won));

  expect(`${status} ${loadingCode} ${deliveryCode}`).toMatch(/^assigned (\d{6}) (?!\1)\d{6}$/);
  expect((await rival.call(offerRoutes.ofLoad, at(load))).items).toMatchObject([
    { id: lost.id, status: 'rejected' },
  ]);
  expect(await told(carrier, 'offer_accepted')).toBe(1);
  expect(await told(rival, 'offer_rejected')).toBe(1);
});

test("acceptance withdraws only the vehicle's offers that no longer fit", async () => {
  const market = await startMarket();
  const { owner, carrier, truck } = market;
  for (const details of [
    { weightKg: 16_000 },
    { weightKg: 16_001 },
    { loadType: 'full' as const },
    { loadType: 'full' as const, ...pickupOn('2027-03-03') },
  ])
    await bid(carrier, await postCargo(owner, details), truck);
  await book(market, truck.id, { weightKg: 8000 });

  const { items } = await carrier.call(offerRoutes.own);
  expect(items.map(({ status }) => status).toReversed()).toEqual([
    'pending',
    'withdrawn',
    'withdrawn',
    'pending',
    'accepted',
  ]);
  for (const side of [owner, carrier]) expect(await told(side, 'offer_withdrawn')).toBe(2);
});

test('cancelling a load rejects its offers', async () => {
  const { owner, carrier } = await startMarket();
  const load = await postCargo(owner);
  await bid(carrier, load);
  await owner.call(loadRoutes.cancel, at(load));
  expect((await carrier.call(offerRoutes.own)).items).toMatchObject([{ status: 'rejected' }]);
});

test('expiry closes a load at once, rejects its offers and spares an assigned load', async () => {
  const market = await startMarket();
  const { server, owner, carrier, truck } = market;
  const shipment = await book(market, truck.id);
  const load = await postCargo(owner);
  const offer = await bid(carrier, load);

  server.clock.set(load.pickupTo);
  expect((await owner.refused(offerRoutes.accept, at(offer))).code).toBe('load_not_open');
  expect((await carrier.call(loadRoutes.search)).items).toEqual([]);
  await server.runJobs('expire-loads');
  expect(await told(owner, 'load_expired')).toBe(1);
  expect(await told(carrier, 'offer_rejected')).toBe(1);
  expect((await owner.call(shipmentRoutes.get, at(shipment))).load.status).toBe('assigned');
});

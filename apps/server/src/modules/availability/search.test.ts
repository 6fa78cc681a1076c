import {
  availabilityRoutes,
  greatCircleKm,
  MINUTE_MS,
  offerRoutes,
  pointText,
  roundPoint,
  shipmentRoutes,
  vehicleSearchRoutes,
  type Place,
} from '@freight-match/core';
import { beforeEach, expect, test } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test';
import {
  addTruck,
  book,
  findVehicles,
  offerOf,
  pickupOn,
  postCargo,
  postOf,
  postTruck,
  searchOf,
  towns,
} from '../../../test/availability';

const ADANA = 1;

let server: TestServer;
let owner: Person;
let carrier: Person;

beforeEach(async () => {
  server = await startServer();
  [owner, carrier] = await Promise.all([server.signUp('cargo'), server.signUp('carrier')]);
  return server.close;
});

test('a 24,000 kg tır that has taken 8,000 and 10,000 has 6,000 free until a cancellation', async () => {
  const { vehicleId } = await postTruck(carrier);
  const shipments = [
    await book({ owner, carrier }, vehicleId, { weightKg: 8000 }),
    await book({ owner, carrier }, vehicleId, { weightKg: 10_000 }),
  ];
  expect((await findVehicles(owner)).items).toMatchObject([
    { freeCapacityKg: 6000, canTake: ['partial'] },
  ]);
  expect((await findVehicles(owner, { loadType: 'full' })).items).toEqual([]);
  expect(await findVehicles(owner, { weightKg: 7000 })).toMatchObject({
    items: [],
    nearMisses: [{ shortfall: { reason: 'short', by: 1000 } }],
  });
  const tooHeavy = offerOf(await postCargo(owner, { weightKg: 7000 }), vehicleId);
  expect((await carrier.refused(offerRoutes.make, tooHeavy)).status).toBe(422);

  for (const { id } of shipments) await owner.call(shipmentRoutes.cancel, { params: { id } });
  expect((await findVehicles(owner)).items).toMatchObject([
    { freeCapacityKg: 24_000, canTake: ['full', 'partial'] },
  ]);
});

test('a post made for the day on which a known trip ends is for the return load', async () => {
  const vehicle = await addTruck(carrier);
  await book({ owner, carrier }, vehicle.id, { loadType: 'full', weightKg: 20_000 });
  server.clock.advance(MINUTE_MS);
  await carrier.call(availabilityRoutes.post, postOf(vehicle, { areaCenter: towns.ankara }));
  expect((await findVehicles(owner, towns.ankara)).items).toMatchObject([
    { freeCapacityKg: 24_000 },
  ]);

  const fitting = async (pickupTo: string) => {
    const load = await postCargo(owner, {
      origin: towns.ankara,
      destination: towns.izmir,
      pickupTo,
    });
    return (await owner.call(vehicleSearchRoutes.countForLoad, { params: load })).count;
  };
  expect(await fitting('2027-03-02T13:00:00+03:00')).toBe(0);
  expect(await fitting('2027-03-02T23:00:00+03:00')).toBe(1);
});

test('a truck bound for Adana takes a part load to Ankara, but not to Edirne or İstanbul', async () => {
  await postTruck(carrier, { destinationProvinceCodes: [ADANA] });
  const takes = async (drop: Place) =>
    (await findVehicles(owner, { to: pointText(drop) })).items[0]?.canTake;
  expect(await takes(towns.ankara)).toEqual(['partial']);
  expect(await takes(towns.edirne)).toBeUndefined();
  expect(await takes(towns.fatih)).toBeUndefined();
  expect(await takes(server.services.geo.provinceSeat(ADANA))).toEqual(['full', 'partial']);
});

test('strangers get only the rounded point and a masked plate', async () => {
  await postTruck(carrier, {}, { plate: '41 KLM 4821' });
  const reply = await findVehicles(owner);
  const rounded = roundPoint(towns.tuzla);
  expect(reply.items).toMatchObject([{ areaCenter: rounded, vehicle: { plate: '41 K•• •••' } }]);
  expect(reply.items[0]?.distanceKm).toBeCloseTo(greatCircleKm(towns.gebze, rounded));
  expect(JSON.stringify(reply)).not.toMatch(/KLM|40\.8161|5334445566/);
});

test('near misses come apart, each with its one reason', async () => {
  const later = await postTruck(carrier, { date: '2027-03-03' });
  const short = await postTruck(carrier, { freeCapacityKg: 7600 });
  const outside = await postTruck(carrier, { areaCenter: towns.izmit, radiusKm: 32 });
  await postTruck(carrier, { date: '2027-03-03', freeCapacityKg: 7600 });
  await postTruck(carrier, { date: '2027-03-05' });

  const { items, nearMisses } = await findVehicles(owner, { weightKg: 8000 });
  expect(items).toEqual([]);
  expect(Object.fromEntries(nearMisses.map(({ id, shortfall }) => [id, shortfall]))).toEqual({
    [later.id]: { reason: 'later', by: 1 },
    [short.id]: { reason: 'short', by: 400 },
    [outside.id]: { reason: 'outside', by: 12 },
  });
});

test('a near miss is found behind many nearer posts that miss on two things', async () => {
  const twiceOff = { date: '2027-03-03', freeCapacityKg: 7600 };
  await Promise.all(Array.from({ length: 30 }, () => postTruck(carrier, twiceOff)));
  const { id } = await postTruck(carrier, { areaCenter: towns.izmit, radiusKm: 32 });
  expect((await findVehicles(owner, { weightKg: 8000 })).nearMisses).toMatchObject([{ id }]);
});

test('a vehicle with two posts in a long pickup window fits once', async () => {
  const vehicle = await addTruck(carrier);
  const posts = [];
  for (const [date, freeCapacityKg] of [
    ['2027-03-02', 1000],
    ['2027-03-03', 9000],
    ['2027-03-04', 24_000],
  ] as const)
    posts.push(
      await carrier.call(availabilityRoutes.post, postOf(vehicle, { date, freeCapacityKg })),
    );
  const load = await postCargo(owner, { pickupTo: pickupOn('2027-03-04').pickupTo });
  const reply = await owner.call(vehicleSearchRoutes.forLoad, { params: load });
  expect(reply).toMatchObject({ items: [{ id: posts[1]!.id }], nearMisses: [] });
});

test('200 vehicles at one point are paged with no gap or repeat in every order', async () => {
  for (const freeCapacityKg of [24_000, 20_000]) {
    const fleet = await Promise.all(Array.from({ length: 100 }, () => addTruck(carrier)));
    const vehicles = fleet.map(({ id }) => ({ vehicleId: id, freeCapacityKg }));
    await carrier.call(availabilityRoutes.postFleet, {
      body: { ...postOf(fleet[0]!).body, vehicles },
    });
    await book({ owner, carrier }, fleet[50]!.id);
  }
  for (const order of ['nearest', 'capacity', 'newest'] as const) {
    const found = [];
    let cursor: string | undefined;
    do {
      const page = await findVehicles(owner, { order, cursor, limit: 30 });
      found.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect([found.length, new Set(found.map(({ id }) => id)).size]).toEqual([200, 200]);
    if (order === 'capacity')
      expect(found.slice(-3).map((each) => each.freeCapacityKg)).toEqual([20_000, 16_000, 12_000]);
  }
  const load = await postCargo(owner);
  expect(await owner.call(vehicleSearchRoutes.countForLoad, { params: load })).toEqual({
    count: 50,
    more: true,
  });
});

test('paging by capacity keeps posts whose free kg is not a round float', async () => {
  for (let count = 0; count < 4; count++) await postTruck(carrier, { freeCapacityKg: 16.1 * 1000 });
  const first = await findVehicles(owner, { order: 'capacity', limit: 2 });
  const second = await findVehicles(owner, { order: 'capacity', cursor: first.nextCursor! });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(4);
});

test('bad searches name their field, and a place far away finds nothing', async () => {
  for (const fault of [
    { date: '2027-02-28' },
    { to: '48.85,2.35' },
    { cursor: 'x' },
    { lat: 91 },
  ]) {
    const { status, fields } = await owner.refused(vehicleSearchRoutes.byDay, searchOf(fault));
    expect([status, Object.keys(fields ?? {})]).toEqual([422, Object.keys(fault)]);
  }
  const far = { lat: -90, lng: 180, date: '2099-12-31', to: pointText(towns.ankara) };
  expect((await findVehicles(owner, far)).items).toEqual([]);

  const rival = await server.signUp('cargo');
  const params = await postCargo(owner);
  expect((await rival.refused(vehicleSearchRoutes.forLoad, { params })).status).toBe(404);
  expect((await carrier.refused(vehicleSearchRoutes.byDay, searchOf())).status).toBe(403);
});

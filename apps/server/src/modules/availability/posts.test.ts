import { availabilityRoutes, DAY_MS, MINUTE_MS, vehicleRoutes } from '@freight-match/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test';
import {
  addTruck,
  book,
  deliver,
  findVehicles,
  postOf,
  postTruck,
  TOMORROW,
  towns,
} from '../../../test/availability';

let server: TestServer;
let owner: Person;
let carrier: Person;

beforeEach(async () => {
  server = await startServer();
  [owner, carrier] = await Promise.all([server.signUp('cargo'), server.signUp('carrier')]);
  return server.close;
});

const statusOf = async (id: string) =>
  (await carrier.call(availabilityRoutes.get, { params: { id } })).status;

describe('posting', () => {
  test('bad input names its field and changes nothing', async () => {
    const vehicle = await addTruck(carrier, { volumeM3: 90 });
    const faults = [
      ['freeCapacityKg', { freeCapacityKg: 24_001 }],
      ['freeVolumeM3', { freeVolumeM3: 91 }],
      ['date', { date: '2027-02-28' }],
      ['dateTo', { dateTo: '2027-03-01' }],
      ['dateTo', { dateTo: '2027-03-16' }],
      ['radiusKm', { radiusKm: 9 }],
      ['radiusKm', { radiusKm: 301 }],
      ['areaCenter', { areaCenter: { lat: 48.85, lng: 2.35 } }],
    ] as const;
    for (const [field, fault] of faults) {
      const refusal = await carrier.refused(availabilityRoutes.post, postOf(vehicle, fault));
      expect([refusal.status, Object.keys(refusal.fields ?? {})]).toEqual([422, [field]]);
    }
    expect((await findVehicles(owner)).items).toEqual([]);
    await carrier.call(availabilityRoutes.post, postOf(vehicle, { dateTo: '2027-03-15' }));
  });

  test("someone else's vehicle and post are not found", async () => {
    const rival = await server.signUp('carrier');
    const vehicle = await addTruck(carrier);
    const { id } = await carrier.call(availabilityRoutes.post, postOf(vehicle));
    const refusals = await Promise.all([
      rival.refused(availabilityRoutes.post, postOf(vehicle, { date: '2027-03-09' })),
      rival.refused(availabilityRoutes.get, { params: { id } }),
      rival.refused(availabilityRoutes.edit, { params: { id }, ...postOf(vehicle) }),
      rival.refused(availabilityRoutes.withdraw, { params: { id } }),
      rival.refused(availabilityRoutes.ofVehicle, { params: { id: vehicle.id } }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });

  test('a vehicle has one post for any day, and a withdrawn one frees its days', async () => {
    const vehicle = await addTruck(carrier);
    const first = await carrier.call(
      availabilityRoutes.post,
      postOf(vehicle, { dateTo: '2027-03-04' }),
    );
    const overlapping = postOf(vehicle, { date: '2027-03-04' });
    expect(await carrier.refused(availabilityRoutes.post, overlapping)).toMatchObject({
      status: 409,
      code: 'already_posted',
    });
    const next = await carrier.call(
      availabilityRoutes.post,
      postOf(vehicle, { date: '2027-03-05' }),
    );
    await expect(
      server.db
        .updateTable('availability')
        .set({ date: TOMORROW })
        .where('id', '=', next.id)
        .execute(),
    ).rejects.toThrow('availability_one_a_day');

    await carrier.call(availabilityRoutes.withdraw, { params: { id: first.id } });
    expect((await findVehicles(owner)).items).toEqual([]);
    expect((await carrier.call(availabilityRoutes.post, overlapping)).status).toBe('open');
  });

  test('a fleet is posted whole or not at all', async () => {
    const fleet = [await addTruck(carrier), await addTruck(carrier), await addTruck(carrier)];
    const posting = (lastKg: number) => ({
      body: {
        ...postOf(fleet[0]!).body,
        vehicles: fleet.map(({ id }, at) => ({
          vehicleId: id,
          freeCapacityKg: at === 2 ? lastKg : 24_000,
        })),
      },
    });
    expect((await carrier.refused(availabilityRoutes.postFleet, posting(25_000))).status).toBe(422);
    expect((await findVehicles(owner)).items).toHaveLength(0);
    await carrier.call(availabilityRoutes.postFleet, posting(5000));
    expect((await findVehicles(owner)).items).toHaveLength(3);
  });

  test('an edit keeps bookings taken off the post, unless it states the room anew', async () => {
    const post = await postTruck(carrier, { freeCapacityKg: 10_000 });
    await book({ owner, carrier }, post.vehicleId);
    server.clock.advance(MINUTE_MS);
    const freeAfter = async (change: object) => {
      await carrier.call(availabilityRoutes.edit, {
        params: { id: post.id },
        body: { ...post, ...change },
      });
      return (await findVehicles(owner)).items[0]?.freeCapacityKg;
    };
    expect(await freeAfter({ radiusKm: 50 })).toBe(2000);
    expect(await freeAfter({ freeCapacityKg: 12_000 })).toBe(12_000);
  });

  test.each([
    ['volume', 10_000, { freeVolumeM3: 30 }, [2000, 30], 2000],
    ['weight', 10_000, { freeCapacityKg: 5000 }, [5000, 15], 5000],
    ['volume of a whole vehicle', 24_000, { freeVolumeM3: 30 }, [16_000, 30], 24_000],
    ['volume of a sold-out post', 8000, { freeVolumeM3: 30 }, [], 8000],
  ])('an edit of only the %s brings back nothing booked', async (_, kg, change, room, storedKg) => {
    const post = await postTruck(carrier, { freeCapacityKg: kg, freeVolumeM3: 40 });
    await book({ owner, carrier }, post.vehicleId, { volumeM3: 25 });
    server.clock.advance(MINUTE_MS);
    const body = { ...post, ...change };
    const edited = await carrier.call(availabilityRoutes.edit, { params: post, body });
    const { items } = await findVehicles(owner);
    expect(items.flatMap((found) => [found.freeCapacityKg, found.freeVolumeM3])).toEqual(room);
    expect(edited.freeCapacityKg).toBe(storedKg);
  });

  test('a post that is found for one day names its days that are full', async () => {
    const { vehicleId } = await postTruck(carrier, { dateTo: '2027-03-04' });
    await book({ owner, carrier }, vehicleId, { loadType: 'full' });
    expect((await findVehicles(owner, { date: '2027-03-04' })).items).toMatchObject([
      { date: TOMORROW, freeCapacityKg: 24_000, fullDays: [TOMORROW] },
    ]);
  });

  test('a post that is moved to the drop of a booked trip is for the return load', async () => {
    const post = await postTruck(carrier);
    await book({ owner, carrier }, post.vehicleId, { loadType: 'full' });
    server.clock.advance(MINUTE_MS);
    const edit = (change: object) =>
      carrier.call(availabilityRoutes.edit, { params: post, body: { ...post, ...change } });

    await edit({ radiusKm: 50, dateTo: '2027-03-04' });
    expect((await findVehicles(owner)).items).toEqual([]);
    await edit({ areaCenter: towns.ankara });
    expect((await findVehicles(owner, towns.ankara)).items).toMatchObject([
      { freeCapacityKg: 24_000, canTake: ['full', 'partial'] },
    ]);
  });

  test('a post that is moved to other days after a booking outlasts its delivery', async () => {
    const post = await postTruck(carrier);
    const shipment = await book({ owner, carrier }, post.vehicleId);
    server.clock.advance(MINUTE_MS);
    const backHome = { ...post, date: '2027-03-05', dateTo: null };
    await carrier.call(availabilityRoutes.edit, { params: post, body: backHome });
    await deliver({ owner, carrier }, shipment);
    expect(await statusOf(post.id)).toBe('open');
  });
});

describe('a post ends', () => {
  test('when its last day is over in Istanbul', async () => {
    const post = await postTruck(carrier);
    server.clock.set('2027-03-02T20:59:00Z');
    await server.runJobs('expire-availability');
    expect(await statusOf(post.id)).toBe('open');

    server.clock.advance(MINUTE_MS);
    expect(await statusOf(post.id)).toBe('expired');
    const edit = { params: { id: post.id }, body: { ...post, date: '2027-03-03', dateTo: null } };
    expect((await carrier.refused(availabilityRoutes.edit, edit)).status).toBe(409);
    await server.runJobs('expire-availability');
    const stored = await server.db.selectFrom('availability').select('status').execute();
    expect(stored).toEqual([{ status: 'expired' }]);
  });

  test('at a delivery outside its circle, if it was made before the booking', async () => {
    const vehicle = await addTruck(carrier);
    const post = (date: string, areaCenter = towns.tuzla) =>
      carrier.call(availabilityRoutes.post, postOf(vehicle, { date, areaCenter }));
    const [left, around] = [await post('2027-03-03'), await post('2027-03-04', towns.ankara)];
    const shipment = await book({ owner, carrier }, vehicle.id);
    server.clock.advance(DAY_MS);
    const knowing = await post('2027-03-05');

    await deliver({ owner, carrier }, shipment);
    expect(await Promise.all([left, around, knowing].map(({ id }) => statusOf(id)))).toEqual([
      'moved',
      'open',
      'open',
    ]);
  });

  test('with its vehicle', async () => {
    const post = await postTruck(carrier);
    await carrier.call(vehicleRoutes.remove, { params: { id: post.vehicleId } });
    expect(await findVehicles(owner)).toMatchObject({ items: [], nearMisses: [] });
  });
});

test('a post follows changes to its vehicle', async () => {
  const vehicle = await addTruck(carrier);
  await carrier.call(availabilityRoutes.post, postOf(vehicle));
  await carrier.call(vehicleRoutes.edit, {
    params: { id: vehicle.id },
    body: { ...vehicle, type: 'lorry', body: 'frigo', capacityKg: 12_000 },
  });
  const { items } = await findVehicles(owner, { vehicleType: 'lorry', bodies: ['frigo'] });
  expect(items).toMatchObject([{ freeCapacityKg: 12_000 }]);
});

import {
  availabilityRoutes,
  DAY_MS,
  inviteRoutes,
  loadRoutes,
  MAX_SAVED_SEARCHES,
  MINUTE_MS,
  notificationRoutes,
  offerRoutes,
  savedSearchRoutes,
  shipmentRoutes,
  vehicleRoutes,
  type Availability,
  type Load,
  type Vehicle,
} from '@freight-match/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { collect, startServer, type Person, type TestServer } from '../../../test';
import {
  addTruck,
  book,
  deliver,
  offerOf,
  pickupOn,
  postCargo,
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

const inviting = ({ id }: Load, ...posts: Availability[]) => ({
  params: { id },
  body: { availabilityIds: posts.map((post) => post.id) },
});

const statuses = async ({ id }: Load) =>
  (await owner.call(inviteRoutes.list, { params: { id } })).items.map(({ status }) => status);

const inbox = async (person: Person) => (await person.call(notificationRoutes.list)).items;

const editVehicle = (vehicle: Vehicle, change: Partial<Vehicle>) =>
  carrier.call(vehicleRoutes.edit, { params: vehicle, body: { ...vehicle, ...change } });

describe('an invite', () => {
  test('expires with its withdrawn post, unless it was answered', async () => {
    const [post, other] = [await postTruck(carrier), await postTruck(carrier)];
    const [waiting, answered] = [await postCargo(owner), await postCargo(owner)];
    await owner.call(inviteRoutes.send, inviting(waiting, post, other));
    await owner.call(inviteRoutes.send, inviting(answered, post));
    await carrier.call(offerRoutes.make, offerOf(answered, post.vehicleId));

    await carrier.call(availabilityRoutes.withdraw, { params: post });
    expect((await statuses(waiting)).sort()).toEqual(['expired', 'sent']);
    expect(await statuses(answered)).toEqual(['offered']);
  });

  test('reaches the carrier once, and its owner follows it live to the offer', async () => {
    const [post, load] = [await postTruck(carrier), await postCargo(owner)];
    const sent = await owner.call(inviteRoutes.send, inviting(load, post));
    expect(await owner.call(inviteRoutes.send, inviting(load, post, post))).toEqual(sent);
    expect(await inbox(carrier)).toMatchObject([
      { type: 'invite', loadId: load.id, vehicleId: post.vehicleId },
    ]);

    const changes = collect<{ topics: string[] }>(await owner.socket(), 'changed');
    await carrier.call(inviteRoutes.see, { params: load });
    await expect.poll(() => changes.flatMap(({ topics }) => topics)).toContain('invites');
    expect(await statuses(load)).toEqual(['seen']);

    await carrier.call(inviteRoutes.decline, { params: load });
    await owner.call(inviteRoutes.send, inviting(load, post));
    expect(await statuses(load)).toEqual(['declined']);

    await carrier.call(offerRoutes.make, offerOf(load, post.vehicleId));
    await carrier.call(inviteRoutes.see, { params: load });
    expect(await statuses(load)).toEqual(['offered']);
  });

  test('asks nothing of a carrier whose offer is already in', async () => {
    const [post, load] = [await postTruck(carrier), await postCargo(owner)];
    await carrier.call(offerRoutes.make, offerOf(load, post.vehicleId));
    await owner.call(inviteRoutes.send, inviting(load, post));
    expect(await statuses(load)).toEqual(['offered']);
    expect(await inbox(carrier)).toEqual([]);
  });

  test('no longer reads as offered once the offer is withdrawn', async () => {
    const [post, load] = [await postTruck(carrier), await postCargo(owner)];
    await owner.call(inviteRoutes.send, inviting(load, post));
    const offer = await carrier.call(offerRoutes.make, offerOf(load, post.vehicleId));
    await carrier.call(offerRoutes.withdraw, { params: offer });
    expect(await statuses(load)).toEqual(['seen']);
  });

  test('expires when a booking leaves its vehicle no room, whether or not it had offered', async () => {
    const post = await postTruck(carrier);
    const loads = [
      await postCargo(owner),
      await postCargo(owner),
      await postCargo(owner, { weightKg: 4000 }),
    ] as const;
    for (const load of loads) await owner.call(inviteRoutes.send, inviting(load, post));
    await carrier.call(offerRoutes.make, offerOf(loads[0], post.vehicleId));

    const rival = await server.signUp('cargo');
    await book({ owner: rival, carrier }, post.vehicleId, { weightKg: 20_000 });
    expect(await Promise.all(loads.map(statuses))).toEqual([['expired'], ['expired'], ['sent']]);
  });

  test('expires when its vehicle is edited so that it does not fit', async () => {
    const [vehicle, load] = [await addTruck(carrier), await postCargo(owner)];
    const post = await carrier.call(availabilityRoutes.post, postOf(vehicle));
    await owner.call(inviteRoutes.send, inviting(load, post));
    await editVehicle(vehicle, { capacityKg: 9000 });
    expect(await statuses(load)).toEqual(['sent']);
    await editVehicle(vehicle, { type: 'lorry' });
    expect(await statuses(load)).toEqual(['expired']);
  });

  test('expires with its load, and can be sent again when the load reopens', async () => {
    const winner = await server.signUp('carrier');
    const [post, other] = [await postTruck(carrier), await postTruck(winner)];
    const load = await postCargo(owner);
    await owner.call(inviteRoutes.send, inviting(load, post));
    const offer = await winner.call(offerRoutes.make, offerOf(load, other.vehicleId));
    const shipment = await owner.call(offerRoutes.accept, { params: offer });
    expect(await statuses(load)).toEqual(['expired']);
    expect((await owner.refused(inviteRoutes.send, inviting(load, post))).status).toBe(409);

    await winner.call(shipmentRoutes.cancel, { params: { id: shipment.id } });
    await owner.call(inviteRoutes.send, inviting(load, post));
    expect(await statuses(load)).toEqual(['sent', 'expired']);
  });

  test('goes only to vehicles that fit, for a load of its sender', async () => {
    const [fits, small] = [
      await postTruck(carrier),
      await postTruck(carrier, { freeCapacityKg: 5000 }),
    ];
    const [load, light] = [await postCargo(owner), await postCargo(owner, { weightKg: 4000 })];
    expect(await owner.refused(inviteRoutes.send, inviting(load, fits, small))).toMatchObject({
      status: 422,
      fields: { availabilityIds: expect.any(String) },
    });
    const rival = await server.signUp('cargo');
    expect((await rival.refused(inviteRoutes.send, inviting(load, fits))).status).toBe(404);
    expect((await rival.refused(inviteRoutes.list, { params: load })).status).toBe(404);
    expect((await carrier.refused(inviteRoutes.decline, { params: load })).status).toBe(404);
    expect(await statuses(load)).toEqual([]);

    const { loads } = await owner.call(inviteRoutes.options, {
      query: { availabilityIds: [small.id] },
    });
    expect(loads).toMatchObject([
      { id: light.id, availabilityIds: [small.id] },
      { id: load.id, availabilityIds: [] },
    ]);
  });

  test("is hidden from the carrier's rivals", async () => {
    const [post, load] = [await postTruck(carrier), await postCargo(owner)];
    await owner.call(inviteRoutes.send, inviting(load, post));
    const rival = await server.signUp('carrier');
    expect((await rival.call(inviteRoutes.list, { params: load })).items).toEqual([]);
  });

  test('counts against a daily limit that a repeat does not spend', async () => {
    const date = '2027-03-04';
    const posts = await Promise.all(Array.from({ length: 50 }, () => postTruck(carrier, { date })));
    const newLoad = () => postCargo(owner, pickupOn(date));
    const [first, second, third] = [await newLoad(), await newLoad(), await newLoad()];
    for (const load of [first, second, first])
      await owner.call(inviteRoutes.send, inviting(load, ...posts));
    expect(await inbox(carrier)).toHaveLength(2);

    const oneMore = inviting(third, posts[0]!);
    expect(await owner.refused(inviteRoutes.send, oneMore)).toMatchObject({
      status: 429,
      message: 'You can send 100 invitations a day. Left today: 0.',
    });
    server.clock.advance(DAY_MS);
    expect((await owner.call(inviteRoutes.send, oneMore)).items).toHaveLength(1);
  });
});

describe('alerts', () => {
  const terms = { origin: towns.gebze, destination: towns.ankara, date: TOMORROW, weightKg: 8000 };

  test('a saved search and an open load hear once of each new vehicle that matches', async () => {
    await postTruck(carrier);
    server.clock.advance(MINUTE_MS);
    const search = await owner.call(savedSearchRoutes.save, { body: terms });
    const load = await postCargo(owner);

    const post = await postTruck(carrier);
    await postTruck(carrier, { freeCapacityKg: 5000 });
    await postTruck(carrier, { destinationProvinceCodes: [22] });
    await server.runJobs('vehicle-alerts');
    await carrier.call(availabilityRoutes.withdraw, { params: post });
    await carrier.call(availabilityRoutes.post, { body: post });
    await server.runJobs('vehicle-alerts');

    expect(await inbox(owner)).toMatchObject([
      { type: 'vehicle_match', availabilityId: post.id, loadId: load.id },
      { type: 'vehicle_match', availabilityId: post.id, searchId: search.id },
    ]);
  });

  async function alertsOf(person: Person) {
    await server.runJobs('vehicle-alerts');
    server.clock.advance(MINUTE_MS);
    return (await inbox(person)).filter(({ type }) => type === 'vehicle_match');
  }

  test('an alert names the vehicle by its masked plate', async () => {
    await owner.call(savedSearchRoutes.save, { body: terms });
    await postTruck(carrier, {}, { plate: '34 KLM 123' });
    const named = expect.stringContaining('(34 K•• •••)');
    expect(await alertsOf(owner)).toMatchObject([{ text: { tr: named, en: named } }]);
  });

  test('an edit is news only to the searches that did not find the vehicle before', async () => {
    const vehicle = await addTruck(carrier);
    const post = await carrier.call(availabilityRoutes.post, postOf(vehicle));
    await alertsOf(owner);
    const save = (change: object) =>
      owner.call(savedSearchRoutes.save, { body: { ...terms, ...change } });
    await save({});
    const [nextDay, cooled] = [
      await save({ date: '2027-03-03' }),
      await save({ bodies: ['frigo'] }),
    ];

    const longer = { ...post, dateTo: '2027-03-03' };
    await carrier.call(availabilityRoutes.edit, { params: post, body: longer });
    await carrier.call(availabilityRoutes.edit, {
      params: post,
      body: { ...longer, radiusKm: 50 },
    });
    expect(await alertsOf(owner)).toMatchObject([{ searchId: nextDay.id }]);
    await editVehicle(vehicle, { body: 'frigo' });
    expect(await alertsOf(owner)).toMatchObject([
      { searchId: cooled.id },
      { searchId: nextDay.id },
    ]);
  });

  test.each(['a cancellation', 'a delivery', 'loading a day early'])(
    'the room that %s gives back is news to those who needed it',
    async (ending) => {
      const [post, rival] = [await postTruck(carrier), await server.signUp('cargo')];
      const deal = { owner: rival, carrier };
      const shipment = await book(deal, post.vehicleId, {
        weightKg: 20_000,
        destination: towns.izmit,
      });
      await alertsOf(owner);
      const waiting = await postCargo(owner);
      await postCargo(owner, { weightKg: 4000 });

      if (ending === 'a delivery') server.clock.set(Date.parse(waiting.pickupTo) - 10 * MINUTE_MS);
      if (ending === 'a cancellation')
        await carrier.call(shipmentRoutes.cancel, { params: shipment });
      else await deliver(deal, shipment);
      expect(await alertsOf(owner)).toMatchObject([{ loadId: waiting.id }]);
      // A reopened load is not offered the vehicle that gave it up.
      expect(await alertsOf(rival)).toEqual([]);
    },
  );

  test('a deleted search and a cancelled load hear nothing', async () => {
    const search = await owner.call(savedSearchRoutes.save, { body: terms });
    const rival = await server.signUp('cargo');
    expect((await rival.refused(savedSearchRoutes.remove, { params: search })).status).toBe(404);
    await owner.call(savedSearchRoutes.remove, { params: search });
    await owner.call(loadRoutes.cancel, { params: await postCargo(owner) });
    await postTruck(carrier);
    await server.runJobs('vehicle-alerts');
    expect(await inbox(owner)).toEqual([]);
  });

  test('saved searches are not doubled, are limited, and go when their day has passed', async () => {
    for (let weightKg = 1; weightKg <= MAX_SAVED_SEARCHES; weightKg++)
      await owner.call(savedSearchRoutes.save, { body: { ...terms, weightKg } });
    await owner.call(savedSearchRoutes.save, { body: { ...terms, weightKg: 1 } });
    expect((await owner.refused(savedSearchRoutes.save, { body: terms })).status).toBe(409);
    expect((await owner.call(savedSearchRoutes.list)).items).toHaveLength(MAX_SAVED_SEARCHES);

    server.clock.advance(2 * DAY_MS);
    expect((await owner.call(savedSearchRoutes.list)).items).toEqual([]);
    expect((await owner.refused(savedSearchRoutes.save, { body: terms })).status).toBe(422);
  });
});

import {
  DAY_MS,
  deletedUserName,
  ERASED_WITHIN_DAYS,
  fold,
  formatPlate,
  HOUR_MS,
  loadRoutes,
  offerRoutes,
  photoRoutes,
  profileRoutes,
  sessionRoutes,
  shipmentRoutes,
  vehicleRoutes,
} from '@freight-match/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { nextEvent, startServer, type Person, type TestServer } from '../../../test';
import { admit } from '../../../test/accounts';
import { postCargo, postTruck } from '../../../test/availability';
import { contentsOf } from '../../../test/contents';
import { startReporting } from '../../../test/etds';
import { ANKARA, delivered, GEBZE, offered, postLoad, underWay } from '../../../test/journey';
import { bid } from '../../../test/market';

const identity = {
  name: 'Zübeyde Çağlayan',
  phone: '+905419876543',
  taxOrIdNo: '19191919190',
  companyName: 'Çağlayan Nakliyat',
};

/** Parts of it, as a notification or a search column might hold them. */
const spellings = ['Zübeyde', 'Çağlayan', '5419876543', '987 65 43'];

async function start() {
  const server = await startServer();
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  return { server, owner, carrier, now: server.clock.now };
}

async function uploadPhoto(person: Person): Promise<string> {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(bytes)]), 'photo.jpg');
  return (await person.call(photoRoutes.upload, { body })).url;
}

/** The traces that some row of some table still holds, in any case or folding, each with that table's name. */
async function found(server: TestServer, traces: string[]): Promise<Record<string, string[]>> {
  const tables = Object.entries(await contentsOf(server.db));
  const places = traces.map(
    (trace) =>
      [
        trace,
        tables
          .filter(([, rows]) => rows.some((row) => fold(row).includes(fold(trace))))
          .map(([name]) => name),
      ] as const,
  );
  return Object.fromEntries(places.filter(([, names]) => names.length > 0));
}

/** Lets the promised days pass, and signs the other party in again. */
async function afterThePromise(server: TestServer, { email, password }: Person) {
  server.clock.advance(ERASED_WITHIN_DAYS * DAY_MS);
  await server.runJobs();
  const { token } = await server.stranger.call(sessionRoutes.signIn, { body: { email, password } });
  return server.as(token);
}

test('deletion ends the tokens, sockets and password at once, and frees the email', async () => {
  const { server, owner } = await start();
  const dropped = nextEvent(await owner.socket(), 'disconnect');
  const body = { email: owner.email, password: owner.password };

  await owner.call(profileRoutes.requestDeletion);

  await dropped;
  expect(await owner.refused(sessionRoutes.me)).toMatchObject({ status: 401 });
  expect(await server.stranger.refused(sessionRoutes.signIn, { body })).toMatchObject({
    status: 401,
  });
  expect(await server.stranger.call(sessionRoutes.signUp, { body })).toMatchObject({ user: null });
});

test('deletion is refused to both sides while goods are aboard', async () => {
  const people = await start();
  await underWay(people);
  for (const person of [people.owner, people.carrier]) {
    expect(await person.refused(profileRoutes.requestDeletion)).toMatchObject({ status: 409 });
    expect(await person.call(sessionRoutes.me)).toEqual(person.user);
  }
});

test("an owner's loads vanish, and the carrier of an assigned one is told", async () => {
  const people = await start();
  const { owner, carrier } = people;
  const { id } = await owner.call(offerRoutes.accept, {
    params: { id: (await offered(people)).offer.id },
  });
  await postLoad(people);
  const told = nextEvent(await carrier.socket(), 'notification');

  await owner.call(profileRoutes.requestDeletion);

  expect(await told).toMatchObject({ shipmentId: id });
  const shipment = await carrier.call(shipmentRoutes.get, { params: { id } });
  expect(shipment.status).toBe('cancelled');
  expect(JSON.stringify(shipment)).not.toContain(owner.user.name);
  const query = { lat: GEBZE.lat, lng: GEBZE.lng, radius: 50 };
  expect((await carrier.call(loadRoutes.search, { query })).items).toEqual([]);
});

test("a deleted owner's words, doors and photos leave the carriers' lists at once", async () => {
  const people = await start();
  const { owner, carrier } = people;
  const { shipment, vehicle } = await delivered(people);
  const photoUrl = await uploadPhoto(owner);
  const load = await postCargo(owner, { photoUrls: [photoUrl] });
  await bid(carrier, load, vehicle);
  const traces = [
    load.description,
    photoUrl,
    String(GEBZE.lng),
    JSON.stringify(shipment.routePolyline),
  ];
  const seen = async () => {
    const lists = [await carrier.call(offerRoutes.own), await carrier.call(shipmentRoutes.list)];
    expect(lists.map(({ total }) => total)).toEqual([2, 1]);
    return traces.filter((trace) => JSON.stringify(lists).includes(trace));
  };
  expect(await seen()).toEqual(traces);

  await owner.call(profileRoutes.requestDeletion);

  expect(await seen()).toEqual([]);
  expect((await carrier.fetch(photoUrl)).status).toBe(404);
});

test("after 30 days no table holds a trace of a carrier, and the owner's history opens", async () => {
  const { server, addCarrier, send } = await startReporting();
  const [owner, carrier] = [await server.signUp('cargo'), await addCarrier()];
  await carrier.call(profileRoutes.update, { body: { ...identity, pushToken: 'her-device' } });
  const { shipment, vehicle } = await delivered({ owner, carrier, now: server.clock.now });
  const photoUrl = await uploadPhoto(carrier);
  const homeBase = { lat: 38.46123, lng: 27.21987, label: 'Evimin önü' };
  await carrier.call(vehicleRoutes.edit, {
    params: { id: vehicle.id },
    body: { plate: vehicle.plate, type: 'truck', capacityKg: 24_000, photoUrl, homeBase },
  });
  const posted = await postTruck(carrier);
  await carrier.save();
  await send();
  await server.runJobs();
  const traces = [
    ...Object.values(identity),
    carrier.email,
    'her-device',
    vehicle.plate,
    photoUrl.split('/').at(-1)!,
    '38.46123',
    homeBase.label,
    '29.9408',
    posted.id,
    'Başkent Depo',
  ];
  expect(Object.keys(await found(server, traces)).sort()).toEqual(traces.toSorted());

  await carrier.call(profileRoutes.requestDeletion);
  const ownerAgain = await afterThePromise(server, owner);

  const otherSpellings = [formatPlate(vehicle.plate), ...spellings];
  expect(await found(server, [...traces, ...otherSpellings])).toEqual({});
  // Only these keep the id, which now names a blank row.
  expect(await found(server, [carrier.id])).toEqual({
    [carrier.id]: ['offers', 'shipments', 'users', 'vehicles'],
  });
  expect(await ownerAgain.call(shipmentRoutes.get, { params: { id: shipment.id } })).toMatchObject({
    status: 'delivered',
    priceTry: 25_000,
    load: { weightKg: 12_000, origin: { district: 'Gebze' } },
    carrier: { name: deletedUserName.en, phone: null },
  });
  const buyer = await server.signUp('carrier');
  await buyer.call(vehicleRoutes.add, {
    body: { plate: vehicle.plate, type: 'truck', capacityKg: 24_000 },
  });
});

test('after 30 days no table holds a trace of an owner, even from before a change of role', async () => {
  const people = await start();
  const { server, owner, carrier } = people;
  await owner.call(profileRoutes.update, { body: identity });
  const { shipment } = await delivered(people);
  const photoUrl = await uploadPhoto(owner);
  await owner.call(loadRoutes.post, {
    body: {
      origin: { ...GEBZE, address: 'Lale Sokak 7' },
      destination: ANKARA,
      pickupFrom: server.clock.in(0),
      pickupTo: server.clock.in(HOUR_MS),
      loadType: 'full',
      weightKg: 900,
      description: 'Zübeyde Hanımın eşyası',
      vehicleType: 'van',
      photoUrls: [photoUrl],
      recipient: { name: 'Kardeşim Nuri', phone: '+905421112299' },
    },
  });
  await server.runJobs();
  const traces = [
    ...Object.values(identity),
    owner.email,
    photoUrl.split('/').at(-1)!,
    'Lale Sokak',
    'Zübeyde Hanımın',
    'Kardeşim Nuri',
    '+905421112299',
    '29.4307',
    '29.9408',
  ];
  expect(Object.keys(await found(server, traces)).sort()).toEqual(traces.toSorted());

  await owner.call(profileRoutes.update, { body: { role: 'carrier' } });
  await owner.call(profileRoutes.requestDeletion);
  const carrierAgain = await afterThePromise(server, carrier);

  expect(await found(server, [...traces, ...spellings])).toEqual({});
  expect(
    await carrierAgain.call(shipmentRoutes.get, { params: { id: shipment.id } }),
  ).toMatchObject({
    priceTry: 25_000,
    load: { weightKg: 12_000, destination: { district: 'Çankaya' } },
  });
});

test("a team keeps a deleted member's loads, also after the purge", async () => {
  const people = await start();
  const { server, owner } = people;
  const colleague = await admit(owner, await server.signUp('cargo'));
  const params = { id: (await postLoad(people)).id };

  await owner.call(profileRoutes.requestDeletion);

  expect(await colleague.call(loadRoutes.get, { params })).toMatchObject({ status: 'open' });
  const colleagueAgain = await afterThePromise(server, colleague);
  expect(await colleagueAgain.call(loadRoutes.get, { params })).toMatchObject({
    description: 'Paletli seramik',
  });
});

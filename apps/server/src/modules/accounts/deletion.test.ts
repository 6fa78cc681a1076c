import {
  loadRoutes,
  offerRoutes,
  profileRoutes,
  sessionRoutes,
  shipmentRoutes,
} from '@freight-match/core';
import { expect, test } from 'vitest';
import { nextEvent, startServer } from '../../../test';
import { postCargo } from '../../../test/availability';
import { delivered, GEBZE, offered, postLoad, underWay } from '../../../test/journey';
import { bid } from '../../../test/market';
import { uploadPhoto } from '../../../test/photos';

async function start() {
  const server = await startServer();
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  return { server, owner, carrier, now: server.clock.now };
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

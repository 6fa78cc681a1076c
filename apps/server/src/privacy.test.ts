import {
  fileUpload,
  RefusedError,
  sessionRoutes,
  shareLinkRoutes,
  shipmentRoutes,
  offerRoutes,
  MINUTE_MS,
  type Route,
} from '@freight-match/core';
import fc from 'fast-check';
import type { Socket } from 'socket.io-client';
import { beforeAll, expect, test, vi } from 'vitest';
import { START, type Visitor } from '../test';
import { postCargo, postTruck, TOMORROW, towns } from '../test/availability';
import { contractRoutes } from '../test/contract';
import { inputsFor, withSamples, type Samples } from '../test/hostile-input';
import { sendFix } from '../test/journey';
import { at, bid, codeOf, startMarket } from '../test/market';
import { rehearse, type Example, type Rehearsal } from '../test/tour/rehearsal';

const cargo = {
  origin: { ...towns.gebze, lat: 40.803917, lng: 29.433861, address: 'Gizli Sokak 7' },
  destination: { ...towns.ankara, lat: 39.916283, lng: 32.863749, address: 'Saklı Cadde 9' },
  recipient: { name: 'Zeynep Alıcı', phone: '0535 777 88 99' },
};
const elsewhere = { phone: '0544 000 11 22' };

let examples: Rehearsal['examples'];

beforeAll(async () => {
  const rehearsal = await rehearse();
  examples = rehearsal.examples;
  await rehearsal.close();
}, 120_000);

/** Between the same doors: a shipment in transit that a rival also bid for, and a load that the rival won and gave back. */
async function createWorld() {
  const { server, owner, carrier, truck } = await startMarket();
  const rival = await server.signUp('carrier', elsewhere);
  const otherOwner = await server.signUp('cargo', elsewhere);
  const [load, openLoad] = [await postCargo(owner, cargo), await postCargo(owner, cargo)];
  const [post, rivalOffer] = [await postTruck(carrier), await bid(rival, load)];
  const givenBack = await owner.call(offerRoutes.accept, at(await bid(rival, openLoad)));
  await rival.call(shipmentRoutes.cancel, at(givenBack));
  const offer = await bid(carrier, load, truck);
  const shipment = await owner.call(offerRoutes.accept, at(offer));
  await carrier.call(shipmentRoutes.enterLoadingCode, {
    ...at(shipment),
    body: { code: codeOf(shipment, 'loading') },
  });
  await carrier.call(shipmentRoutes.start, at(shipment));
  const link = await owner.call(shareLinkRoutes.create, {
    ...at(shipment),
    body: { withCode: true },
  });
  const report = () => sendFix({ carrier, now: server.clock.now }, shipment.id);
  const fix = await report();

  const records: Record<string, { id: string }[]> = {
    shipments: [shipment, givenBack],
    loads: [load, openLoad],
    offers: [offer, rivalOffer],
    vehicles: [truck],
    availability: [post],
    company: [owner],
  };
  const samples: Samples = {
    uuid: [shipment.id],
    loadId: [load.id, openLoad.id],
    vehicleId: [truck.id, rivalOffer.vehicleId],
    shipmentId: [shipment.id],
    availabilityIds: [[post.id]],
    date: [TOMORROW],
    'date-time': [START],
    lat: [towns.gebze.lat],
    lng: [towns.gebze.lng],
    ...Object.fromEntries(['point', 'from', 'to'].map((name) => [name, ['40.8,29.4']])),
    code: ['000000'],
    token: ['guessed'],
    phone: [elsewhere.phone],
  };
  const codes = {
    loadingCode: codeOf(shipment, 'loading'),
    deliveryCode: codeOf(shipment, 'delivery'),
    shareToken: link.token,
  };
  const details = {
    ownerPhone: owner.user.phone,
    carrierPhone: carrier.user.phone,
    recipientPhone: shipment.load.recipient?.phone,
    recipientName: cargo.recipient.name,
    plate: truck.plate,
    originLat: cargo.origin.lat,
    originAddress: cargo.origin.address,
    destinationLng: cargo.destination.lng,
    destinationAddress: cargo.destination.address,
    route: JSON.stringify(shipment.routePolyline),
    position: fix.lng,
  };
  const people = { owner, carrier, rival, otherOwner, anonymous: server.stranger };
  return { server, people, shipment, records, samples, report, codes, details };
}
type World = Awaited<ReturnType<typeof createWorld>>;

/** The names of the secrets that the replies hold. Digits inside an id or a number are chance. */
function secretsIn(replies: unknown[], secrets: Record<string, unknown>): string[] {
  const text = JSON.stringify(replies);
  return Object.entries(secrets)
    .filter(([name, secret]) =>
      name.endsWith('Code')
        ? new RegExp(`(?<![\\w.-])${String(secret)}(?![\\w-])`).test(text)
        : text.includes(String(secret)),
    )
    .map(([name]) => name);
}

/** The tour's own input aimed at the world's records, and others that get past the schema too. */
function inputsOf(route: Route, part: keyof Example['input'], samples: Samples): unknown[] {
  const [schema, right] = [route[part], examples.get(route)?.input[part]];
  if (!schema || schema === fileUpload) return [right];
  const aimed = [0, 1].map((rank) => withSamples(right ?? {}, samples, rank));
  const drawn = fc.sample(inputsFor(schema, samples), { seed: 2027, numRuns: 30 });
  const valid = [...aimed, right, ...drawn].filter((input) => schema.safeParse(input).success);
  expect(valid, `the ${part} of ${route.method} ${route.path}`).not.toEqual([]);
  return [...new Map(valid.map((input) => [JSON.stringify(input), input])).values()].slice(0, 3);
}

async function replyTo(visitor: Visitor, route: Route, input: object): Promise<unknown> {
  try {
    const reply = await visitor.call(route, input as never, { timeoutMs: 15_000 });
    return reply instanceof Blob ? await reply.text() : reply;
  } catch (error) {
    if (!(error instanceof RefusedError) || error.status === 500)
      throw new Error(`${route.method} ${route.path} failed`, { cause: error });
    return error.detail;
  }
}

/** Calls each route with the id of each record of its kind. */
async function sweep(world: World, visitor: Visitor, routes: Route[]): Promise<unknown[]> {
  const replies: unknown[] = [];
  for (const route of routes) {
    const paths = route.path.includes(':id')
      ? (world.records[route.path.split('/')[1]!] ?? [world.shipment]).map(({ id }) => ({ id }))
      : inputsOf(route, 'params', world.samples);
    const queries = inputsOf(route, 'query', world.samples);
    for (const body of inputsOf(route, 'body', world.samples))
      for (const query of queries)
        for (const params of paths)
          replies.push(await replyTo(visitor, route, { params, query, body }));
  }
  return replies;
}

/** Asks for the shipment's room and the fleet's, and gathers every event. */
async function listen({ shipment }: World, visitor: Visitor) {
  const socket: Socket = await visitor.socket();
  const events: unknown[][] = [];
  socket.onAny((...event: unknown[]) => events.push(event));
  socket.emit('joinFleet', () => undefined);
  const join = () => socket.emitWithAck('join', { shipmentId: shipment.id });
  const { ok } = (await join()) as { ok: boolean };
  // An answer comes after every event that was sent before it.
  return { joined: ok, heard: () => join().then(() => events) };
}

/** A new fix and a new code, which end once the owner's socket has the position. */
async function stir(world: World): Promise<{ newCode: string; ownerHeard: unknown[] }> {
  const { owner } = world.people;
  const watcher = await listen(world, owner);
  world.server.clock.advance(MINUTE_MS);
  await world.report();
  const renewed = await owner.call(shipmentRoutes.renewCode, {
    ...at(world.shipment),
    body: { kind: 'delivery' },
  });
  await vi.waitFor(async () => expect((await watcher.heard()).flat()).toContain('position'));
  return { newCode: codeOf(renewed, 'delivery'), ownerHeard: await watcher.heard() };
}

const routes = [...contractRoutes.values()];
const reads = routes.filter(({ method }) => method === 'GET');
const changesAccount = ({ path }: Route): boolean =>
  /^\/(auth\/|users$|me$|me\/(deletion|password)$)/.test(path);
const writes = routes.filter((route) => route.method !== 'GET' && !changesAccount(route));
const accountChanges = [
  ...routes.filter((route) => changesAccount(route) && route !== sessionRoutes.signOut),
  sessionRoutes.signOut,
];

test("the owner's replies and socket hold every secret that the other tests look for", async () => {
  const world = await createWorld();
  const secrets = { ...world.codes, ...world.details };
  const replies = await sweep(world, world.people.owner, reads);
  expect(secretsIn(replies, secrets)).toEqual(Object.keys(secrets));
  expect(secretsIn((await stir(world)).ownerHeard, secrets)).toContain('position');
});

test('without a token, no route gives a secret and the socket is refused', async () => {
  const world = await createWorld();
  const replies = await sweep(world, world.people.anonymous, routes);
  expect(secretsIn(replies, { ...world.codes, ...world.details })).toEqual([]);
  await expect(world.people.anonymous.socket()).rejects.toThrow();
});

test.each([
  ['another cargo owner gets no code, phone, exact point or position', 'otherOwner'],
  ['a rival carrier gets no code, phone, exact point or position', 'rival'],
  ["the shipment's own carrier gets no code", 'carrier'],
] as const)('%s from any route or the socket', async (_, who) => {
  const world = await createWorld();
  const visitor = world.people[who];
  const socket = await listen(world, visitor);
  expect(socket.joined).toBe(who === 'carrier');

  const { newCode } = await stir(world);
  const events = await socket.heard();
  const replies = await sweep(world, visitor, [...reads, ...writes, ...reads]);
  // A visitor who had lost their token on the way would have seen nothing but refusals.
  expect(await visitor.call(sessionRoutes.me)).toMatchObject({ id: visitor.id });
  replies.push(...(await sweep(world, visitor, accountChanges)));

  const secrets = { ...world.codes, newCode, ...(who !== 'carrier' && world.details) };
  expect(secretsIn([replies, events], secrets)).toEqual([]);
  const { status } = await world.people.owner.call(shipmentRoutes.get, at(world.shipment));
  expect(status).toBe('in_transit');
});

import { addDays, dayOf, fileUpload, HOUR_MS, type Route } from '@freight-match/core';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { PASSWORD, START, startServer, type TestServer } from '../test';
import { contentsReader } from '../test/contents';
import { contractRoutes } from '../test/contract';
import { hostile, inputsFor, type Samples } from '../test/hostile-input';
import { ANKARA, GEBZE, offered, underWay } from '../test/journey';

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const PATIENCE_MS = 20_000;
const endsAccount = /^\/(auth|me$|me\/(role|deletion|password))/;

let server: TestServer;
let readContents: Awaited<ReturnType<typeof contentsReader>>;
let world: Awaited<ReturnType<typeof createWorld>> | undefined;

beforeAll(async () => {
  server = await startServer({ config: { rateLimitScale: 1000 } });
  readContents = await contentsReader(server.db);
});

/** Two users with real records, so that an id in a path or a body finds something. */
async function createWorld() {
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  const parties = { owner, carrier, now: server.clock.now };
  const [open, moving] = [await offered(parties), await underWay(parties)];
  const ids = {
    loads: [open.load.id, moving.load.id],
    offers: [open.offer.id, moving.offer.id],
    vehicles: [open.vehicle.id, moving.vehicle.id],
    shipments: [moving.shipment.id],
  };
  const [soon, later] = [[server.clock.in(HOUR_MS)], [server.clock.in(9 * HOUR_MS)]];
  const [from, to] = [[`${GEBZE.lat},${GEBZE.lng}`], [`${ANKARA.lat},${ANKARA.lng}`]];
  const samples: Samples = {
    uuid: Object.values(ids).flat(),
    vehicleId: ids.vehicles,
    shipmentId: ids.shipments,
    date: [dayOf(START), addDays(dayOf(START), 1)],
    'date-time': [START],
    pickupFrom: soon,
    pickupTo: later,
    startsAt: soon,
    endsAt: later,
    origin: [GEBZE],
    destination: [ANKARA],
    lat: [GEBZE.lat, ANKARA.lat],
    lng: [GEBZE.lng, ANKARA.lng],
    point: from,
    from,
    to,
    code: ['000000'],
    plate: ['34 ABC 123', '06 A 0001'],
    phone: ['0532 111 22 33'],
    email: [owner.email, 'new@example.com'],
    password: [PASSWORD],
    taxOrIdNo: ['10000000146'],
    driverIdNo: ['10000000146'],
  };
  return { owner, carrier, ids: ids as Samples, samples };
}

const inUrl = (value: unknown): string =>
  new URLSearchParams({ _: typeof value === 'object' ? JSON.stringify(value) : String(value) })
    .toString()
    .slice(2);

function addressOf({ path }: Route, params: unknown, query: unknown): string {
  const search = Object.entries(Object(query) as object)
    .slice(0, 50)
    .map(([name, value]) => `${inUrl(name)}=${inUrl(value)}`);
  return `${path.replace(/:(\w+)/g, (_, name: string) => inUrl(Object(params)[name]))}?${search.join('&')}`;
}

const uploads = fc
  .tuple(fc.constantFrom('', '\xff\xd8\xff', 'PK\x03\x04', 'a;b\n"'), fc.uint8Array(), hostile)
  .map(([start, rest, name]) => {
    const form = new FormData();
    form.set(
      'file',
      new Blob([Buffer.from(start, 'latin1'), Buffer.from(rest)]),
      JSON.stringify(name),
    );
    return form;
  });

/** A wrong code is the one refusal that must leave a mark: it uses up a try and alerts the owner. */
const countsTries = ({ path }: Route): boolean => /\/(loading|delivery)-code$/.test(path);

// Creating comes first, so that later routes find records, and what can end an account comes last.
const turnOf = ({ path, creates, method }: Route): number =>
  endsAccount.test(path) ? 3 : method === 'DELETE' ? 2 : creates ? 0 : 1;
const routes = [...contractRoutes].toSorted(([, a], [, b]) => turnOf(a) - turnOf(b));

test.each(routes)('%s survives hostile input, and a refusal changes nothing', async (_, route) => {
  const { owner, carrier, ids, samples } = (world ??= await createWorld());
  const callers = { cargo: [owner], carrier: [carrier] }[route.access as string] ?? [
    owner,
    carrier,
  ];
  const kind = route.path.split('/')[1]!;
  const calls = fc.record({
    caller: fc.nat(callers.length - 1),
    params: inputsFor(route.params, {
      ...samples,
      id: ids[kind] ?? samples.uuid!,
    }),
    query: inputsFor(route.query, samples),
    body: route.body === fileUpload ? uploads : inputsFor(route.body, samples),
  });

  let before = await readContents();
  const property = fc.asyncProperty(calls, async ({ caller, params, query, body }) => {
    const reply = await callers[caller]!.fetch(addressOf(route, params, query), {
      method: route.method,
      signal: AbortSignal.timeout(PATIENCE_MS),
      ...(body instanceof FormData ? { body } : { json: body }),
    });
    const text = await reply.text();
    if (reply.status === 401) world = undefined;
    expect(reply.status, text).not.toBe(500);
    if (route.method === 'GET') return;
    const createdId = reply.status === 201 && route.path === `/${kind}` && JSON.parse(text).id;
    if (createdId) (ids[kind] ??= []).push(createdId);

    const [earlier, after] = [before, await readContents()];
    before = after;
    if (reply.ok && endsAccount.test(route.path)) world = undefined;
    if (!reply.ok && !(countsTries(route) && /"(triesLeft|lockedUntil)"/.test(text)))
      expect(after).toEqual(earlier);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});

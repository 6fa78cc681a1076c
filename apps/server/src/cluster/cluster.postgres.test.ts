// Two real processes on one PostgreSQL and one Redis.
import {
  addDays,
  availabilityRoutes,
  dayOf,
  notificationRoutes,
  sessionRoutes,
  trackingRoutes,
} from '@freight-match/core';
import { afterAll, afterEach, beforeAll, expect, inject, test, vi } from 'vitest';
import { nextEvent, PASSWORD, signUpAt, visit } from '../../test';
import { findVehicles, postTruck } from '../../test/availability';
import { offered, sendFix, underWay } from '../../test/journey';
import { startRedis, startRelay, type Relay, type Service } from '../../test/outages';
import { createDatabase } from '../../test/postgres';
import { spawnServer, type ServerProcess } from '../../test/process';
import { CALLS_PER_USER } from '../http/limits';
import { newSecret } from '../secret';

const { me, signIn, signOut } = sessionRoutes;
const patiently = { timeout: 20_000 };

let redis: Service, database: Relay, one: ServerProcess, other: ServerProcess;
let env: Record<string, string>;

const readiness = async ({ url }: ServerProcess) => (await visit(url).fetch('/ready')).json();

async function recover(): Promise<void> {
  await Promise.all([redis.start(), database.start()]);
  for (const server of [one, other])
    await expect.poll(() => readiness(server), patiently).toEqual({ ok: true, redis: true });
}

beforeAll(async () => {
  redis = await startRedis();
  database = await startRelay(
    await createDatabase(process.env.TEST_DATABASE_URL!, inject('databasePrefix')),
  );
  env = { DATABASE_URL: database.url, REDIS_URL: redis.url, SECRET: newSecret() };
  [one, other] = await Promise.all([spawnServer({ env }), spawnServer({ env })]);
});

afterEach(recover);

afterAll(async () => {
  const codes = await Promise.all([one.stop(), other.stop()]);
  await Promise.all([redis.stop(), database.stop()]);
  expect(codes).toEqual([0, 0]);
});

async function partiesAt(ownerUrl: string, carrierUrl: string) {
  const [owner, carrier] = [
    await signUpAt(ownerUrl, 'cargo'),
    await signUpAt(carrierUrl, 'carrier'),
  ];
  return { owner, carrier, now: () => new Date() };
}

/** Starts a trip on one process, and expects a watcher on the other to hear its fix. */
async function expectFixToCross(): Promise<void> {
  const parties = await partiesAt(other.url, one.url);
  const { shipment } = await underWay(parties);
  const watcher = await parties.owner.socket();
  await watcher.emitWithAck('join', { shipmentId: shipment.id });
  const heard = nextEvent(watcher, 'position');
  const fix = await sendFix(parties, shipment.id);
  expect(await heard).toMatchObject(fix);
}

test('a fix sent to one process reaches a watcher on another, and outlives the first', async () => {
  const doomed = await spawnServer({ env });
  const parties = await partiesAt(other.url, doomed.url);
  const { shipment } = await underWay(parties);
  const watcher = await parties.owner.socket();
  expect(await watcher.emitWithAck('join', { shipmentId: shipment.id })).toEqual({ ok: true });
  const heard = nextEvent(watcher, 'position');

  const fix = await sendFix(parties, shipment.id);
  expect(await heard).toMatchObject(fix);
  await doomed.stop('SIGKILL');

  const { position } = await parties.owner.call(trackingRoutes.latest, {
    params: { id: shipment.id },
  });
  expect(position).toMatchObject({ at: fix.at });
  const next = nextEvent(watcher, 'position');
  const later = await sendFix(
    { ...parties, carrier: visit(one.url, parties.carrier.token) },
    shipment.id,
  );
  expect(await next).toMatchObject(later);
});

test('a load that expires is dealt with once, though every process runs the job', async () => {
  const parties = await partiesAt(one.url, other.url);
  const { load } = await offered(parties, 5000);
  const notices = async () =>
    (await parties.carrier.call(notificationRoutes.list)).items.filter(
      ({ loadId }) => loadId === load.id,
    );
  await expect.poll(notices, { timeout: 40_000, interval: 500 }).not.toEqual([]);

  // A process runs every job as it starts, and finishes them before it stops.
  await (await spawnServer({ env })).stop();
  expect(await notices()).toHaveLength(1);
});

test('a vehicle posted or withdrawn on one process is at once found or gone on the other', async () => {
  const { owner, carrier } = await partiesAt(other.url, one.url);
  const date = addDays(dayOf(Date.now()), 1);
  const found = async () => (await findVehicles(owner, { date })).items.map(({ id }) => id);
  expect(await found()).toEqual([]);

  const { id } = await postTruck(carrier, { date });
  expect(await found()).toEqual([id]);
  await carrier.call(availabilityRoutes.withdraw, { params: { id } });
  expect(await found()).toEqual([]);
});

test('a token revoked on one process dies on the other, with its socket', async () => {
  const ayse = await signUpAt(one.url, 'cargo');
  const there = visit(other.url, ayse.token);
  const closed = nextEvent(await there.socket(), 'disconnect');

  await ayse.call(signOut);

  expect(await closed).toBe('io server disconnect');
  expect(await there.refused(me)).toMatchObject({ status: 401 });
});

test('guesses at a password are counted across processes', async () => {
  const body = { email: 'guessed@example.com', password: PASSWORD };
  const statuses: number[] = [];
  for (let guess = 0; guess < 12; guess++)
    statuses.push((await visit((guess % 2 ? one : other).url).refused(signIn, { body })).status);
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test("a user's general limit, used up on one process, soon holds on the other", async () => {
  const ayse = await signUpAt(one.url, 'cargo');
  for (let made = 0; made < CALLS_PER_USER.max; made += 50)
    await Promise.all(Array.from({ length: 50 }, async () => (await ayse.fetch('/me')).text()));

  const there = visit(other.url, ayse.token);
  await expect
    .poll(async () => (await there.fetch('/me')).status, { ...patiently, interval: 200 })
    .toBe(429);
});

test('without Redis, sockets are dropped so that apps poll, and all else goes on', async () => {
  const [ayse, leaver] = [await signUpAt(one.url, 'cargo'), await signUpAt(one.url, 'cargo')];
  const dropped = nextEvent(await ayse.socket(), 'disconnect');
  await visit(other.url, leaver.token).call(me);

  await redis.stop();
  expect(await dropped).toBe('transport close');
  expect(await readiness(one)).toEqual({ ok: true, redis: false });
  expect((await visit(one.url).call(signIn, { body: ayse })).user).toEqual(ayse.user);
  await leaver.call(signOut);
  await vi.waitFor(() => visit(other.url, leaver.token).refused(me), patiently);

  await recover();
  await expectFixToCross();
});

test('without PostgreSQL, calls get 503, and service returns with no restart', async () => {
  const parties = await partiesAt(one.url, one.url);
  const { shipment } = await underWay(parties);
  const ayse = parties.owner;
  const there = visit(other.url, ayse.token);
  await there.call(me);
  const inFlight = Array.from({ length: 50 }, async () => (await ayse.fetch('/me')).status);
  await inFlight[0];

  await database.stop();
  expect(
    (await Promise.all(inFlight)).filter((status) => status !== 200 && status !== 503),
  ).toEqual([]);
  expect(await ayse.refused(signOut)).toMatchObject({ status: 503, code: 'unavailable' });
  await expect(sendFix(parties, shipment.id)).rejects.toMatchObject({ status: 503 });
  expect((await ayse.fetch('/ready')).status).toBe(503);

  await recover();
  expect(await ayse.call(me)).toEqual(ayse.user);
  await sendFix(parties, shipment.id);
  await ayse.call(signOut);
  await vi.waitFor(() => there.refused(me), patiently);
});

test('when PostgreSQL goes silent, as in a failover, a call gets 503 and the next ones work', async () => {
  const parties = await partiesAt(one.url, one.url);
  const { shipment } = await underWay(parties);

  // Fills the pool, so that the fix is given one of the old connections.
  await Promise.all(Array.from({ length: 50 }, () => parties.owner.call(me)));

  database.silence();
  await expect(sendFix(parties, shipment.id)).rejects.toMatchObject({ status: 503 });

  await vi.waitFor(() => sendFix(parties, shipment.id), { timeout: 40_000 });
  // The silent connections that are left would otherwise delay the exit.
  await database.stop();
});

test('a message that is too large closes its socket', async () => {
  const socket = await (await signUpAt(one.url, 'cargo')).socket();
  const closed = nextEvent(socket, 'disconnect');
  socket.emit('join', { shipmentId: 'x'.repeat(4096) }, () => undefined);
  expect(await closed).toBe('transport close');
});

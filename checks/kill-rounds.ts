// Kills the built server in mid-write, again and again, and looks for anything lost or half done.
// npm run build -- server && npx tsx checks/kill-rounds.ts [--rounds 50]
// It uses PostgreSQL when TEST_DATABASE_URL is set, and the embedded database otherwise.
import { UnreachableError, trackingRoutes, type Route } from '@freight-match/core';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import type { Db } from '../apps/server/src/db';
import { delivered } from '../apps/server/test/journey';
import type { Visitor } from '../apps/server/test/person';
import { createSite, seededRandom, seedUsers, type Running } from '../bench/harness';

const WRITERS = 6;
const STEPS = ['assigned', 'loaded', 'in_transit', 'delivered'];

const { values } = parseArgs({ options: { rounds: { type: 'string', default: '50' } } });
const rounds = Number(values.rounds);
const random = seededRandom(2027);

/** What the server has said yes to: each record with its last status, and each trip with a fix. */
const acknowledged = {
  records: new Map<string, string | undefined>(),
  tracked: new Set<string>(),
  writes: 0,
};
/** Creating calls that a kill left unanswered. Each is sent again with its key. */
const unanswered: ((server: Running) => Promise<unknown>)[] = [];

function note(route: Route, input: unknown, result: unknown): void {
  const { id, status } = result as { id?: string; status?: string };
  acknowledged.writes++;
  if (id) acknowledged.records.set(id, status);
  if (route === trackingRoutes.upload)
    for (const { shipmentId } of (input as { body: { positions: { shipmentId: string }[] } }).body
      .positions)
      acknowledged.tracked.add(shipmentId);
}

function noting(server: Running, token: string): Pick<Visitor, 'call'> {
  const call = async (route: Route, input: never): Promise<unknown> => {
    const options = { idempotencyKey: randomUUID() };
    const send = async (to: Running): Promise<unknown> => {
      const result = await to.as(token).call(route, input, options);
      note(route, input, result);
      return result;
    };
    return send(server).catch((error: unknown) => {
      if (route.creates) unanswered.push(send);
      throw error;
    });
  };
  return { call: call as Visitor['call'] };
}

async function writeUntilKilled(server: Running, ownerToken: string, carrierToken: string) {
  const parties = {
    owner: noting(server, ownerToken),
    carrier: noting(server, carrierToken),
    now: () => new Date(),
  };
  try {
    while (true) await delivered(parties);
  } catch (error) {
    if (!(error instanceof UnreachableError)) throw error;
  }
}

const halfDone = {
  'an assigned load without one shipment': sql`select id from loads l
    where (status = 'assigned') <> exists (select from shipments where load_id = l.id)`,
  'an accepted offer without a shipment': sql`select id from offers o
    where (status = 'accepted') <> exists (select from shipments where offer_id = o.id)`,
  'a shipment without both codes': sql`select id from shipments s
    where status = 'assigned' and (select count(*) from handover_codes where shipment_id = s.id) <> 2`,
  'a count of trips that is off': sql`select id from users u where role = 'carrier' and completed_trips <>
    (select count(*) from shipments where carrier_id = u.id and status = 'delivered')`,
};

async function audit(db: Db): Promise<void> {
  const { rows } = await sql<{ id: string; status: string }>`
    select id, '' as status from vehicles union all select id, status from loads
    union all select id, status from offers union all select id, status from shipments
  `.execute(db);
  const stored = new Map(rows.map(({ id, status }) => [id, status]));
  assert.deepEqual(new Set(stored.keys()), new Set(acknowledged.records.keys()), 'lost or doubled');
  for (const [id, status = ''] of acknowledged.records)
    if (STEPS.includes(status))
      assert(STEPS.indexOf(stored.get(id) ?? '') >= STEPS.indexOf(status), `${id} went back`);

  const fixes = await sql<{ shipmentId: string }>`select shipment_id from positions`.execute(db);
  const tracked = new Set(fixes.rows.map(({ shipmentId }) => shipmentId));
  for (const id of acknowledged.tracked) assert(tracked.has(id), `${id} lost its position`);

  for (const [fault, query] of Object.entries(halfDone))
    assert.deepEqual((await query.execute(db)).rows, [], fault);
}

const site = await createSite(process.env.TEST_DATABASE_URL);
try {
  const pairs = await site.seed(async (services) => {
    const owners = await seedUsers(services, 'cargo', WRITERS);
    const carriers = await seedUsers(services, 'carrier', WRITERS);
    return owners.map(({ token }, index) => [token, carriers[index]?.token ?? ''] as const);
  });
  const restart = async (): Promise<Running> => {
    const server = await site.start();
    for (const send of unanswered.splice(0)) await send(server);
    return server;
  };

  for (let round = 1; round <= rounds; round++) {
    const server = await restart();
    await Promise.all([
      sleep(random.between(300, 1500)).then(() => server.stop('SIGKILL')),
      ...pairs.map((tokens) => writeUntilKilled(server, ...tokens)),
    ]);
  }
  await (await restart()).stop();
  await site.seed(({ db }) => audit(db));
  assert(acknowledged.tracked.size > 0, 'no trip got as far as a position');
  console.log(
    `${rounds} kills, ${acknowledged.writes} acknowledged writes: none lost, doubled or half done`,
  );
} finally {
  await site.remove();
}

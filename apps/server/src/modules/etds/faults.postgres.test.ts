import { MINUTE_MS, reportInput } from '@freight-match/core';
import type { Operation, StandInFault } from '@freight-match/uetds';
import fc from 'fast-check';
import type { KyselyPlugin } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { prepareReports, saveReports } from '.';
import { startReporting } from '../../../test/etds';
import { openPostgres } from '../../db/open';
import type { Services } from '../../services';
import { orRefuse } from './prepare';
import { createQueue } from './queue';

const SEED = 4;
// Each carrier adds eight calls at once. With many, a slow machine makes healthy calls time out.
const CARRIERS = 4;
const REPORTS_EACH = 250;
const MOST_LOADS = 3;
const TIMEOUT_MS = 1000;
const STEP_MS = 5 * MINUTE_MS;

/** `late` is carried out minutes after its caller gave up. */
type Mishap = StandInFault | 'late';

const mishaps: [Mishap | undefined, number][] = [
  [undefined, 160],
  ['drop_reply', 12],
  ['cut_off', 8],
  ['unavailable', 10],
  ['drop_request', 6],
  ['no_reply', 2],
  ['late', 2],
];

/** An endless seeded sequence of choices. */
function draws<Choice>(weights: [Choice, number][]): () => Choice {
  const arbitrary = fc.oneof(
    ...weights.map(([choice, weight]) => ({ arbitrary: fc.constant(choice), weight })),
  );
  const choices = fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns: 20_000 });
  let next = 0;
  return () => choices[next++ % choices.length]!;
}

class Death extends Error {}

/** A worker with a pool of its own, whose work dies just before or after any statement or commit. */
function mortalWorker(services: Services, mayDie: () => void): () => Promise<void> {
  const store = openPostgres(services.config.databaseUrl!);
  onTestFinished(store.close);
  const mortality: KyselyPlugin = {
    transformQuery: ({ node }) => (mayDie(), node),
    transformResult: async ({ result }) => (mayDie(), result),
  };
  const queue = createQueue({
    ...services,
    db: store.db.withPlugin(mortality),
    transact: (work) =>
      services.transact(async (tx) => {
        mayDie();
        const result = await work(tx);
        mayDie();
        return result;
      }),
  });
  const dispatch = (): Promise<number> =>
    queue
      .dispatch()
      .catch((error: unknown) => (error instanceof Death ? 1 : Promise.reject(error)));

  return async () => {
    do while ((await dispatch()) > 0) await sleep(20);
    while (await Promise.race([queue.idle().then(() => false), sleep(20, true)]));
  };
}

// Its time limit only ends a hang: a busy machine takes several times as long as a quiet one.
it('files 1,000 reports once each, or fails them aloud, through every kind of fault', async () => {
  const met = new Set<Mishap | `death of ${number}` | undefined>();
  const nextMishap = draws(mishaps);
  const nextDies = draws([
    [false, 60],
    [true, 1],
  ]);
  let isCalm = true;
  const lateCalls: Operation[] = [];
  let late: { sentAt: number; land: () => void }[] = [];

  const { server, standIn, addCarrier, filed } = await startReporting(
    { uetdsTimeoutMs: TIMEOUT_MS, rateLimitScale: 100 },
    {
      intercept: async ({ operation }) => {
        const mishap = isCalm ? undefined : nextMishap();
        met.add(mishap);
        if (mishap !== 'late') return mishap;
        lateCalls.push(operation);
        await new Promise<void>((land) =>
          late.push({ sentAt: server.clock.now().getTime(), land }),
        );
        return undefined;
      },
    },
  );
  const { services, db, clock } = server;
  for (let count = 0; count < CARRIERS; count += 1) {
    const carrier = await addCarrier();
    const inputs = Array.from({ length: REPORTS_EACH }, (_, index) =>
      reportInput.parse(
        carrier.trip({
          loads: Array.from({ length: 1 + (index % MOST_LOADS) }, () => carrier.load()),
        }),
      ),
    );
    const checked = await prepareReports(services, carrier.id, inputs);
    const reports = checked.map((each) => ({ prepared: orRefuse(each) }));
    await services.transact((tx) => saveReports(tx, services, carrier.id, reports));
  }

  isCalm = false;
  const workers = [1, 2].map((worker) =>
    mortalWorker(services, () => {
      if (!nextDies()) return;
      met.add(`death of ${worker}`);
      throw new Death();
    }),
  );
  for (;;) {
    await Promise.all(workers.map((work) => work()));
    const { dueAt } = await db
      .selectFrom('etdsReports')
      .select(({ fn }) => fn.min('dueAt').as('dueAt'))
      .executeTakeFirstOrThrow();
    const now = clock.now().getTime();
    if (dueAt && dueAt.getTime() <= now) continue;
    const next = Math.max(now + STEP_MS, dueAt?.getTime() ?? Infinity);
    // A late request lands within ten minutes: after the first retry, and before the last sweep.
    for (const { sentAt, land } of late) if (next - sentAt > STEP_MS) land();
    late = late.filter(({ sentAt }) => next - sentAt <= STEP_MS);
    await sleep(0);
    if (!dueAt) break;
    clock.set(next);
  }

  const reports = await db.selectFrom('etdsReports').selectAll().execute();
  const accepted = reports.filter(({ status }) => status === 'accepted');
  const failed = reports.filter(({ status }) => status === 'failed');
  expect(met.size).toBe(mishaps.length + workers.length);
  expect(accepted.length + failed.length).toBe(CARRIERS * REPORTS_EACH);
  expect(accepted.length).toBeGreaterThan(failed.length);
  expect(failed.length).toBeGreaterThan(0);

  const held = filed();
  const numbers = held.flatMap((trip) => [
    trip.fields.firmaSeferNo,
    ...trip.loads.map(({ fields }) => fields.firmaYukNo),
  ]);
  expect(new Set(numbers).size).toBe(numbers.length);
  for (const { id, reference, payload } of accepted) {
    const trip = held.find(({ fields }) => fields.firmaSeferNo === id);
    expect(trip?.id).toBe(reference);
    expect(trip?.loads.map(({ fields }) => fields.firmaYukNo).sort()).toEqual(
      payload.loads.map((load) => load.id).sort(),
    );
  }

  // Cancelling copies afterwards would satisfy all of the above. Only a late call may cause one.
  const stored = standIn.trips();
  const copies = (all: unknown[]): number => all.length - new Set(all).size;
  const lateOf = (name: Operation): number => lateCalls.filter((each) => each === name).length;
  const tripCopies = copies(stored.map(({ fields }) => fields.firmaSeferNo));
  const loadCopies = copies(
    stored.flatMap((trip) => trip.loads.map(({ fields }) => fields.firmaYukNo)),
  );
  expect(tripCopies).toBeLessThanOrEqual(lateOf('yeniSeferEkleV3'));
  expect(loadCopies).toBeLessThanOrEqual(lateOf('sefereYukEkleV3') * MOST_LOADS);
  expect(tripCopies + loadCopies).toBeGreaterThan(0);

  const notices = await db
    .selectFrom('notifications')
    .select(['userId', 'subject'])
    .where('type', '=', 'report_failed')
    .execute();
  expect(notices.map(({ userId, subject }) => `${userId} ${subject.reportId}`).sort()).toEqual(
    failed.map(({ carrierId, id }) => `${carrierId} ${id}`).sort(),
  );
  console.info(
    `${accepted.length} accepted, ${failed.length} failed, ${tripCopies} late trips and ${loadCopies} late loads cancelled`,
  );
}, 900_000);

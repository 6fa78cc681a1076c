// Kills the built server in mid-write, again and again, while people use every feature. They carry
// on after each restart, so a lost token, code or link stops them, and an audit looks for the rest.
// npm run build -- server && npx tsx checks/kill-rounds.ts [--rounds 50]
// It uses PostgreSQL when TEST_DATABASE_URL is set, and the embedded database otherwise.
import { RefusedError, UnreachableError } from '@freight-match/core';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { chapters, type Caller, type Cast } from '../apps/server/test/tour';
import { startOutside } from '../apps/server/test/tour/outside';
import { createSite, seededRandom, seedUsers, type Running } from '../bench/harness';
import { inTurn } from '../bench/harness/freight';
import { audit, Ledger } from './kill-rounds/audit';

const WRITERS = 7;
const WRITES_PER_ROUND = [40, 120] as const;
const LOOK_MS = 5;

const { values } = parseArgs({ options: { rounds: { type: 'string', default: '50' } } });
const rounds = Number(values.rounds);
const random = seededRandom(2027);
const ledger = new Ledger();
const outside = await startOutside();
const site = await createSite(process.env.TEST_DATABASE_URL);

/** Replaced just before each kill, by the promise of the next start. */
let server: Promise<Running>;
let kills = 0;

/** A kill has left a chapter unable to go on, through no fault of the server's. */
class Interrupted extends Error {}

const as = (token?: string): Caller => ({
  call: async (route, ...[input]) => {
    const options = { idempotencyKey: randomUUID() };
    ledger.sending(route, input);
    for (let isRepeat = false; ; isRepeat = true) {
      const asked = server;
      try {
        const result = await (await asked).as(token).call(route, input as never, options);
        ledger.answered(route, result, input);
        return result;
      } catch (error) {
        if (error instanceof RefusedError && error.detail.code === 'already_done' && isRepeat) {
          ledger.unseen++;
          throw new Interrupted();
        }
        // The first try may have been carried out, and only creating calls have their reply kept.
        if (error instanceof RefusedError && error.status < 500 && isRepeat && !route.creates)
          throw new Interrupted();
        if (!(error instanceof UnreachableError && asked !== server))
          throw new Error(`${route.method} ${route.path} failed`, { cause: error });
      }
    }
  },
});

function castOf([owner, carrier]: string[]): Cast {
  const began = server;
  return {
    as,
    owner: as(owner),
    carrier: as(carrier),
    now: () => new Date(),
    letters: outside.letters,
    // A mail dies with its process, and a report waits out its lease.
    pause: () => (began === server ? sleep(20 * LOOK_MS) : Promise.reject(new Interrupted())),
  };
}

async function keepWriting(tokens: string[], writer: number): Promise<void> {
  for (let turn = 2 * writer; kills < rounds; turn++)
    await inTurn(
      Object.values(chapters),
      turn,
    )(castOf(tokens)).catch((error: unknown) => {
      if (!(error instanceof Interrupted)) throw error;
    });
}

async function keepKilling(): Promise<void> {
  for (; kills < rounds; kills++) {
    const doomed = await server;
    const due = ledger.writes + random.between(...WRITES_PER_ROUND);
    while (ledger.writes < due) await sleep(LOOK_MS);
    server = doomed.stop('SIGKILL').then(() => site.start(outside.env));
  }
}

try {
  const pairs = await site.seed(async (services) => {
    const owners = await seedUsers(services, 'cargo', WRITERS);
    const carriers = await seedUsers(services, 'carrier', WRITERS);
    return owners.map(({ token }, index) => [token, inTurn(carriers, index).token]);
  });
  server = site.start(outside.env);
  await Promise.all([keepKilling(), ...pairs.map(keepWriting)]);
  await (await server).stop();
  await site.seed(({ db }) => audit(db, ledger, outside.standIn));
  console.log(
    `${rounds} kills, ${ledger.writes} acknowledged writes on ${ledger.routes.size} routes: none lost, doubled or half done`,
  );
} finally {
  await site.remove();
  await outside.close();
}

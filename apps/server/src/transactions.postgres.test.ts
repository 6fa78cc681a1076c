import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startServer } from '../test';

test('of two transactions in a deadlock, the loser runs again and both commit', async () => {
  const { services } = await startServer();
  const [held, committed] = [new Set<number>(), [] as number[]];
  let runs = 0;

  const lockBoth = (first: number, second: number) =>
    services.transact(async ({ db, afterCommit }) => {
      runs++;
      afterCommit(() => committed.push(first));
      await sql`select pg_advisory_xact_lock(${first})`.execute(db);
      held.add(first);
      await vi.waitUntil(() => held.has(second));
      await sql`select pg_advisory_xact_lock(${second})`.execute(db);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);

  expect(runs).toBe(3);
  expect(committed.toSorted()).toEqual([1, 2]);
});

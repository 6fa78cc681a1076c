import { sql } from 'kysely';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openStore, type Store } from '../open';
import { keepUp } from './upkeep';

const dataDir = mkdtempSync(join(tmpdir(), 'freight-test-'));
let store: Store;

const numberFrom = async (query: string) =>
  Object.values((await sql.raw<object>(query).execute(store.db)).rows[0]!)[0] as number;

beforeAll(async () => {
  // What a kill during the very first start leaves behind.
  mkdirSync(join(dataDir, 'database.new'));
  writeFileSync(join(dataDir, 'database.new', 'PG_VERSION'), '19');
  store = await openStore({ dataDir });
  await sql`create table notes (n int)`.execute(store.db);
});

afterAll(async () => {
  await store.close();
  rmSync(dataDir, { recursive: true });
});

test('a first start that was cut short is begun again', () => {
  expect(readdirSync(dataDir)).toEqual(['database']);
});

test('every commit is flushed to the disk, and a read flushes nothing', async () => {
  const { syncCount } = store.engine!;
  const before = syncCount();
  for (let n = 0; n < 50; n++) await sql`insert into notes values (${n})`.execute(store.db);
  const afterWrites = syncCount();
  await sql`select * from notes`.execute(store.db);

  expect(afterWrites - before).toBeGreaterThanOrEqual(50);
  expect(syncCount()).toBe(afterWrites);
});

test('a folder that is in use is refused', async () => {
  await expect(openStore({ dataDir })).rejects.toThrow('Another process is using');
});

test('a long query leaves the event loop free', async () => {
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  await numberFrom('select count(*) from generate_series(1, 1000000)');
  clearInterval(timer);
  expect(ticks).toBeGreaterThan(2);
});

test('upkeep stops a table that is updated again and again from growing', async () => {
  await sql`create table latest as select n, 0 as version from generate_series(1, 5000) n`.execute(
    store.db,
  );
  const sizes: number[] = [];
  for (let round = 0; round < 8; round++) {
    await sql`update latest set version = version + 1`.execute(store.db);
    await keepUp(store.db);
    sizes.push(await numberFrom(`select pg_relation_size('latest')`));
  }
  expect(Math.max(...sizes)).toBeLessThan(1.5 * sizes[0]!);
  expect(await numberFrom(`select reltuples from pg_class where relname = 'latest'`)).toBe(5000);
});

test('what was written is there after a restart', async () => {
  await sql`insert into notes values (-1)`.execute(store.db);
  await store.close();
  store = await openStore({ dataDir });
  expect(await numberFrom('select min(n) from notes')).toBe(-1);
});

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../test';
import type { Db } from '.';

const prepared = async (db: Db) =>
  (
    await sql<{ statement: string; runs: number }>`
      select statement, generic_plans + custom_plans as runs from pg_prepared_statements
    `.execute(db)
  ).rows;

test('a query that comes again is prepared once, however many others pass by', async () => {
  const { db } = await startServer();
  await db.connection().execute(async (one) => {
    for (let n = 0; n < 1000; n++) {
      const { rows } = await sql`select ${n}::int + ${sql.lit(n)} as twice`.execute(one);
      expect(rows).toEqual([{ twice: 2 * n }]);
      await sql`select ${n}::int as often`.execute(one);
    }

    const statements = await prepared(one);
    expect(statements.length).toBeLessThan(500);
    expect(statements).toContainEqual({ statement: 'select $1::int as often', runs: 1000 });
  });
});

test('a prepared query follows a change to its table, in a transaction or outside one', async () => {
  const { db, services } = await startServer();
  await sql`create table growing as select 1 as a`.execute(db);
  onTestFinished(async () => void (await sql`drop table growing`.execute(db)));
  const read = async (on: Db) => (await sql`select * from growing where a = ${1}`.execute(on)).rows;
  await read(db);

  await sql`alter table growing add b int default 2`.execute(db);
  expect(await read(db)).toEqual([{ a: 1, b: 2 }]);
  await sql`alter table growing add c int default 3`.execute(db);
  expect(await services.transact((tx) => read(tx.db))).toEqual([{ a: 1, b: 2, c: 3 }]);
});

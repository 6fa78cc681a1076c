// A search that weighs thousands of rows cannot wait for the database to hand them over, so each
// process keeps a copy in memory. Every read first catches up with what any process has committed.
import { HOUR_MS, MINUTE_MS } from '@freight-match/core';
import { Mutex } from 'async-mutex';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from './db';
import type { Host, Services, Tx } from './services';

const CHANGES_KEPT_MS = HOUR_MS;
const PAGE = 1000;

type Table = Database['mirrorChanges']['tableName'];

export interface Copy<Row> {
  add: (row: Row) => void;
  /** Does nothing for an id that the copy lacks. */
  remove: (id: string) => void;
}

export interface Mirrored<Name extends Table, Row, Kept> {
  table: Name;
  /** The rows that belong in the copy. */
  rows: SelectQueryBuilder<Database, Name, Row>;
  createCopy: () => Kept;
}

/** Whatever adds, alters or ends a mirrored row says so in the same transaction. */
export async function noteChanges(
  { db, now }: Tx,
  tableName: Table,
  rows: readonly { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('mirrorChanges')
    .values({ tableName, rowIds: rows.map(({ id }) => id), changedAt: now })
    .execute();
}

/** Every transaction with an id below the horizon has ended, whatever order they committed in. */
async function changesSince(
  db: Db,
  table: Table,
  horizon: number,
): Promise<{ horizon: number; ids: string[] }> {
  return db
    .selectNoFrom([
      sql<number>`pg_snapshot_xmin(pg_current_snapshot())::text::int8`.as('horizon'),
      sql<string[]>`array(
        select unnest(row_ids) from mirror_changes
        where table_name = ${table} and transaction_id >= ${horizon}
      )`.as('ids'),
    ])
    .executeTakeFirstOrThrow();
}

/** Gives the function that reads the copy. It is filled at start, and kept recent while idle. */
export function mirror<Name extends Table, Row extends { id: string }, Kept extends Copy<Row>>(
  { db, clock }: Services,
  host: Host,
  { table, rows, createCopy }: Mirrored<Name, Row, Kept>,
): () => Promise<Kept> {
  const id = sql.ref<string>(`${table}.id`);
  const turns = new Mutex();
  let kept = { copy: createCopy(), horizon: Number.MAX_SAFE_INTEGER, at: -Infinity };

  async function copyAll(): Promise<Kept> {
    const copy = createCopy();
    const first = rows.orderBy(id).limit(PAGE);
    for (let next = first; ;) {
      const page = await next.execute();
      for (const row of page) copy.add(row);
      const last = page[PAGE - 1];
      if (!last) return copy;
      next = first.where(sql<boolean>`${id} > ${last.id}`);
    }
  }

  async function update(copy: Kept, ids: string[]): Promise<Kept> {
    if (ids.length === 0) return copy;
    const current = await rows.where(sql<boolean>`${id} = any(${ids})`).execute();
    for (const each of ids) copy.remove(each);
    for (const row of current) copy.add(row);
    return copy;
  }

  const read = (): Promise<Kept> =>
    turns.runExclusive(async () => {
      const at = clock().getTime();
      const { horizon, ids } = await changesSince(db, table, kept.horizon);
      const mayHaveMissedSome = at - kept.at > CHANGES_KEPT_MS / 2;
      kept = { copy: await (mayHaveMissedSome ? copyAll() : update(kept.copy, ids)), horizon, at };
      return kept.copy;
    });

  host.every(`mirror-${table}`, MINUTE_MS, async () => {
    await read();
    await db
      .deleteFrom('mirrorChanges')
      .where('tableName', '=', table)
      .where('changedAt', '<', new Date(clock().getTime() - CHANGES_KEPT_MS))
      .execute();
  });
  return read;
}

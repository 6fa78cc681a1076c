// A search that weighs thousands of rows cannot wait for the database to hand them over, so each
// process keeps a copy in memory. Every read first catches up with what any process has committed.
import { HOUR_MS, MINUTE_MS } from '@freight-match/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from './db';
import { inGroups } from './db/grouping';
import type { Host, Services, Tx } from './services';

const CHANGES_KEPT_MS = HOUR_MS;
const PAGE = 1000;

type Table = Database['mirrorChanges']['tableName'];

export interface Copy<Row> {
  add: (row: Row) => void;
  /** Does nothing for an id that the copy lacks. */
  remove: (id: string) => void;
}

export interface Mirrored<Name extends Table, Row, Rows> {
  table: Name;
  /** The rows that belong in the copy. */
  rows: SelectQueryBuilder<Database, Name, Row>;
  createCopy: () => Rows;
}

/** How many notes this process has made. */
let notesMade = 0;

/** Whatever adds, alters or ends a mirrored row says so in the same transaction. */
export async function noteChanges(
  { db, now }: Tx,
  tableName: Table,
  rows: readonly { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  notesMade++;
  await db
    .insertInto('mirrorChanges')
    .values({ tableName, rowIds: rows.map(({ id }) => id), changedAt: now })
    .execute();
}

interface Progress {
  /** Which transactions had been committed. */
  snapshot: string | null;
  /** Tells one run of the database from another, after which transaction ids may come again. */
  run: string;
}

/** The rows changed by transactions that have been committed since the snapshot was taken. */
function changesSince(
  db: Db,
  table: Table,
  { snapshot }: Progress,
): Promise<Progress & { ids: string[] }> {
  const [before, transaction] = [sql`${snapshot}::pg_snapshot`, sql`transaction_id::text::xid8`];
  return db
    .selectNoFrom([
      sql<string>`pg_current_snapshot()::text`.as('snapshot'),
      sql<string>`pg_postmaster_start_time()::text`.as('run'),
      // The last condition leaves out notes that were restored from another database's backup.
      sql<string[]>`array(
        select unnest(row_ids) from mirror_changes
        where table_name = ${table} and transaction_id >= pg_snapshot_xmin(${before})::text::int8
          and not pg_visible_in_snapshot(${transaction}, ${before})
          and pg_visible_in_snapshot(${transaction}, pg_current_snapshot())
      )`.as('ids'),
    ])
    .executeTakeFirstOrThrow();
}

/** Gives the function that reads the copy. It is filled at start, and kept recent while idle. */
export function mirror<Name extends Table, Row extends { id: string }, Rows extends Copy<Row>>(
  { config, db, clock }: Services,
  host: Host,
  { table, rows, createCopy }: Mirrored<Name, Row, Rows>,
): () => Promise<Rows> {
  const id = sql.ref<string>(`${table}.id`);
  let copy = createCopy();
  let last: Progress & { at: number; notes: number } = {
    snapshot: null,
    run: '',
    at: 0,
    notes: -1,
  };

  async function copyAll(): Promise<Rows> {
    const fresh = createCopy();
    const first = rows.orderBy(id).limit(PAGE);
    for (let next = first; ;) {
      const page = await next.execute();
      for (const row of page) fresh.add(row);
      const end = page[PAGE - 1];
      if (!end) return fresh;
      next = first.where(sql<boolean>`${id} > ${end.id}`);
    }
  }

  async function update(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const current = await rows.where(sql<boolean>`${id} = any(${ids})`).execute();
    for (const each of ids) copy.remove(each);
    for (const row of current) copy.add(row);
  }

  const catchUp = inGroups(async (readers: null[]) => {
    const [at, notes] = [clock().getTime(), notesMade];
    const { ids, ...progress } = await changesSince(db, table, last);
    const mayHaveMissedSome = progress.run !== last.run || at - last.at > CHANGES_KEPT_MS / 2;
    if (mayHaveMissedSome) copy = await copyAll();
    else await update(ids);
    last = { ...progress, at, notes };
    return readers.map(() => copy);
  });

  host.every(`mirror-${table}`, MINUTE_MS, async () => {
    await catchUp(null);
    await db
      .deleteFrom('mirrorChanges')
      .where('tableName', '=', table)
      .where('changedAt', '<', new Date(clock().getTime() - CHANGES_KEPT_MS))
      .execute();
  });

  // Only this process writes to the embedded database, which runs one transaction at a time. So a
  // catch-up that began after the last note has seen how that note's transaction ended.
  const isCurrent = (): boolean => !config.databaseUrl && last.notes === notesMade;
  const read = async (): Promise<Rows> => (isCurrent() ? copy : catchUp(null));
  host.beforeReady(read);
  return read;
}

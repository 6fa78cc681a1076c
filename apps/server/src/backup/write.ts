import { sql } from 'kysely';
import { createWriteStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { OperatorError, type Settings } from '../config';
import type { Db } from '../db';
import { publish } from '../disk';
import { storedSecret } from '../secret';
import { lastMigration, tablesOf, type Table } from './catalog';
import { secretCheckOf, type Header, type Marker } from './format';

const ROWS_AT_ONCE = 2000;
const FILES_AT_ONCE = 50;

const lineOf = (value: Header | Marker): string => `${JSON.stringify(value)}\n`;

async function* rowsOf(db: Db, { name, columns }: Table): AsyncGenerator<string[]> {
  const values = sql.join(columns.map((column) => sql`${sql.id(column.name)}::text`));
  const count = columns.some(({ type }) => type === 'bytea') ? FILES_AT_ONCE : ROWS_AT_ONCE;
  await sql`
    declare reading no scroll cursor for select to_json(array[${values}])::text as line from ${sql.id(name)}
  `.execute(db);
  while (true) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(count)} from reading`.execute(db);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`);
  }
  await sql`close reading`.execute(db);
}

async function sequencesOf(db: Db): Promise<Record<string, number>> {
  const { rows } = await sql<{ name: string; value: number }>`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null
  `.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Writes the database as it is at one moment, and gives the number of rows. */
export async function writeBackup(
  live: Db,
  settings: Pick<Settings, 'secret' | 'dataDir'>,
  path: string,
): Promise<number> {
  if (existsSync(path)) throw new OperatorError(`${path} exists. Name a new file.`);
  const secret = settings.secret ?? (await storedSecret(settings.dataDir));
  let rows = 0;

  async function* lines(db: Db): AsyncGenerator<string> {
    const migration = await lastMigration(db);
    if (!migration) throw new OperatorError('This database holds nothing to back up.');
    yield lineOf({
      backupOf: 'freight-match',
      format: 1,
      madeAt: new Date().toISOString(),
      migration,
      secret: settings.secret ? undefined : secret,
      secretCheck: secret && secretCheckOf(secret),
    });
    for (const table of await tablesOf(db)) {
      yield lineOf({ table: table.name, columns: table.columns.map(({ name }) => name) });
      for await (const batch of rowsOf(db, table)) {
        rows += batch.length;
        yield batch.join('');
      }
    }
    yield lineOf({ rows, sequences: await sequencesOf(db) });
  }

  const draft = `${path}.partial`;
  try {
    await live
      .withoutPlugins()
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((db) =>
        pipeline(lines(db), createGzip(), createWriteStream(draft, { mode: 0o600 })),
      );
    await publish(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  return rows;
}

import { sql } from 'kysely';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type * as z from 'zod';
import { OperatorError, type Settings } from '../config';
import type { Db } from '../db';
import { migrations } from '../db/migrations';
import { migrate } from '../db/open';
import { storedSecret, storeSecret } from '../secret';
import { holdsData, lastMigration, tablesOf, type Table } from './catalog';
import { header, marker, secretCheckOf, type Header } from './format';

const BATCH_CHARACTERS = 2_000_000;

type Target = Pick<Settings, 'secret' | 'dataDir' | 'databaseUrl'>;

const damaged = (why: string): OperatorError =>
  new OperatorError(`The file is not a whole Freight Match backup (${why}). Nothing was restored.`);

// Not `readline`, which in newer Node also breaks at U+2028, a character that users can type.
async function* linesOf(path: string): AsyncGenerator<string, undefined> {
  const text = pipeline(createReadStream(path), createGunzip(), () => undefined).setEncoding(
    'utf8',
  );
  let rest = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop() ?? '';
      yield* lines;
    }
  } catch (error) {
    throw damaged((error as Error).message);
  }
}

function parseLine<T>(shape: z.ZodType<T>, line = ''): T {
  try {
    return shape.parse(JSON.parse(line));
  } catch {
    throw damaged('a line cannot be read');
  }
}

async function checkTarget(db: Db, { migration }: Header): Promise<void> {
  if (!(migration in migrations))
    throw new OperatorError('A newer Freight Match made this backup. Upgrade first.');
  if (await holdsData(db))
    throw new OperatorError('This database holds data. Restore into an empty one.');
  if (((await lastMigration(db)) ?? '') > migration)
    throw new OperatorError('This database is newer than the backup. Restore into a new one.');
}

/** Tokens and stored U-ETDS passwords work only with the secret that they were made under. */
async function restoreSecret({ secret, secretCheck }: Header, target: Target): Promise<void> {
  const current = target.secret ?? (await storedSecret(target.dataDir));
  if (!secretCheck || (current && secretCheckOf(current) === secretCheck)) return;
  // With DATABASE_URL, a secret in the data folder may be guarding an embedded database there.
  if (secret && !target.secret && !(current && target.databaseUrl))
    return storeSecret(target.dataDir, secret);
  throw new OperatorError(
    secret
      ? 'The backup brings its own secret. Unset SECRET, and set DATA_DIR to a new folder.'
      : 'Set SECRET to the one that the server had when this backup was made.',
  );
}

async function insertRows(db: Db, { name, columns }: Table, lines: string[]): Promise<void> {
  const values = columns.map(
    ({ type }, index) => sql`(line ->> ${sql.lit(index)})::${sql.raw(type)}`,
  );
  await sql`
    insert into ${sql.id(name)} (${sql.join(columns.map((column) => sql.id(column.name)))})
    overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${`[${lines.join()}]`}::jsonb) as line
  `.execute(db);
}

/** Tables may point at each other in a circle. Adding the keys again checks every row. */
async function withoutForeignKeys<T>(db: Db, work: () => Promise<T>): Promise<T> {
  const { rows: keys } = await sql<{ remove: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  `.execute(db);
  for (const { remove } of keys) await sql.raw(remove).execute(db);
  const result = await work();
  for (const { add } of keys) await sql.raw(add).execute(db);
  return result;
}

function matching(tables: Table[], name: string, columnNames: string[]): Table {
  const known = tables.find((table) => table.name === name)?.columns ?? [];
  const columns = columnNames.flatMap((wanted) => known.filter((column) => column.name === wanted));
  if (columns.length < columnNames.length) throw damaged(`its table ${name} is not ours`);
  return { name, columns };
}

async function loadTables(db: Db, lines: AsyncIterable<string>): Promise<number> {
  const tables = await tablesOf(db);
  let [batch, characters, rows] = [[] as string[], 0, 0];
  let table: Table | undefined;
  let promisedRows: number | undefined;

  for await (const line of lines) {
    const isRow = line.startsWith('[');
    if (table && batch.length > 0 && (!isRow || characters > BATCH_CHARACTERS)) {
      await insertRows(db, table, batch);
      [batch, characters, rows] = [[], 0, rows + batch.length];
    }
    if (isRow) {
      batch.push(line);
      characters += line.length;
      continue;
    }
    const next = parseLine(marker, line);
    if ('table' in next) table = matching(tables, next.table, next.columns);
    else {
      promisedRows = next.rows;
      for (const [name, value] of Object.entries(next.sequences))
        await sql`select setval(${name}, ${value})`.execute(db);
    }
  }
  if (rows !== promisedRows) throw damaged('rows are missing');
  return rows;
}

/** Loads all of a backup or none of it, then migrates on. Gives the number of rows. */
export async function restoreBackup(live: Db, target: Target, path: string): Promise<number> {
  const plain = live.withoutPlugins();
  const lines = linesOf(path);
  try {
    const made = parseLine(header, (await lines.next()).value);
    await checkTarget(plain, made);
    await restoreSecret(made, target);
    await migrate(live, made.migration);
    const rows = await plain
      .transaction()
      .execute((db) => withoutForeignKeys(db, () => loadTables(db, lines)));
    await migrate(live);
    for (const { name } of await tablesOf(plain))
      await sql`vacuum (analyze) ${sql.id(name)}`.execute(plain);
    return rows;
  } finally {
    await lines.return(undefined);
  }
}

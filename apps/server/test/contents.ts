import { sql } from 'kysely';
import { tablesOf } from '../src/backup/catalog';
import type { Db } from '../src/db';

/** A reader of every row of every table as sorted text, to compare two states or two databases. */
export async function contentsReader(db: Db): Promise<() => Promise<Record<string, string[]>>> {
  const tables = (await tablesOf(db)).map(
    ({ name }) =>
      sql`select ${sql.lit(name)} as name, array(select t::text from ${sql.id(name)} t) as lines`,
  );
  return async () => {
    const { rows } = await sql<{
      name: string;
      lines: string[];
    }>`${sql.join(tables, sql` union all `)}`.execute(db);
    return Object.fromEntries(rows.map(({ name, lines }) => [name, lines.toSorted()]));
  };
}

export const contentsOf = async (db: Db) => (await contentsReader(db))();

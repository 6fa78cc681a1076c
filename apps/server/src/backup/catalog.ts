// Tables are found in the catalog, so a new one is backed up without anyone remembering to.
import { sql } from 'kysely';
import type { Db } from '../db';

export interface Table {
  name: string;
  /** Without those that the database computes. */
  columns: { name: string; type: string }[];
}

export async function tablesOf(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname
  `.execute(db);
  return rows;
}

/** Null for a database that no server has ever started on. */
export async function lastMigration(db: Db): Promise<string | null> {
  const found = await sql`select from pg_class where oid = to_regclass('kysely_migration')`.execute(
    db,
  );
  if (found.rows.length === 0) return null;
  const { rows } = await sql<{
    name: string | null;
  }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? null;
}

export async function holdsData(db: Db): Promise<boolean> {
  for (const { name } of await tablesOf(db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

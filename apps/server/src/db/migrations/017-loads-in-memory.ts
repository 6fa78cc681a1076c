import { sql, type Kysely } from 'kysely';

/** Loads are searched in memory. The spatial index goes with its column. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table loads drop origin_pos`.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table load_changes (
      load_id uuid primary key,
      transaction_id int8 not null,
      changed_at timestamptz not null
    );
    create index on load_changes (transaction_id);
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

// Posts are searched in memory, so the columns and indexes that served the search in SQL go.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    drop table load_changes;
    create table mirror_changes (
      table_name text not null,
      row_ids uuid[] not null,
      transaction_id int8 not null default pg_current_xact_id()::text::int8,
      changed_at timestamptz not null
    );
    create index on mirror_changes (table_name, transaction_id);

    alter table availability drop pos, drop reach, drop type_code, drop kind, drop body_code,
      drop max_kg, drop max_m3;
    create index availability_open on availability (id) where status = 'open';
  `.execute(db);
}

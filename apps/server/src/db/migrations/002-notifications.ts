import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key,
      user_id uuid not null references users,
      type text not null,
      text jsonb not null,
      subject jsonb not null,
      created_at timestamptz not null,
      read_at timestamptz
    );
    create index on notifications (user_id, id);
    create index on notifications (user_id) where read_at is null;
    create index on notifications (created_at);
  `.execute(db);
}

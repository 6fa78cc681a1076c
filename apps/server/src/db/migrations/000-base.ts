import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists cube;
    create extension if not exists btree_gist;

    create table idempotency_keys (
      id bytea primary key,
      fingerprint bytea not null,
      reply text,
      created_at timestamptz not null
    );
    create index on idempotency_keys (created_at);
  `.execute(db);
}

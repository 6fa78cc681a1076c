import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table availability add reposted_at timestamptz, add former_supply jsonb;
    create index on invites (vehicle_id) where status in ('sent', 'seen');
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    drop index etds_reports_carrier_id_starts_at_idx;
    create index etds_reports_sending_order
      on etds_reports (carrier_id, (status not in ('queued', 'sending')), starts_at)
      where due_at is not null;
  `.execute(db);
}

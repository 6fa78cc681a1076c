import { sql, type Kysely } from 'kysely';

/** Without these, what is current can be found only by reading all of a firm's past. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on shipments (company_id, status) include (co2_saved_kg);
    create index on shipments (carrier_id, status) include (co2_saved_kg);
    create index on shipments (carrier_id, delivered_at) where delivered_at is not null;
    create index on shipments (vehicle_id) where status <> 'cancelled';
    create index on offers (carrier_id, status, id);
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table offers (
      id uuid primary key,
      load_id uuid not null references loads,
      carrier_id uuid not null references users,
      vehicle_id uuid not null references vehicles,
      price_kurus int8 not null check (price_kurus > 0),
      note text,
      starts_from jsonb,
      status text not null check (status in ('pending', 'accepted', 'rejected', 'withdrawn')),
      created_at timestamptz not null
    );
    create unique index offers_one_pending on offers (load_id, carrier_id) where status = 'pending';
    create index on offers (load_id, price_kurus, id);
    create index on offers (carrier_id, id);
    create index on offers (vehicle_id) where status = 'pending';
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table shipments (
      id uuid primary key,
      load_id uuid not null references loads,
      offer_id uuid not null unique references offers,
      company_id uuid not null references companies,
      cargo_owner_id uuid not null references users,
      carrier_id uuid not null references users,
      vehicle_id uuid not null references vehicles,
      run_id uuid not null,
      plate text not null,
      status text not null
        check (status in ('assigned', 'loaded', 'in_transit', 'delivered', 'cancelled')),
      price_kurus int8 not null,
      route_polyline text not null,
      route_estimated boolean not null,
      distance_km float8 not null,
      duration_min float8 not null,
      eta_at timestamptz,
      avoided_empty_km float8,
      co2_saved_kg float8 not null default 0,
      created_at timestamptz not null,
      loaded_at timestamptz,
      started_at timestamptz,
      delivered_at timestamptz,
      delivered_without_code boolean not null default false,
      cancelled_at timestamptz,
      cancelled_by text check (cancelled_by in ('cargo', 'carrier')),
      check ((loaded_at is null) = (status in ('assigned', 'cancelled'))),
      check ((delivered_at is not null) = (status = 'delivered'))
    );
    create unique index shipments_one_per_load on shipments (load_id) where status <> 'cancelled';
    create index shipments_holding on shipments (vehicle_id)
      where status in ('assigned', 'loaded', 'in_transit');
    create index on shipments (company_id, id);
    create index on shipments (carrier_id, id);
    create index on shipments (run_id);

    -- Apart from the shipment, so that no query reads a code without asking for it.
    create table handover_codes (
      shipment_id uuid not null references shipments,
      kind text not null check (kind in ('loading', 'delivery')),
      code text not null check (code ~ '^[0-9]{6}$'),
      tries_left integer not null check (tries_left >= 0),
      locked_until timestamptz,
      primary key (shipment_id, kind),
      unique (shipment_id, code)
    );
  `.execute(db);
}

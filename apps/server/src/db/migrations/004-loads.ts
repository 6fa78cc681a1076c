import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- x, y and z in km, as core's inSpace gives them.
    create function in_space(lat float8, lng float8) returns cube immutable parallel safe
    return cube(array[
      6371.0088 * cos(radians(lat)) * cos(radians(lng)),
      6371.0088 * cos(radians(lat)) * sin(radians(lng)),
      6371.0088 * sin(radians(lat))
    ]);

    create table loads (
      id uuid primary key,
      company_id uuid not null references companies,
      owner_id uuid not null references users,
      status text not null check (status in ('open', 'assigned', 'cancelled', 'expired')),
      origin jsonb not null,
      destination jsonb not null,
      origin_lat float8 not null,
      origin_lng float8 not null,
      destination_lat float8 not null,
      destination_lng float8 not null,
      origin_pos cube generated always as (in_space(origin_lat, origin_lng)) stored,
      pickup_from timestamptz not null,
      pickup_to timestamptz not null,
      load_type text not null check (load_type in ('full', 'partial')),
      weight_kg float8 not null check (weight_kg > 0 and weight_kg <= 40000),
      volume_m3 float8 check (volume_m3 > 0),
      description text not null,
      vehicle_type text not null,
      bodies text[] not null default '{}',
      photo_urls text[] not null default '{}',
      target_price_kurus int8 check (target_price_kurus > 0),
      recipient jsonb,
      goods_kind_id text,
      route_km float8 not null,
      duration_min float8 not null,
      route_polyline text not null,
      route_estimated boolean not null,
      search_text text not null,
      created_at timestamptz not null,
      check (pickup_to > pickup_from)
    );
    create index loads_open_near on loads
      using gist (vehicle_type, origin_pos, load_type, pickup_from, pickup_to) where status = 'open';
    create index loads_open_newest on loads (id) where status = 'open';
    create index loads_open_due on loads (pickup_to) where status = 'open';
    create index on loads (company_id, status, id);
    create index on loads (owner_id);
  `.execute(db);
}

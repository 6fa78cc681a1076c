import { sql, type Kysely } from 'kysely';

const spatial = sql`pos, reach, date, date_to, max_kg, max_m3`;

const nearOfEachType = [0, 1, 2, 3, 4, 5].map(
  (code) => sql`
    create index ${sql.id(`availability_search_near_of_type_${code}`)} on availability
      using gist (${spatial}) where status = 'open' and type_code = ${sql.lit(code)};`,
);

// All that a search filters by, so that a walk in order of capacity or age reads only its index.
const covering = sql`
  include (date, date_to, kind, body_code, max_kg, max_m3, radius_km, pos, load_type,
           destination_province_codes, vehicle_id)
  where status = 'open'`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table availability (
      id uuid primary key,
      vehicle_id uuid not null references vehicles,
      owner_id uuid not null references users,
      status text not null check (status in ('open', 'withdrawn', 'expired', 'moved')),
      exact_center jsonb not null,
      lat float8 not null,
      lng float8 not null,
      province_code integer not null,
      district text not null,
      radius_km float8 not null check (radius_km > 0),
      date date not null,
      date_to date not null,
      load_type text not null check (load_type in ('full', 'partial', 'both')),
      free_capacity_kg float8 not null check (free_capacity_kg > 0),
      free_volume_m3 float8 check (free_volume_m3 > 0),
      destination_province_codes integer[] not null,
      posted_at timestamptz not null,
      stated_at timestamptz not null,
      alerts_due_at timestamptz,

      type_code integer not null,
      kind integer not null,
      body_code integer not null,
      max_kg float8 not null,
      max_m3 float8 not null,
      -- Moved by up to a centimetre, by its id. Thousands of posts can share one rounded point,
      -- and a nearest-first scan would have to read all of such a tie to fill one page.
      pos cube generated always as (
        in_space(lat + uuid_hash(id) * 4e-17, lng + uuid_hash_extended(id, 1) * 1e-26)
      ) stored,
      -- A box of degrees around the circle. No circle in Türkiye has fewer km to a degree.
      reach box generated always as (box(
        point(lng - radius_km / 80, lat - radius_km / 111),
        point(lng + radius_km / 80, lat + radius_km / 111)
      )) stored,

      check (date_to >= date),
      constraint availability_one_a_day exclude using gist (
        vehicle_id with =, daterange(date, date_to, '[]') with &&
      ) where (status = 'open')
    );

    -- A tree for all posts and one for each type: a single tree that starts with the type mixes
    -- them on its pages, and reads five times as many. Bodies are too many for a tree each.
    create index availability_search_near on availability using gist (${spatial})
      where status = 'open';
    ${sql.join(nearOfEachType, sql``)}
    create index availability_search_near_of_body on availability
      using gist (kind, ${spatial}, body_code) where status = 'open' and body_code > 0;
    create index availability_search_roomiest on availability (max_kg, id) ${covering};
    create index availability_search_roomiest_of_type
      on availability (type_code, max_kg, id) ${covering};
    create index availability_search_newest on availability (id) ${covering};
    create index availability_search_newest_of_type
      on availability (type_code, id) ${covering};
    create index on availability (vehicle_id, id);
    create index on availability (owner_id);
    create index on availability (alerts_due_at) where alerts_due_at is not null;

    create table saved_searches (
      id uuid primary key,
      user_id uuid not null references users,
      terms jsonb not null,
      date date not null,
      pos cube generated always as (
        in_space((terms #>> '{origin,lat}')::float8, (terms #>> '{origin,lng}')::float8)
      ) stored,
      vehicle_type text generated always as (terms ->> 'vehicleType') stored,
      created_at timestamptz not null
    );
    create index on saved_searches using gist (pos, date);
    create index on saved_searches (user_id);

    create table vehicle_alerts (
      search_id uuid references saved_searches on delete cascade,
      load_id uuid references loads on delete cascade,
      vehicle_id uuid not null references vehicles on delete cascade,
      check (num_nonnulls(search_id, load_id) = 1)
    );
    create unique index on vehicle_alerts (search_id, vehicle_id) where search_id is not null;
    create unique index on vehicle_alerts (load_id, vehicle_id) where load_id is not null;

    create table invites (
      id uuid primary key,
      load_id uuid not null references loads on delete cascade,
      company_id uuid not null references companies,
      availability_id uuid not null references availability on delete cascade,
      vehicle_id uuid not null references vehicles,
      carrier_id uuid not null references users,
      status text not null check (status in ('sent', 'seen', 'offered', 'declined', 'expired')),
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create unique index invites_one_a_vehicle on invites (load_id, vehicle_id)
      where status <> 'expired';
    create index on invites (load_id, id);
    create index on invites (company_id, created_at);
    create index on invites (carrier_id);
    create index on invites (availability_id);
  `.execute(db);
}

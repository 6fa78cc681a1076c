import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every upload rewrites a row. Room in each page, and no index on what an upload changes,
    -- let PostgreSQL do that in place.
    create table tracks (
      shipment_id uuid primary key references shipments,
      carrier_id uuid not null,
      company_id uuid not null,
      plan jsonb not null,
      started_at timestamptz not null,
      ended_at timestamptz,
      version integer not null default 0,
      progress json not null,
      last_seen_at timestamptz not null,
      winding float8 not null,
      review_due boolean not null default false,
      near_told boolean not null default false,
      silence_told_at timestamptz
    ) with (fillfactor = 50);
    create index tracks_under_way on tracks (company_id) where ended_at is null;
    create index tracks_to_review on tracks (shipment_id) where review_due;

    create table positions (
      shipment_id uuid not null references tracks on delete cascade,
      slot integer not null,
      at timestamptz not null,
      lat float8 not null,
      lng float8 not null,
      speed_kmh float8,
      heading float8,
      primary key (shipment_id, slot)
    );

    create table share_links (
      shipment_id uuid primary key references shipments,
      token text not null unique,
      with_code boolean not null,
      created_at timestamptz not null
    );
  `.execute(db);
}

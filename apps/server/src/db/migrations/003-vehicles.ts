import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table vehicles (
      id uuid primary key,
      owner_id uuid not null references users,
      plate text not null,
      type text not null check (type in ('truck', 'lorry', 'van', 'trailer', 'tow', 'other')),
      body text,
      capacity_kg float8 not null check (capacity_kg > 0),
      volume_m3 float8 check (volume_m3 > 0),
      home_base jsonb,
      photo_url text,
      active boolean not null default true,
      created_at timestamptz not null
    );
    create unique index vehicles_plate_unique on vehicles (plate) where active;
    create index on vehicles (owner_id, id);
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      id uuid primary key,
      uploader_id uuid not null references users,
      vehicle_id uuid references vehicles,
      loose_since timestamptz,
      jpeg bytea not null
    );
    -- A JPEG does not compress, so PostgreSQL need not try.
    alter table photos alter column jpeg set storage external;
    create index on photos (uploader_id);
    create index on photos (vehicle_id) where vehicle_id is not null;
    create index on photos (loose_since) where loose_since is not null;

    create table load_photos (
      photo_id uuid not null references photos on delete cascade,
      load_id uuid not null references loads,
      primary key (photo_id, load_id)
    );
    create index on load_photos (load_id);
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table etds_accounts (
      carrier_id uuid primary key references users,
      sealed_credentials text,
      status text not null check (status in ('missing', 'untested', 'ready', 'held')),
      problem text,
      checked_at timestamptz,
      automatic boolean not null default false,
      check ((status = 'missing') = (sealed_credentials is null))
    );

    create table etds_crews (
      vehicle_id uuid primary key references vehicles on delete cascade,
      carrier_id uuid not null references users,
      crew jsonb not null
    );
    create index on etds_crews (carrier_id);

    create table etds_code_lists (
      service text primary key,
      lists jsonb not null,
      fetched_at timestamptz not null
    );

    create table etds_reports (
      id uuid primary key,
      carrier_id uuid not null references users,
      source text not null check (source in ('manual', 'shipment', 'import')),
      fingerprint text,
      payload jsonb not null,
      vehicle_id uuid not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      search_text text not null,
      cancellation jsonb,
      revision integer not null default 0,
      status text not null
        check (status in ('queued', 'sending', 'accepted', 'rejected', 'failed', 'cancelled')),
      due_at timestamptz,
      lease_id uuid,
      attempts integer not null default 0,
      setbacks integer not null default 0,
      ministry jsonb not null,
      reference text,
      test boolean not null,
      error jsonb,
      load_errors jsonb not null default '[]',
      timeline jsonb not null default '[]',
      created_at timestamptz not null,
      updated_at timestamptz not null,
      unique (carrier_id, fingerprint),
      -- A report that is under way is always due at some time, so none can be left behind.
      check (status not in ('queued', 'sending') or due_at is not null),
      check (status <> 'sending' or lease_id is not null)
    );
    create index on etds_reports (carrier_id, id);
    create index on etds_reports (vehicle_id, starts_at);
    create index on etds_reports (due_at, carrier_id) where due_at is not null;
    create index on etds_reports (carrier_id, starts_at) where due_at is not null;
    create index on etds_reports (carrier_id, status) where status not in ('accepted', 'cancelled');

    create table etds_shipments (
      shipment_id uuid primary key references shipments on delete cascade,
      report_id uuid not null references etds_reports on delete cascade
    );
    create index on etds_shipments (report_id);
  `.execute(db);
}

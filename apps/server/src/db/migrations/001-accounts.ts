import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key,
      email text not null constraint accounts_email_unique unique,
      password_hash text not null,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (account_id);
    create index on sessions (expires_at);

    create table password_resets (
      account_id uuid primary key references accounts on delete cascade,
      token_hash bytea not null unique,
      expires_at timestamptz not null
    );

    create table companies (
      id uuid primary key,
      invitation_code text unique,
      invitation_expires_at timestamptz,
      last_member_id uuid,
      created_at timestamptz not null,
      check ((invitation_code is null) = (invitation_expires_at is null))
    );
    create index on companies (last_member_id) where last_member_id is not null;

    -- No key to accounts: the other party's history still points here after an account is erased.
    create table users (
      id uuid primary key,
      role text not null check (role in ('cargo', 'carrier')),
      name text not null,
      phone text not null,
      tax_or_id_no text not null,
      company_name text,
      company_id uuid references companies,
      joined_company_at timestamptz,
      push_token text,
      muted_notifications text[] not null default '{}',
      completed_trips integer not null default 0,
      deletion_requested_at timestamptz,
      purged_at timestamptz,
      created_at timestamptz not null,
      check (deletion_requested_at is not null or (role = 'cargo') = (company_id is not null))
    );
    create index on users (company_id) where company_id is not null;
    create index on users (deletion_requested_at)
      where deletion_requested_at is not null and purged_at is null;
  `.execute(db);
}

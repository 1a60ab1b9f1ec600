import { type Kysely, sql } from 'kysely';

export async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      last_version integer not null default 0,
      stored_length integer not null default 0
    )`.execute(database);

  await sql`
    create table sign_in_codes (
      email text primary key,
      salt bytea not null,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    )`.execute(database);

  await sql`
    create table sessions (
      id integer generated always as identity primary key,
      account_id uuid not null references accounts on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz not null
    )`.execute(database);
  await sql`create index on sessions (account_id)`.execute(database);

  // json is text because jsonb rejects escaped NUL and lone surrogates, which user text can contain.
  await sql`
    create table records (
      account_id uuid not null references accounts on delete cascade,
      key text collate "C" not null,
      version integer not null,
      last_uploads jsonb not null,
      json text not null,
      primary key (account_id, version)
    )`.execute(database);
  // With a two-column index and stale statistics, the planner scans the whole account to find one key.
  await sql`create unique index on records ((account_id::text || key))`.execute(database);

  await sql`
    create table purchases (
      purchase_id text primary key,
      account_id uuid not null references accounts on delete cascade,
      receipt text not null,
      pro boolean not null,
      expires_at timestamptz,
      source text not null,
      next_check_at timestamptz
    )`.execute(database);
  await sql`create index on purchases (account_id)`.execute(database);
  await sql`create index on purchases (next_check_at)`.execute(database);
}

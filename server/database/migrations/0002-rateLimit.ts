import { type Kysely, sql } from 'kysely';

export async function createRateLimitTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_limit_counters (
      expires_at timestamptz not null,
      key text not null,
      request_count integer not null,
      primary key (expires_at, key)
    )`.execute(database);
}

import { sql } from 'kysely';

import type { Database } from '../database/schema';

/** The number of requests for `key` in the fixed window that ends at `expiresAt`. */
interface Counter {
  key: string;
  expiresAt: Date;
  requestCount: number;
}

/** Atomically adds each increment to its stored counter and returns the new totals. */
export function incrementCounters(database: Database, increments: Counter[]): Promise<Counter[]> {
  // Sorting gives every process the same lock order, which prevents deadlocks.
  const rows = sql`
    select * from unnest(
      ${increments.map((increment) => increment.key)}::text[],
      ${increments.map((increment) => increment.expiresAt)}::timestamptz[],
      ${increments.map((increment) => increment.requestCount)}::integer[]
    ) order by 1, 2`;

  return database
    .insertInto('rateLimitCounters')
    .columns(['key', 'expiresAt', 'requestCount'])
    .expression(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['expiresAt', 'key'])
        .doUpdateSet({ requestCount: sql`rate_limit_counters.request_count + excluded.request_count` }),
    )
    .returningAll()
    .execute();
}

export async function deleteExpiredCounters(database: Database, now: number): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('expiresAt', '<=', new Date(now)).execute();
}

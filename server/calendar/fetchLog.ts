import { sql } from 'kysely';

import { MS_PER_MINUTE } from '../../src/domain/dates';
import type { PrayerDay } from '../../src/domain/prayer/types';
import type { Database } from '../database/schema';
import type { Clock } from '../services';
import { getNextFetchTime, QUOTA_WINDOW_MS } from './backoff';

/** An unfinished fetch that is older than this belongs to a process that was killed. */
const FETCH_LEASE_MS = 2 * MS_PER_MINUTE;

/** The record of upstream calls, through which all processes share one quota. */
export class FetchLog {
  constructor(
    private readonly database: Database,
    private readonly source: PrayerDay['source'],
    private readonly clock: Clock,
  ) {}

  /** Records a fetch before it is made and returns its id, or null if the backoff forbids one now. */
  claimFetch(regionId: string): Promise<number | null> {
    return this.database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext(${`calendar:${regionId}`}))`.execute(transaction);
      if ((await this.getBackoffMs(regionId, transaction)) > 0) return null;

      const { id } = await transaction
        .insertInto('calendarFetches')
        .values({ source: this.source, regionId, startedAt: new Date(this.clock.now()) })
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    });
  }

  async finishFetch(id: number): Promise<void> {
    await this.database
      .updateTable('calendarFetches')
      .set({ isFinished: true })
      .where('id', '=', id)
      .execute();
  }

  async hasActiveFetch(regionId: string): Promise<boolean> {
    const fetches = await this.listRecentFetches(regionId, FETCH_LEASE_MS, this.database);
    return fetches.some(({ isFinished }) => !isFinished);
  }

  async getBackoffMs(regionId: string, connection = this.database): Promise<number> {
    const fetches = await this.listRecentFetches(regionId, QUOTA_WINDOW_MS, connection);
    const nextFetchTime = getNextFetchTime(fetches.map(({ startedAt }) => startedAt.getTime()));
    return Math.max(0, nextFetchTime - this.clock.now());
  }

  private listRecentFetches(regionId: string, maxAgeMs: number, connection: Database) {
    return connection
      .selectFrom('calendarFetches')
      .select(['startedAt', 'isFinished'])
      .where('source', '=', this.source)
      .where('regionId', '=', regionId)
      .where('startedAt', '>', new Date(this.clock.now() - maxAgeMs))
      .orderBy('startedAt')
      .execute();
  }
}

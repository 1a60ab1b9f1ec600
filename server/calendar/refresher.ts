import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { IsoDate } from '../../src/domain/dates';
import { prayerDaySchema } from '../../src/domain/prayer/calendarSchema';
import type { PrayerDay } from '../../src/domain/prayer/types';
import type { ServerServices } from '../services';
import type { DayRepository } from './dayRepository';
import type { FetchLog } from './fetchLog';
import { getTodayInTurkey } from './today';

/** A calendar is fetched again when any of this many upcoming days is missing. */
const MIN_UPCOMING_DAY_COUNT = 300;
const POLL_INTERVAL_MS = 100;
const POLL_TIMEOUT_MS = 20_000;

type RefreshResult = 'fetched' | 'skipped' | 'failed';

/** Keeps the stored calendars filled from the calendar source. */
export class CalendarRefresher {
  private readonly activeRefreshes = new Map<string, Promise<RefreshResult>>();

  constructor(
    private readonly repository: DayRepository,
    private readonly fetchLog: FetchLog,
    private readonly services: ServerServices,
    private readonly logger: FastifyBaseLogger,
  ) {}

  async needsRefresh(regionId: string): Promise<boolean> {
    const today = getTodayInTurkey(this.services.clock);
    return (
      (await this.repository.countDays(regionId, today, MIN_UPCOMING_DAY_COUNT)) < MIN_UPCOMING_DAY_COUNT
    );
  }

  /** Fetches the calendar if it needs a refresh and the backoff allows one. Logs errors and never rejects. */
  refreshRegion(regionId: string): Promise<RefreshResult> {
    let refresh = this.activeRefreshes.get(regionId);
    if (!refresh) {
      refresh = this.runRefresh(regionId)
        .catch((error): RefreshResult => {
          this.logger.error({ regionId, err: error }, 'Calendar refresh failed');
          return 'failed';
        })
        .finally(() => this.activeRefreshes.delete(regionId));
      this.activeRefreshes.set(regionId, refresh);
    }
    return refresh;
  }

  /** Stops at the first failure, so an upstream outage does not use the quota of every place. */
  async refreshStoredRegions(signal: AbortSignal): Promise<void> {
    for (const regionId of await this.repository.listRegionIds()) {
      if (signal.aborted || (await this.refreshRegion(regionId)) === 'failed') return;
    }
  }

  async waitForActiveRefreshes(): Promise<void> {
    await Promise.all(this.activeRefreshes.values());
  }

  /** Waits for a fetch that another process is making. */
  async waitForActiveFetch(regionId: string): Promise<void> {
    const timeout = AbortSignal.timeout(POLL_TIMEOUT_MS);
    while (!timeout.aborted && (await this.fetchLog.hasActiveFetch(regionId))) await sleep(POLL_INTERVAL_MS);
  }

  private async runRefresh(regionId: string): Promise<RefreshResult> {
    if (!(await this.needsRefresh(regionId))) return 'skipped';
    const fetchId = await this.fetchLog.claimFetch(regionId);
    if (fetchId === null) return 'skipped';

    try {
      await this.repository.saveDays(await this.fetchValidDays(regionId));
      return 'fetched';
    } finally {
      await this.fetchLog.finishFetch(fetchId);
    }
  }

  private async fetchValidDays(regionId: string): Promise<PrayerDay[]> {
    const { calendarSource, clock } = this.services;
    const rows = await calendarSource.fetchCalendar(regionId, getTodayInTurkey(clock));

    const daysByDate = new Map<IsoDate, PrayerDay>();
    for (const row of rows) {
      const { data: day } = prayerDaySchema.safeParse(row);
      if (day) daysByDate.set(day.date, day);
    }
    if (daysByDate.size === 0) throw new Error(`None of the ${rows.length} fetched rows is valid`);

    const rejectedCount = rows.length - daysByDate.size;
    if (rejectedCount > 0) this.logger.warn({ regionId, rejectedCount }, 'Rejected invalid calendar rows');
    return [...daysByDate.values()];
  }
}

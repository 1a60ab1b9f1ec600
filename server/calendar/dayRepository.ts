import { sql } from 'kysely';

import { addDays, type IsoDate } from '../../src/domain/dates';
import { type PrayerDay, TIME_NAMES } from '../../src/domain/prayer/types';
import type { Database } from '../database/schema';

/** The stored days of one source. Rows of another source in the same database are never read. */
export class DayRepository {
  constructor(
    private readonly database: Database,
    private readonly source: PrayerDay['source'],
  ) {}

  listDays(regionId: string, from: IsoDate, monthCount: number): Promise<PrayerDay[]> {
    return this.selectDaysFrom(regionId, from)
      .where('date', '<', sql<IsoDate>`${from}::date + make_interval(months => ${monthCount})`)
      .select(['regionId', 'date', ...TIME_NAMES, 'source'])
      .orderBy('date')
      .execute();
  }

  /** The number of stored days among the `dayCount` days that begin with `from`. */
  async countDays(regionId: string, from: IsoDate, dayCount: number): Promise<number> {
    const { rowCount } = await this.selectDaysFrom(regionId, from)
      .where('date', '<', addDays(from, dayCount))
      .select(sql<number>`count(*)::integer`.as('rowCount'))
      .executeTakeFirstOrThrow();
    return rowCount;
  }

  async listRegionIds(): Promise<string[]> {
    const rows = await this.selectDays().select('regionId').distinct().execute();
    return rows.map((row) => row.regionId);
  }

  async saveDays(days: PrayerDay[]): Promise<void> {
    const newTimes = Object.fromEntries(TIME_NAMES.map((name) => [name, sql.ref(`excluded.${name}`)]));
    await this.database
      .insertInto('calendarDays')
      .values(days.map((day) => ({ ...day, source: this.source })))
      .onConflict((conflict) => conflict.columns(['source', 'regionId', 'date']).doUpdateSet(newTimes))
      .execute();
  }

  private selectDays() {
    return this.database.selectFrom('calendarDays').where('source', '=', this.source);
  }

  private selectDaysFrom(regionId: string, from: IsoDate) {
    return this.selectDays().where('regionId', '=', regionId).where('date', '>=', from);
  }
}

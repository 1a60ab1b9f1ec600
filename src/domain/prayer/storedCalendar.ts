import { addDays, getMonthStart, type IsoDate, listDates } from '../dates';
import { mapTimes } from './mapTimes';
import { type PrayerDay, TIME_NAMES } from './types';

const MIN_REMAINING_DAY_COUNT = 7;

/** A downloaded calendar. It is parsed at every launch, so each day is one short string. */
export interface StoredCalendar {
  calendarId: string;
  /** Epoch milliseconds. */
  downloadedAt: number;
  /** The six times and then the source, separated by spaces. */
  rows: Record<IsoDate, string>;
}

function encodeDay(day: PrayerDay): string {
  return [...TIME_NAMES.map((name) => day[name]), day.source].join(' ');
}

export function createCalendar(
  calendarId: string,
  days: readonly PrayerDay[],
  downloadedAt: number,
): StoredCalendar {
  const rows = Object.fromEntries(days.map((day) => [day.date, encodeDay(day)]));
  return { calendarId, downloadedAt, rows };
}

export function findStoredDay({ calendarId, rows }: StoredCalendar, date: IsoDate): PrayerDay | null {
  const fields = rows[date]?.split(' ');
  if (!fields) return null;
  return {
    regionId: calendarId,
    date,
    ...mapTimes((name) => fields[TIME_NAMES.indexOf(name)] ?? ''),
    source: fields[TIME_NAMES.length] === 'official' ? 'official' : 'computed',
  };
}

/** Downloaded rows replace stored ones. Rows before the previous month are dropped. */
export function mergeCalendars(
  stored: StoredCalendar | undefined,
  downloaded: StoredCalendar,
  today: IsoDate,
): StoredCalendar {
  const firstKeptDate = getMonthStart(today, -1);
  const entries = Object.entries({ ...stored?.rows, ...downloaded.rows });
  return { ...downloaded, rows: Object.fromEntries(entries.filter(([date]) => date >= firstKeptDate)) };
}

/** True unless `calendar` has today and each of the 7 days after it. */
export function needsRefresh(calendar: StoredCalendar | undefined, today: IsoDate): boolean {
  return listDates(today, 1 + MIN_REMAINING_DAY_COUNT).some((date) => !calendar?.rows[date]);
}

/** The end of the consecutive stored days that start at `today`. Null if `today` is not stored. */
export function getLastCoveredDate({ rows }: StoredCalendar, today: IsoDate): IsoDate | null {
  let lastDate = null;
  for (let date = today; rows[date]; date = addDays(date, 1)) lastDate = date;
  return lastDate;
}

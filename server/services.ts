import type { IsoDate } from '../src/domain/dates';
import type { PrayerDay } from '../src/domain/prayer/types';

export interface Clock {
  now(): number;
}

export interface CalendarSource {
  /** The `source` of every row. A server reads and writes only the rows that have its source's label. */
  label: PrayerDay['source'];
  /** Unvalidated PrayerDay rows for at least the twelve months that begin with the month of `today`. */
  fetchCalendar(regionId: string, today: IsoDate): Promise<unknown[]>;
}

/** The dependencies that an entry point passes to `startServer`. */
export interface ServerServices {
  clock: Clock;
  calendarSource: CalendarSource;
}

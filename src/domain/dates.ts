import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type IsoDate = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** The values of `getWeekday` in display order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** The calendar date of `timestamp` in the device's time zone. */
export function toLocalDate(timestamp: number): IsoDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** HH:mm in the device's time zone. */
export function toLocalTime(timestamp: number): string {
  return lightFormat(timestamp, 'HH:mm');
}

export function toUtcDate(timestamp: number): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

// The functions below work in UTC, so the device's zone and daylight saving cannot affect them.

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function listDates(from: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** The Monday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return getYear(first) === getYear(second);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** The YYYY-MM prefix of `date`. */
export function getYearMonth(date: IsoDate): string {
  return date.slice(0, 7);
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const parsed = new Date(date);
  return toUtcDate(Date.UTC(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthOffset, 1));
}

export function listMonthDates(date: IsoDate): IsoDate[] {
  const monthStart = getMonthStart(date);
  return listDates(monthStart, countDaysBetween(monthStart, getMonthStart(date, 1)));
}

/** Calendar rows, Monday first, of consecutive `days` from `firstDate`. Cells outside `days` are undefined. */
export function splitIntoWeeks<Day>(days: readonly Day[], firstDate: IsoDate): (Day | undefined)[][] {
  const offset = countDaysBetween(getWeekStart(firstDate), firstDate);
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    WEEKDAYS_FROM_MONDAY.map(
      (_weekday, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - offset],
    ),
  );
}

export function isIsoDate(text: string | undefined): text is IsoDate {
  const timestamp = Date.parse(text ?? '');
  return !Number.isNaN(timestamp) && toUtcDate(timestamp) === text;
}

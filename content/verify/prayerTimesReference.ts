import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MS_PER_MINUTE } from '../../src/domain/dates';
import { MINUTES_PER_DAY } from '../../src/domain/prayer/sun';
import type { TimeName } from '../../src/domain/prayer/types';

export type CalendarRow = Record<TimeName | 'place' | 'lat' | 'lon' | 'tz' | 'date' | 'qibla_time', string>;

const CALENDAR_FILES = {
  turkey: [
    'turkey-provinces-2026.csv',
    'turkey-6-cities-other-years.csv',
    'turkey-all-places-monthly-sample.csv',
  ],
  abroad: ['abroad.csv'],
};
export type CalendarGroup = keyof typeof CALENDAR_FILES;

/** Reads an unquoted CSV file under `times/` as one record per row, keyed by the header. */
export function readTimesCsv<Column extends string>(
  referenceDirectory: string,
  path: string,
): Record<Column, string>[] {
  const text = readFileSync(join(referenceDirectory, 'times', path), 'utf8');
  const [columns = [], ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])));
}

export function readCalendarRows(referenceDirectory: string, group: CalendarGroup): CalendarRow[] {
  return CALENDAR_FILES[group].flatMap((file) =>
    readTimesCsv<keyof CalendarRow>(referenceDirectory, `calendars/${file}`),
  );
}

/** The absolute difference between two HH:mm times, across midnight where that is shorter. */
export function getErrorMinutes(actual: string, expected: string): number {
  const minutes =
    Math.abs(Date.parse(`1970-01-01T${actual}Z`) - Date.parse(`1970-01-01T${expected}Z`)) / MS_PER_MINUTE;
  return Math.min(minutes, MINUTES_PER_DAY - minutes);
}

export function getPercentWithin(errors: number[], tolerance: number): number {
  if (errors.length === 0) throw new RangeError('errors is empty: the reference has no rows to compare');
  return (100 * errors.filter((error) => error <= tolerance).length) / errors.length;
}

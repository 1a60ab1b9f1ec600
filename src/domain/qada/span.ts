import { countDaysBetween, type IsoDate, isIsoDate } from '../dates';
import { type IntegerError, parseInteger } from '../text/parseInteger';

export const MIN_SPAN_YEAR = 1920;
/** Days a month on which prayer is not owed. Fifteen is the longest menstruation in any school. */
export const EXEMPT_DAYS_RANGE = { min: 0, max: 15 };

const MEAN_MONTH_DAYS = 365.25 / 12;

export const DATE_PARTS = ['day', 'month', 'year'] as const;
export type DatePart = (typeof DATE_PARTS)[number];
/** A date as typed into three fields. */
export type DateInput = Record<DatePart, string>;

export type DateError = 'incomplete' | 'notNumber' | 'nonexistent' | 'tooEarly' | 'future' | 'beforeStart';
type DateResult = { ok: true; date: IsoDate } | { ok: false; error: DateError };

type SpanResult =
  { ok: true; dayCount: number } | { ok: false; startError: DateError | null; endError: DateError | null };

const DATE_ERRORS: Record<IntegerError, DateError> = {
  empty: 'incomplete',
  notNumber: 'notNumber',
  notInteger: 'notNumber',
  belowMinimum: 'nonexistent',
  aboveMaximum: 'nonexistent',
};

function parsePastDate(input: DateInput, today: IsoDate): DateResult {
  const day = parseInteger(input.day, { min: 1, max: 31 });
  const month = parseInteger(input.month, { min: 1, max: 12 });
  const year = parseInteger(input.year, { min: 0, max: 9999 });
  if (!day.ok) return { ok: false, error: DATE_ERRORS[day.error] };
  if (!month.ok) return { ok: false, error: DATE_ERRORS[month.error] };
  if (!year.ok) return { ok: false, error: DATE_ERRORS[year.error] };
  if (year.value < MIN_SPAN_YEAR) return { ok: false, error: 'tooEarly' };

  const date = [year, month, day].map(({ value }) => String(value).padStart(2, '0')).join('-');
  if (!isIsoDate(date)) return { ok: false, error: 'nonexistent' };
  return date > today ? { ok: false, error: 'future' } : { ok: true, date };
}

/** `dayCount` includes both the start and the end. */
export function parseSpan(startInput: DateInput, endInput: DateInput, today: IsoDate): SpanResult {
  const start = parsePastDate(startInput, today);
  const end = parsePastDate(endInput, today);
  if (!start.ok || !end.ok) {
    return { ok: false, startError: start.ok ? null : start.error, endError: end.ok ? null : end.error };
  }
  if (end.date < start.date) return { ok: false, startError: null, endError: 'beforeStart' };
  return { ok: true, dayCount: countDaysBetween(start.date, end.date) + 1 };
}

/** Exempt days are rounded down, so that the estimate errs towards owing more. */
export function countOwedDays(dayCount: number, exemptDaysPerMonth: number): number {
  return dayCount - Math.floor((dayCount / MEAN_MONTH_DAYS) * exemptDaysPerMonth);
}

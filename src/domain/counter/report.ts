import { addDays, DAYS_PER_WEEK, getMonthStart, getWeekStart, type IsoDate, listDates } from '../dates';
import type { DhikrId, DhikrRef } from './dhikrId';
import type { Tally } from './tally';

/** Both ends are inclusive. */
interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface DhikrTotal extends DhikrRef {
  count: number;
}

export interface Report {
  todayCount: number;
  weekCount: number;
  totalCount: number;
  /** Monday to Sunday. */
  weekDays: { date: IsoDate; count: number }[];
}

export const REPORT_PERIODS = ['today', 'week', 'month', 'all'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

/** Undefined for `all`. */
export function getPeriodRange(period: ReportPeriod, today: IsoDate): DateRange | undefined {
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'week':
      return { from: getWeekStart(today), to: addDays(getWeekStart(today), DAYS_PER_WEEK - 1) };
    case 'month':
      return { from: getMonthStart(today), to: addDays(getMonthStart(today, 1), -1) };
    case 'all':
      return undefined;
  }
}

function isReported({ deleted, count, date }: Tally, range?: DateRange): boolean {
  return !deleted && count > 0 && (!range || (date >= range.from && date <= range.to));
}

/** The count of each day that has one, in no particular order. */
export function sumByDate(tallies: readonly Tally[], range?: DateRange): Map<IsoDate, number> {
  const countsByDate = new Map<IsoDate, number>();
  for (const tally of tallies) {
    if (isReported(tally, range))
      countsByDate.set(tally.date, (countsByDate.get(tally.date) ?? 0) + tally.count);
  }
  return countsByDate;
}

/** The count of each dhikr that has one, the largest first. */
export function sumByDhikr(tallies: readonly Tally[], range?: DateRange): DhikrTotal[] {
  const totals = new Map<DhikrId, DhikrTotal>();
  for (const tally of tallies) {
    if (!isReported(tally, range)) continue;
    const { dhikrId, label, count } = tally;
    const total = totals.get(dhikrId);
    if (total) total.count += count;
    else totals.set(dhikrId, { dhikrId, label, count });
  }
  return [...totals.values()].sort((a, b) => b.count - a.count || (a.dhikrId < b.dhikrId ? -1 : 1));
}

export function sumCounts(items: readonly { count: number }[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}

export function createReport(tallies: readonly Tally[], today: IsoDate): Report {
  const countsByDate = sumByDate(tallies, getPeriodRange('week', today));
  const weekDays = listDates(getWeekStart(today), DAYS_PER_WEEK).map((date) => ({
    date,
    count: countsByDate.get(date) ?? 0,
  }));
  return {
    todayCount: countsByDate.get(today) ?? 0,
    weekCount: sumCounts(weekDays),
    totalCount: sumCounts(tallies.filter((tally) => isReported(tally))),
    weekDays,
  };
}

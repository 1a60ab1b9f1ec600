import { type DhikrTotal, sumByDate, sumByDhikr, sumCounts } from '../counter/report';
import { getRunId, type Tally } from '../counter/tally';
import {
  DAYS_PER_WEEK,
  getMonthStart,
  getYear,
  type IsoDate,
  listMonthDates,
  splitIntoWeeks,
} from '../dates';
import type { MemoRecord } from '../memorisation/record';

const MONTHS_PER_YEAR = 12;
const WEEKS_PER_YEAR = 52;

export interface DayCount {
  date: IsoDate;
  count: number;
}

export interface MonthCount {
  firstDate: IsoDate;
  count: number;
  days: DayCount[];
}

export interface YearStatistics {
  year: number;
  totalCount: number;
  /** Completed runs. */
  sessionCount: number;
  activeDayCount: number;
  /** The mean over the days that have a count. */
  activeDayAverage: number;
  longestStreak: number;
  months: MonthCount[];
  /** The largest first. */
  dhikrTotals: DhikrTotal[];
}

function getLongestStreak(days: readonly DayCount[]): number {
  let longestStreak = 0;
  let streak = 0;
  for (const { count } of days) {
    streak = count > 0 ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

export function createYearStatistics(tallies: readonly Tally[], year: number): YearStatistics {
  const datePrefix = `${year}-`;
  const yearTallies = tallies.filter(({ date, deleted }) => !deleted && date.startsWith(datePrefix));
  const countsByDate = sumByDate(yearTallies);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const firstDate = getMonthStart(`${year}-01-01`, monthIndex);
    const days = listMonthDates(firstDate).map((date) => ({ date, count: countsByDate.get(date) ?? 0 }));
    return { firstDate, days, count: sumCounts(days) };
  });
  const totalCount = sumCounts(months);
  return {
    year,
    totalCount,
    // Two devices can each mark the same run as completed.
    sessionCount: new Set(yearTallies.filter(({ completedAt }) => completedAt !== null).map(getRunId)).size,
    activeDayCount: countsByDate.size,
    activeDayAverage: Math.round(totalCount / Math.max(1, countsByDate.size)),
    longestStreak: getLongestStreak(months.flatMap(({ days }) => days)),
    months,
    dhikrTotals: sumByDhikr(yearTallies),
  };
}

/** The counts of the year's 52 weeks from 1 January. The last week also takes the remaining one or two days. */
export function listWeekCounts({ months }: YearStatistics): number[] {
  const days = months.flatMap((month) => month.days);
  return Array.from({ length: WEEKS_PER_YEAR }, (_, weekIndex) => {
    const startIndex = weekIndex * DAYS_PER_WEEK;
    const endIndex = weekIndex === WEEKS_PER_YEAR - 1 ? days.length : startIndex + DAYS_PER_WEEK;
    return sumCounts(days.slice(startIndex, endIndex));
  });
}

/** The years with a count or a review, and the current year, in ascending order. */
export function listStatisticsYears(
  tallies: readonly Tally[],
  records: readonly MemoRecord[],
  today: IsoDate,
): number[] {
  const countedYears = [...sumByDate(tallies).keys()].map(getYear);
  const reviewedYears = records.flatMap(({ reviewCounts }) => Object.keys(reviewCounts).map(Number));
  return [...new Set([getYear(today), ...countedYears, ...reviewedYears])].sort(
    (first, second) => first - second,
  );
}

/** The rows of a month's calendar, Monday first. Cells outside the month are undefined. */
export function listMonthWeeks({ firstDate, days }: MonthCount): (DayCount | undefined)[][] {
  return splitIntoWeeks(days, firstDate);
}

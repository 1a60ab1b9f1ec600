import { getWeekStart, type IsoDate, listDates } from '../dates';
import { type HijriMonth, listHijriMonthDates } from './calendar';

/** The weeks of `month`, each from Monday. A day outside the month is null. */
export function listMonthWeeks(month: HijriMonth): (IsoDate | null)[][] {
  const dates = listHijriMonthDates(month);
  const weekStarts = [...new Set(dates.map(getWeekStart))];
  return weekStarts.map((weekStart) =>
    listDates(weekStart, 7).map((date) => (dates.includes(date) ? date : null)),
  );
}

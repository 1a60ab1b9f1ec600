import { type IsoDate, splitIntoWeeks } from '../dates';
import { type HijriMonth, listHijriMonthDates, toCivilDate } from './calendar';

/** The weeks of `month`, each from Monday. A day outside the month is undefined. */
export function listHijriMonthWeeks(month: HijriMonth): (IsoDate | undefined)[][] {
  return splitIntoWeeks(listHijriMonthDates(month), toCivilDate({ ...month, day: 1 }));
}

import { addDays, type IsoDate, listDates, MS_PER_DAY, toUtcDate } from '../dates';
import { findMonthIndex, getStartEpochDay, isStartInTable } from './monthStarts';

export const RAMADAN = 9;

export interface HijriMonth {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
}

export interface HijriDate extends HijriMonth {
  day: number;
}

export function toMonthIndex({ year, month }: HijriMonth): number {
  return 12 * year + month - 1;
}

function toHijriMonth(monthIndex: number): HijriMonth {
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

/** The Hijri date during the daylight hours of `date`. */
export function toHijri(date: IsoDate): HijriDate {
  const epochDay = Date.parse(date) / MS_PER_DAY;
  const monthIndex = findMonthIndex(epochDay);
  return { ...toHijriMonth(monthIndex), day: epochDay - getStartEpochDay(monthIndex) + 1 };
}

export function toCivilDate(hijri: HijriDate): IsoDate {
  return toUtcDate((getStartEpochDay(toMonthIndex(hijri)) + hijri.day - 1) * MS_PER_DAY);
}

export function addHijriMonths(month: HijriMonth, monthCount: number): HijriMonth {
  return toHijriMonth(toMonthIndex(month) + monthCount);
}

/** True outside Diyanet's table, where a month's start is computed from the new moon. */
export function isMonthEstimated(month: HijriMonth): boolean {
  return !isStartInTable(toMonthIndex(month));
}

/** The 29 or 30 civil dates of `month`. */
export function listHijriMonthDates(month: HijriMonth): IsoDate[] {
  const monthIndex = toMonthIndex(month);
  const dayCount = getStartEpochDay(monthIndex + 1) - getStartEpochDay(monthIndex);
  return listDates(toCivilDate({ ...month, day: 1 }), dayCount);
}

/** The Ramadan that contains `date`, or else the next one. */
export function getCurrentOrNextRamadan(date: IsoDate): HijriMonth {
  const { year, month } = toHijri(date);
  return { year: month > RAMADAN ? year + 1 : year, month: RAMADAN };
}

/** A Hijri day starts at maghrib, so the night after `date` belongs to the next day's Hijri date. */
export function isRamadanNight(date: IsoDate): boolean {
  return toHijri(addDays(date, 1)).month === RAMADAN;
}

import { addDays } from '../dates';
import { getPrayerPeriod } from '../prayer/timeline';
import { toZonedDate } from '../prayer/timeZone';
import type { PrayerDay } from '../prayer/types';
import { toHijri, type HijriDate } from './calendar';
import { listReligiousDaysBetween, type ReligiousDay } from './religiousDays';

export interface Occasion extends ReligiousDay {
  /** False for a holy night that begins this evening. */
  hasStarted: boolean;
}

/** A night, from maghrib to imsak, keeps the date of its evening. Without a row, `now` counts as daytime. */
function getDayPhase(days: readonly PrayerDay[], tz: string, now: number) {
  const period = getPrayerPeriod(days, tz, now);
  return {
    date: period?.date ?? toZonedDate(now, tz),
    isNight: period?.prayer === 'maghrib' || period?.prayer === 'isha',
  };
}

/** The date advances at maghrib, or at midnight if `days` has no row for today. */
export function getCurrentHijriDate(days: readonly PrayerDay[], tz: string, now: number): HijriDate {
  const { date, isNight } = getDayPhase(days, tz, now);
  return toHijri(isNight ? addDays(date, 1) : date);
}

/** A holy night is current from the imsak before it to the imsak after it; any other day, on its civil date. */
export function getCurrentOccasion(days: readonly PrayerDay[], tz: string, now: number): Occasion | null {
  const { date, isNight } = getDayPhase(days, tz, now);
  const holyNight = listReligiousDaysBetween(date, date).find(({ kind }) => kind === 'night');
  if (holyNight) return { ...holyNight, hasStarted: isNight };
  const today = toZonedDate(now, tz);
  const holyDay = listReligiousDaysBetween(today, today).find(({ kind }) => kind !== 'night');
  return holyDay ? { ...holyDay, hasStarted: true } : null;
}

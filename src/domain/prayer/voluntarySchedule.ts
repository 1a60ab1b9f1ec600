import { addDays, type IsoDate } from '../dates';
import { isRamadanNight } from '../hijri/calendar';
import { toZonedDate } from './timeZone';
import type { PrayerDay } from './types';
import type { VoluntaryPrayer } from './voluntaryPrayer';
import { getVoluntaryWindow, type TimeWindow } from './windows';

export function isWithinWindow({ start, end }: TimeWindow, now: number): boolean {
  return start <= now && now < end;
}

/** Last night's window until it ends, and today's after that. Null if the prayer has no window today. */
export function getTodayWindow(
  { window: key, isRamadanOnly }: Pick<VoluntaryPrayer, 'window' | 'isRamadanOnly'>,
  days: readonly PrayerDay[],
  tz: string,
  now: number,
): TimeWindow | null {
  function getWindow(date: IsoDate): TimeWindow | null {
    if (key === 'anyPermitted' || (isRamadanOnly && !isRamadanNight(date))) return null;
    return getVoluntaryWindow(days, tz, date, key);
  }
  const today = toZonedDate(now, tz);
  const previousWindow = getWindow(addDays(today, -1));
  return previousWindow && now < previousWindow.end ? previousWindow : getWindow(today);
}

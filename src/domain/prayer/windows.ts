import { addDays, MS_PER_MINUTE, type IsoDate } from '../dates';
import { findDayTimestamps, getDayTimestamps } from './timeline';
import type { PrayerDay } from './types';

/** Unix timestamps in milliseconds; `end` is exclusive. */
export interface TimeWindow {
  start: number;
  end: number;
}

export type KerahatKey = 'sunrise' | 'noon' | 'sunset';
export type VoluntaryWindowKey = 'lastThirdOfNight' | 'ishraq' | 'duha' | 'maghribToIsha' | 'ishaToImsak';

// Diyanet's customary durations for temperate latitudes.
const HORIZON_KERAHAT_MS = 45 * MS_PER_MINUTE;
const NOON_KERAHAT_MS = 10 * MS_PER_MINUTE;

/** The three windows in which prayer is disliked: after sunrise, before dhuhr and before maghrib. */
export function getKerahatWindows(day: PrayerDay, tz: string): Record<KerahatKey, TimeWindow> {
  const { sunrise, dhuhr, maghrib } = getDayTimestamps(day, tz);
  // The bounds prevent overlap on very short days.
  const noonStart = Math.max(sunrise, dhuhr - NOON_KERAHAT_MS);
  return {
    sunrise: { start: sunrise, end: Math.min(noonStart, sunrise + HORIZON_KERAHAT_MS) },
    noon: { start: noonStart, end: dhuhr },
    sunset: { start: Math.max(dhuhr, maghrib - HORIZON_KERAHAT_MS), end: maghrib },
  };
}

function createWindow(start: number, end: number): TimeWindow | null {
  return start < end ? { start, end } : null;
}

function interpolateToMinute(start: number, end: number, fraction: number): number {
  return start + Math.round(((end - start) * fraction) / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/**
 * Night windows are those of the night that starts on the evening of `date`: pass the date of the current
 * PrayerPeriod to get the night in progress. Null if a required row is missing or the window is empty.
 */
export function getVoluntaryWindow(
  days: readonly PrayerDay[],
  tz: string,
  date: IsoDate,
  key: VoluntaryWindowKey,
): TimeWindow | null {
  const day = days.find((candidate) => candidate.date === date);
  if (!day) return null;
  const { sunrise, maghrib, isha } = getDayTimestamps(day, tz);
  const kerahat = getKerahatWindows(day, tz);
  const nextDay = findDayTimestamps(days, tz, addDays(date, 1));
  switch (key) {
    case 'ishraq': {
      // Ishraq is the early part of duha: it ends with the first quarter of daylight.
      const quarterDay = interpolateToMinute(sunrise, maghrib, 1 / 4);
      return createWindow(kerahat.sunrise.end, quarterDay);
    }
    case 'duha':
      return createWindow(kerahat.sunrise.end, kerahat.noon.start);
    case 'maghribToIsha':
      return createWindow(maghrib, isha);
    case 'ishaToImsak':
      return nextDay && createWindow(isha, nextDay.imsak);
    case 'lastThirdOfNight':
      return (
        nextDay &&
        createWindow(Math.max(isha, interpolateToMinute(maghrib, nextDay.imsak, 2 / 3)), nextDay.imsak)
      );
  }
}

import { RAMADAN, toHijri } from '../hijri/calendar';
import { buildTimeline, getTimelinePosition, type PrayerTime } from './timeline';
import { toZonedDate } from './timeZone';
import type { PrayerDay, TimeName } from './types';
import { getKerahatWindows } from './windows';

/** The end of suhoor (imsak) or iftar (maghrib), whichever comes next. */
export interface FastingTime {
  kind: 'suhoor' | 'iftar';
  timestamp: number;
  /** The day of the fast. */
  day: PrayerDay;
}

export interface DayOverview {
  /** Today's row, or yesterday's while its isha is still ahead. */
  day: PrayerDay;
  currentName: TimeName;
  /** Null after the last time of the last available day. */
  next: PrayerTime | null;
  /** Null outside Ramadan. */
  fastingTime: FastingTime | null;
  isKerahat: boolean;
}

function findFastingTime(days: readonly PrayerDay[], tz: string, now: number): FastingTime | null {
  const time = buildTimeline(days, tz).find(
    ({ name, timestamp }) => timestamp > now && (name === 'imsak' || name === 'maghrib'),
  );
  const day = days.find(({ date }) => date === time?.date);
  if (!time || !day || toHijri(day.date).month !== RAMADAN) return null;
  return { kind: time.name === 'imsak' ? 'suhoor' : 'iftar', timestamp: time.timestamp, day };
}

/** Null if `days` has no row for `now`. */
export function getDayOverview(days: readonly PrayerDay[], tz: string, now: number): DayOverview | null {
  const today = toZonedDate(now, tz);
  const { current, next } = getTimelinePosition(days, tz, now);
  const shownDate = next && next.date < today ? next.date : today;
  const day = days.find(({ date }) => date === shownDate);
  if (!day) return null;
  return {
    day,
    // Only the hours before imsak need yesterday's row, and they belong to isha.
    currentName: current?.name ?? 'isha',
    next,
    fastingTime: findFastingTime(days, tz, now),
    isKerahat: Object.values(getKerahatWindows(day, tz)).some(({ start, end }) => start <= now && now < end),
  };
}

/** Rounds up to a whole second, so that zero means the time has come. */
export function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

import { addDays, countDaysBetween, listDates, type IsoDate } from '../dates';
import { mapTimes } from './mapTimes';
import { toTimestamp, toZonedDate } from './timeZone';
import { TIME_NAMES, type DayTimestamps, type PrayerDay, type PrayerName, type TimeName } from './types';

export interface PrayerTime {
  /** The date of the PrayerDay row. An isha after midnight keeps the previous civil date. */
  date: IsoDate;
  name: TimeName;
  /** HH:mm in the region's time zone. */
  time: string;
  timestamp: number;
}

/** `current` or `next` is null if the row that would determine it is missing. */
interface TimelinePosition {
  current: PrayerTime | null;
  next: PrayerTime | null;
}

export interface PrayerPeriod {
  date: IsoDate;
  prayer: PrayerName;
}

const END_TIME_NAMES = { imsak: 'sunrise', dhuhr: 'asr', asr: 'maghrib', maghrib: 'isha' } as const;

/** Dhuhr is always on the row's date; a time that sorts on the wrong side of it has crossed midnight. */
function getCivilDate(day: PrayerDay, name: TimeName): IsoDate {
  const isMorning = name === 'imsak' || name === 'sunrise';
  if (isMorning && day[name] > day.dhuhr) return addDays(day.date, -1);
  if (!isMorning && day[name] < day.dhuhr) return addDays(day.date, 1);
  return day.date;
}

export function getDayTimestamps(day: PrayerDay, tz: string): DayTimestamps {
  return mapTimes((name) => toTimestamp(getCivilDate(day, name), day[name], tz));
}

/** Null if `days` has no row for `date`. */
export function findDayTimestamps(
  days: readonly PrayerDay[],
  tz: string,
  date: IsoDate,
): DayTimestamps | null {
  const day = days.find((candidate) => candidate.date === date);
  return day ? getDayTimestamps(day, tz) : null;
}

/** Every time of `days`, in chronological order. */
export function buildTimeline(days: readonly PrayerDay[], tz: string): PrayerTime[] {
  const times = days.flatMap((day) => {
    const timestamps = getDayTimestamps(day, tz);
    return TIME_NAMES.map((name) => ({ date: day.date, name, time: day[name], timestamp: timestamps[name] }));
  });
  // Asr equals dhuhr in polar night, so ties are ordered by name.
  return times.sort(
    (a, b) => a.timestamp - b.timestamp || TIME_NAMES.indexOf(a.name) - TIME_NAMES.indexOf(b.name),
  );
}

export function getTimelinePosition(days: readonly PrayerDay[], tz: string, now: number): TimelinePosition {
  const today = toZonedDate(now, tz);
  const nearbyDates = listDates(addDays(today, -1), 3);
  const nearbyDays = days.filter((day) => nearbyDates.includes(day.date));
  const timeline = buildTimeline(nearbyDays, tz);
  const current = timeline.filter((time) => time.timestamp <= now).pop();
  const next = timeline.find((time) => time.timestamp > now);
  if (current && next && countDaysBetween(current.date, next.date) <= 1) return { current, next };
  // A row is missing on one side of `now`, so only today's times are reliable.
  return { current: current?.date === today ? current : null, next: next?.date === today ? next : null };
}

/** Periods cover the whole day: the morning's lasts until dhuhr, and isha's until the next imsak. */
export function getPrayerPeriod(days: readonly PrayerDay[], tz: string, now: number): PrayerPeriod | null {
  const { current, next } = getTimelinePosition(days, tz, now);
  if (current) return { date: current.date, prayer: current.name === 'sunrise' ? 'imsak' : current.name };
  if (next?.name === 'imsak') return { date: addDays(next.date, -1), prayer: 'isha' };
  return null;
}

/** The morning prayer ends at sunrise, and isha at the next imsak. Null if the required row is missing. */
export function getPrayerEnd(
  days: readonly PrayerDay[],
  tz: string,
  { date, prayer }: PrayerPeriod,
): number | null {
  if (prayer === 'isha') return findDayTimestamps(days, tz, addDays(date, 1))?.imsak ?? null;
  return findDayTimestamps(days, tz, date)?.[END_TIME_NAMES[prayer]] ?? null;
}

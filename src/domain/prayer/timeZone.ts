import { tzOffset } from '@date-fns/tz';

import { addDays, MS_PER_DAY, MS_PER_MINUTE, toUtcDate, type IsoDate } from '../dates';
import { toPortableTimeZone } from './portableTimeZone';
import { MINUTES_PER_DAY, MINUTES_PER_DEGREE } from './sun';
import type { Region } from './types';

const MAX_CACHED_OFFSETS = 2000;
const midnightOffsetCache = new Map<string, number>();

/** NaN if the runtime rejects both `tz` and its portable name. */
function queryOffset(timestamp: number, tz: string): number {
  const offset = tzOffset(tz, new Date(timestamp));
  return Number.isNaN(offset) ? tzOffset(toPortableTimeZone(tz), new Date(timestamp)) : offset;
}

/** Hermes rejects some IANA names. Check a zone before storing it: the other functions here throw. */
export function isTimeZoneSupported(tz: string): boolean {
  return !Number.isNaN(queryOffset(0, tz));
}

function requireOffset(timestamp: number, tz: string): number {
  const offset = queryOffset(timestamp, tz);
  if (Number.isNaN(offset)) throw new RangeError(`Unsupported time zone: tz="${tz}", timestamp=${timestamp}`);
  return offset;
}

// Each Intl call crosses into native code on Hermes, so offsets are cached per UTC midnight.
function getMidnightOffset(epochDay: number, tz: string): number {
  const key = `${tz} ${epochDay}`;
  let offset = midnightOffsetCache.get(key);
  if (offset === undefined) {
    if (midnightOffsetCache.size >= MAX_CACHED_OFFSETS) midnightOffsetCache.clear();
    offset = requireOffset(epochDay * MS_PER_DAY, tz);
    midnightOffsetCache.set(key, offset);
  }
  return offset;
}

function getOffsetMinutes(timestamp: number, tz: string): number {
  const epochDay = Math.floor(timestamp / MS_PER_DAY);
  const offset = getMidnightOffset(epochDay, tz);
  return offset === getMidnightOffset(epochDay + 1, tz) ? offset : requireOffset(timestamp, tz);
}

/** The wall clock reading in `tz`, encoded as a UTC timestamp. */
function toWallClock(timestamp: number, tz: string): number {
  return timestamp + getOffsetMinutes(timestamp, tz) * MS_PER_MINUTE;
}

export function toZonedDate(timestamp: number, tz: string): IsoDate {
  return toUtcDate(toWallClock(timestamp, tz));
}

/** HH:mm in `tz`. */
export function toZonedTime(timestamp: number, tz: string): string {
  return new Date(toWallClock(timestamp, tz)).toISOString().slice(11, 16);
}

/** `time` is HH:mm. A repeated time resolves to its first occurrence, and a skipped time moves forward. */
export function toTimestamp(date: IsoDate, time: string, tz: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const withPreviousOffset = wallClock - getOffsetMinutes(wallClock - MS_PER_DAY, tz) * MS_PER_MINUTE;
  const withNextOffset = wallClock - getOffsetMinutes(wallClock + MS_PER_DAY, tz) * MS_PER_MINUTE;
  const candidates = [withPreviousOffset, withNextOffset];
  return candidates.find((candidate) => toWallClock(candidate, tz) === wallClock) ?? withPreviousOffset;
}

/** The date by longitude. It differs from the civil `date` in zones across the date line, such as Samoa's. */
export function toSolarDate({ lon, tz }: Pick<Region, 'lon' | 'tz'>, date: IsoDate): IsoDate {
  const minutesAheadOfSun = getOffsetMinutes(Date.parse(date), tz) - lon * MINUTES_PER_DEGREE;
  return addDays(date, -Math.round(minutesAheadOfSun / MINUTES_PER_DAY));
}

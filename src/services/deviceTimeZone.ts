import { formatISO } from 'date-fns/formatISO';
import { isTimeZoneSupported } from '../domain/prayer/timeZone';
import type { Clock } from './types';

/** The device's zone, or its current offset such as +05:30 if Hermes rejects the zone's name. */
export function getSupportedTimeZone(clock: Clock): string {
  const timeZone = clock.getTimeZone();
  if (isTimeZoneSupported(timeZone)) return timeZone;
  return /[+-]\d\d:\d\d$/.exec(formatISO(clock.now()))?.[0] ?? 'UTC';
}

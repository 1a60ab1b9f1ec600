import type { NamedRegion } from './types';

/** Null if the region's times are computed: outside Turkey, or with a method or asr that Diyanet does not print. */
export function getOfficialCalendarId({ calendarId, method, asr }: NamedRegion): string | null {
  return calendarId !== undefined && method === 'diyanet' && asr !== 'hanafi' ? calendarId : null;
}

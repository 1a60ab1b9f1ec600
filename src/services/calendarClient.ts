import { isAxiosError } from 'axios';
import { getMonthStart, type IsoDate } from '../domain/dates';
import { calendarResponseSchema, MAX_CALENDAR_MONTHS } from '../domain/prayer/calendarSchema';
import type { PrayerDay } from '../domain/prayer/types';
import { createHttpClient } from './http';

/** `serverError` covers both an error status and an invalid body. */
export type CalendarFailure = 'unreachable' | 'serverError';
type CalendarResponse = { ok: true; days: PrayerDay[] } | { ok: false; failure: CalendarFailure };

export async function fetchCalendar(
  apiUrl: string,
  calendarId: string,
  today: IsoDate,
): Promise<CalendarResponse> {
  try {
    const params = { from: getMonthStart(today), months: MAX_CALENDAR_MONTHS };
    const { data } = await createHttpClient(apiUrl).get<unknown>(`/calendar/${calendarId}`, { params });
    const days = calendarResponseSchema.parse(data);
    const isRequestedCalendar = days.every(({ regionId }) => regionId === calendarId);
    return isRequestedCalendar ? { ok: true, days } : { ok: false, failure: 'serverError' };
  } catch (error) {
    return { ok: false, failure: isAxiosError(error) && !error.response ? 'unreachable' : 'serverError' };
  }
}

import { z } from 'zod';

import { type PrayerDay, TIME_NAMES } from './types';

export const MAX_CALENDAR_MONTHS = 12;

const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute, error: 'must be a time as HH:mm' });
const dateSchema = z.iso.date({ error: 'must be a date as YYYY-MM-DD' });

// Calendars cover Turkey only, where isha never falls after midnight.
function hasAscendingTimes(day: PrayerDay): boolean {
  const times = TIME_NAMES.map((name) => day[name]);
  return times.every((time, index) => time > (times[index - 1] ?? '00:00'));
}

export const prayerDaySchema = z
  .object({
    regionId: z.string().min(1),
    date: dateSchema,
    imsak: timeSchema,
    sunrise: timeSchema,
    dhuhr: timeSchema,
    asr: timeSchema,
    maghrib: timeSchema,
    isha: timeSchema,
    source: z.enum(['official', 'computed']),
  })
  .refine(hasAscendingTimes, 'times must be after 00:00 and in ascending order');

/** The response body of GET /calendar/{regionId}. */
export const calendarResponseSchema = z.array(prayerDaySchema).min(1);

/** The query string of GET /calendar/{regionId}. */
export const calendarQuerySchema = z.object({
  from: dateSchema.refine((date) => !date.startsWith('0000'), 'must not be in year 0').optional(),
  months: z.coerce
    .number({ error: `must be an integer from 1 to ${MAX_CALENDAR_MONTHS}` })
    .int()
    .min(1)
    .max(MAX_CALENDAR_MONTHS)
    .default(2),
});

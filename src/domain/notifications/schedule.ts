import { addDays, DAYS_PER_WEEK, getWeekday, WEEKDAYS_FROM_MONDAY } from '../dates';
import { toTimestamp, toZonedDate } from '../prayer/timeZone';
import type { WeeklySchedule } from './records';
import type { NotificationTrigger } from './types';

/** Each is in display order, from Monday. */
export const DAY_PRESETS = {
  everyDay: WEEKDAYS_FROM_MONDAY,
  weekdays: [1, 2, 3, 4, 5],
  weekend: [6, 0],
};
type DayPreset = keyof typeof DAY_PRESETS;
export const DAY_PRESET_NAMES: readonly DayPreset[] = ['everyDay', 'weekdays', 'weekend'];

export function sortDays(days: readonly number[]): number[] {
  return DAY_PRESETS.everyDay.filter((day) => days.includes(day));
}

export function findDayPreset(days: readonly number[]): DayPreset | undefined {
  return DAY_PRESET_NAMES.find((name) => DAY_PRESETS[name].join() === sortDays(days).join());
}

/** The first timestamp after `now`. Infinity if `days` is empty. */
export function getNextOccurrence({ days, time }: WeeklySchedule, timeZone: string, now: number): number {
  const today = toZonedDate(now, timeZone);
  const timestamps = days.map((day) => {
    const date = addDays(today, (day - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
    const timestamp = toTimestamp(date, time, timeZone);
    return timestamp > now ? timestamp : toTimestamp(addDays(date, DAYS_PER_WEEK), time, timeZone);
  });
  return Math.min(...timestamps);
}

/** A date trigger's own timestamp, or a repeating trigger's first occurrence after `now`. */
export function getTriggerTimestamp(trigger: NotificationTrigger, now: number): number {
  if (trigger.type === 'date') return trigger.timestamp;
  const days = trigger.type === 'weekly' ? [trigger.weekday] : DAY_PRESETS.everyDay;
  return getNextOccurrence({ days, time: trigger.time }, trigger.timeZone, now);
}

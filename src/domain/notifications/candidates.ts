import { addDays, type IsoDate, listDates, MS_PER_MINUTE } from '../dates';
import { getDayTimestamps, getPrayerEnd } from '../prayer/timeline';
import { toTimestamp, toZonedDate, toZonedTime } from '../prayer/timeZone';
import type { PrayerDay } from '../prayer/types';
import type { DailyAlertFields, DailyAlertId, PrayerAlertFields, ReminderFields } from './records';
import { findDayPreset } from './schedule';
import type { ChannelName, NotificationContent, PlannedNotification } from './types';

/** Supplies the text and link of each notification. Times are HH:mm in the region's zone. */
export interface ContentProvider {
  getPrayerContent(alert: PrayerAlertFields, day: PrayerDay): NotificationContent;
  getBeforeEndContent(alert: PrayerAlertFields, endTime: string): NotificationContent;
  getDailyContent(id: DailyAlertId, date: IsoDate): NotificationContent;
  getReminderContent(reminder: ReminderFields): NotificationContent;
  getOpenAppContent(): NotificationContent;
}

export interface SoundSettings {
  isAdhanMuted: boolean;
  hasAdhanRecording: boolean;
}

export interface PlanInput extends SoundSettings {
  now: number;
  deviceTimeZone: string;
  /** Null until a region is chosen. `getDays` omits the days that have no times. */
  calendar: { timeZone: string; getDays(from: IsoDate, dayCount: number): readonly PrayerDay[] } | null;
  prayerAlerts: readonly PrayerAlertFields[];
  dailyAlerts: readonly DailyAlertFields[];
  reminders: readonly ReminderFields[];
  content: ContentProvider;
}

export function getPrayerChannel(mode: PrayerAlertFields['mode'], sound: SoundSettings): ChannelName {
  if (sound.isAdhanMuted) return 'silent';
  return mode === 'adhan' && sound.hasAdhanRecording ? 'adhan' : 'prayer';
}

// The lists below cover at least `dayCount` days from `now`. The caller drops entries outside its own window.

/** Starts at yesterday, whose isha can fall after midnight, and ends a day late for the end of the last isha. */
function listCalendarDays({ calendar, now }: PlanInput, dayCount: number): readonly PrayerDay[] {
  return calendar?.getDays(addDays(toZonedDate(now, calendar.timeZone), -1), dayCount + 3) ?? [];
}

export function listPrayerNotifications(input: PlanInput, dayCount: number): PlannedNotification[] {
  const { calendar, content } = input;
  const alerts = input.prayerAlerts.filter(({ mode }) => mode !== 'off');
  if (!calendar || alerts.length === 0) return [];
  return listCalendarDays(input, dayCount).flatMap((day) => {
    const timestamps = getDayTimestamps(day, calendar.timeZone);
    return alerts.map((alert) => ({
      id: `prayer/${day.date}/${alert.id}`,
      kind: 'prayer',
      channel: getPrayerChannel(alert.mode, input),
      trigger: { type: 'date', timestamp: timestamps[alert.id] + alert.offsetMinutes * MS_PER_MINUTE },
      ...content.getPrayerContent(alert, day),
    }));
  });
}

export function listBeforeEndNotifications(input: PlanInput, dayCount: number): PlannedNotification[] {
  const { calendar, content } = input;
  const alerts = input.prayerAlerts.filter(({ beforeEndMinutes }) => beforeEndMinutes > 0);
  if (!calendar || alerts.length === 0) return [];
  const days = listCalendarDays(input, dayCount);
  return days.flatMap((day) => {
    const startTimestamps = getDayTimestamps(day, calendar.timeZone);
    return alerts.flatMap((alert): PlannedNotification[] => {
      const endTimestamp = getPrayerEnd(days, calendar.timeZone, { date: day.date, prayer: alert.id });
      if (endTimestamp === null) return [];
      // A prayer time shorter than `beforeEndMinutes` is announced at its start, not during the previous one.
      const durationMinutes = (endTimestamp - startTimestamps[alert.id]) / MS_PER_MINUTE;
      const beforeEndMinutes = Math.min(alert.beforeEndMinutes, durationMinutes);
      return [
        {
          id: `before-end/${day.date}/${alert.id}`,
          kind: 'beforeEnd',
          channel: 'prayer',
          trigger: { type: 'date', timestamp: endTimestamp - beforeEndMinutes * MS_PER_MINUTE },
          ...content.getBeforeEndContent(
            { ...alert, beforeEndMinutes },
            toZonedTime(endTimestamp, calendar.timeZone),
          ),
        },
      ];
    });
  });
}

export function listDailyNotifications(input: PlanInput, dayCount: number): PlannedNotification[] {
  const { now, deviceTimeZone, content } = input;
  return input.dailyAlerts
    .filter(({ enabled }) => enabled)
    .flatMap(({ id, time }) =>
      listDates(toZonedDate(now, deviceTimeZone), dayCount + 1).map((date) => ({
        id: `daily/${date}/${id}`,
        kind: 'daily',
        channel: 'daily',
        trigger: { type: 'date', timestamp: toTimestamp(date, time, deviceTimeZone) },
        ...content.getDailyContent(id, date),
      })),
    );
}

/** Repeating triggers keep firing while the app stays closed, and an every-day reminder needs only one. */
export function listReminderNotifications(input: PlanInput): PlannedNotification[] {
  const { deviceTimeZone: timeZone, content } = input;
  return input.reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder): PlannedNotification[] => {
      const { id, days, time } = reminder;
      const fields = {
        kind: 'reminder',
        channel: 'reminder',
        ...content.getReminderContent(reminder),
      } as const;
      if (findDayPreset(days) === 'everyDay') {
        return [{ ...fields, id: `reminder/${id}/daily`, trigger: { type: 'daily', time, timeZone } }];
      }
      return days.map((weekday) => ({
        ...fields,
        id: `reminder/${id}/${weekday}`,
        trigger: { type: 'weekly', weekday, time, timeZone },
      }));
    });
}

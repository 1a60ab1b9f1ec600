import type { DhikrRef } from '../counter/dhikrId';
import type { SequenceStep } from '../counter/sequence';
import type { PrayerName } from '../prayer/types';
import type { RecordFields, SyncedRecord } from '../records';

export const REMINDER_KINDS = ['reminder', 'routine'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const MAX_REMINDER_TITLE_LENGTH = 60;
export const MAX_ROUTINE_STEP_COUNT = 30;

export interface WeeklySchedule {
  /** Distinct weekdays, at least one. 0 is Sunday. */
  days: number[];
  /** HH:mm in the device's time zone. */
  time: string;
}

/** `id` is a UUID. */
export interface Reminder extends SyncedRecord, WeeklySchedule {
  kind: ReminderKind;
  title: string;
  enabled: boolean;
  /** What a reminder's notification opens. Null for a routine. */
  item: DhikrRef | null;
  /** At least one for a routine, and none for a reminder. */
  steps: SequenceStep[];
}

export const ALERT_MODES = ['adhan', 'notification', 'off'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const OFFSET_MINUTES_RANGE = { min: -60, max: 60 };
export const BEFORE_END_MINUTES_RANGE = { min: 0, max: 90, step: 5 };

export interface PrayerAlert extends SyncedRecord {
  id: PrayerName;
  mode: AlertMode;
  /** Negative is before the prayer time. */
  offsetMinutes: number;
  /** 0 disables the reminder before the prayer time ends. */
  beforeEndMinutes: number;
}

export const DAILY_ALERT_IDS = ['verse', 'hadith'] as const;
export type DailyAlertId = (typeof DAILY_ALERT_IDS)[number];

export interface DailyAlert extends SyncedRecord {
  id: DailyAlertId;
  enabled: boolean;
  /** HH:mm in the device's time zone. */
  time: string;
}

export type ReminderFields = RecordFields<Reminder>;
export type PrayerAlertFields = RecordFields<PrayerAlert>;
export type DailyAlertFields = RecordFields<DailyAlert>;

export function getDefaultPrayerAlert(id: PrayerName): PrayerAlertFields {
  return { id, mode: 'adhan', offsetMinutes: 0, beforeEndMinutes: 0 };
}

export function getDefaultDailyAlert(id: DailyAlertId): DailyAlertFields {
  return { id, enabled: false, time: id === 'verse' ? '09:00' : '21:00' };
}

/** The next offset in `direction` (1 or -1): by one minute up to five from the prayer time, then by five. */
export function getAdjacentOffset(offsetMinutes: number, direction: number): number {
  const nextMinute = offsetMinutes + direction;
  if (Math.abs(nextMinute) <= 5) return nextMinute;
  return (direction > 0 ? Math.ceil(nextMinute / 5) : Math.floor(nextMinute / 5)) * 5;
}

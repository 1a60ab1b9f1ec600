import { createSelector } from '@reduxjs/toolkit';
import {
  DAILY_ALERT_IDS,
  getDefaultDailyAlert,
  getDefaultPrayerAlert,
} from '../../domain/notifications/records';
import { PRAYER_NAMES } from '../../domain/prayer/types';
import type { RootState } from '../types';
import { dailyAlerts, prayerAlerts, reminders } from './records';

/** All five in order, with the default for each that the user has not changed. */
export const selectPrayerAlerts = createSelector([prayerAlerts.selectAll], (records) =>
  PRAYER_NAMES.map((id) => records.find((record) => record.id === id) ?? getDefaultPrayerAlert(id)),
);

export const selectDailyAlerts = createSelector([dailyAlerts.selectAll], (records) =>
  DAILY_ALERT_IDS.map((id) => records.find((record) => record.id === id) ?? getDefaultDailyAlert(id)),
);

/** Reminders and routines, by time of day. */
export const selectReminders = createSelector([reminders.selectAll], (records) =>
  [...records].sort((a, b) => (a.time + a.id < b.time + b.id ? -1 : 1)),
);

export const selectRoutines = createSelector([selectReminders], (records) =>
  records.filter(({ kind }) => kind === 'routine'),
);

export function selectReminderCount(state: RootState): number {
  return reminders.selectAll(state).length;
}

export function selectHasEnabledAlerts(state: RootState): boolean {
  return (
    selectPrayerAlerts(state).some(({ mode, beforeEndMinutes }) => mode !== 'off' || beforeEndMinutes > 0) ||
    [...selectDailyAlerts(state), ...reminders.selectAll(state)].some(({ enabled }) => enabled)
  );
}

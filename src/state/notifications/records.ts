import type { DailyAlert, PrayerAlert, Reminder } from '../../domain/notifications/records';
import { createRecordSlice } from '../recordSlice';

export const reminders = createRecordSlice<'reminders', Reminder>('reminders');
export const prayerAlerts = createRecordSlice<'prayerAlerts', PrayerAlert>('prayerAlerts');
export const dailyAlerts = createRecordSlice<'dailyAlerts', DailyAlert>('dailyAlerts');

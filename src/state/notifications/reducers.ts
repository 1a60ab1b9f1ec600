import { dailyAlerts, prayerAlerts, reminders } from './records';

export const notificationsReducers = {
  reminders: reminders.reducer,
  prayerAlerts: prayerAlerts.reducer,
  dailyAlerts: dailyAlerts.reducer,
};

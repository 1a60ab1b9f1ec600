import type { Services } from '../../services/types';
import { observeState } from '../observeState';
import { selectTimesSource } from '../prayer/selectors';
import type { AppStore } from '../types';
import { subscribeToMinutes } from './minuteTimer';
import { syncNotifications } from './scheduler';

export function startNotificationListeners(store: AppStore, services: Services): void {
  const { clock, lifecycle } = services;
  let plannedTimeZone: string;

  function rescheduleNotifications(): void {
    plannedTimeZone = clock.getTimeZone();
    void store.dispatch(syncNotifications());
  }

  rescheduleNotifications();
  observeState(
    store,
    (state) => [
      selectTimesSource(state),
      state.settings.language,
      state.settings.meaningEdition,
      state.settings.adhanMuted,
      state.reminders.byId,
      state.prayerAlerts.byId,
      state.dailyAlerts.byId,
    ],
    rescheduleNotifications,
  );
  // This also covers a permission that was changed in the system settings.
  lifecycle.subscribe((isForeground) => isForeground && rescheduleNotifications());
  // React Native has no event for a change of time zone.
  subscribeToMinutes(services, () => clock.getTimeZone() !== plannedTimeZone && rescheduleNotifications());
}

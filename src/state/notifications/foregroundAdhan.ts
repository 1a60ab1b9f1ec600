import { MS_PER_MINUTE } from '../../domain/dates';
import { findDueAdhan } from '../../domain/notifications/plan';
import { getTriggerTimestamp } from '../../domain/notifications/schedule';
import type { PlannedNotification } from '../../domain/notifications/types';
import { getSupportedTimeZone } from '../../services/deviceTimeZone';
import type { Services, Unsubscribe } from '../../services/types';
import type { AppStore } from '../types';
import { subscribeToMinutes } from './minuteTimer';
import { selectPlanInput } from './planInput';

// An inexact Android alarm can be an hour late, and the whole adhan would then announce a wrong time.
const MAX_ADHAN_DELAY_MS = 5 * MS_PER_MINUTE;

/**
 * Calls `onAdhan` once for each adhan that falls due in the foreground. Both the notification and the clock
 * report it, so it is on time without the notification or exact-alarm permission too.
 */
export function subscribeToAdhan(
  store: AppStore,
  services: Services,
  onAdhan: (notification: PlannedNotification) => void,
): Unsubscribe {
  const { adhanPlayer, clock, notificationScheduler } = services;
  let lastAnnouncedId: string | undefined;

  /** Returns whether the app, instead of the system, is responsible for this notification's sound. */
  function announceAdhanOnce(notification: PlannedNotification): boolean {
    const { id, kind, channel, trigger } = notification;
    if (id === lastAnnouncedId) return true;
    if (kind !== 'prayer' || channel !== 'adhan' || adhanPlayer.isSilentMode()) return false;
    const now = clock.now();
    if (now - getTriggerTimestamp(trigger, now) > MAX_ADHAN_DELAY_MS) return false;
    lastAnnouncedId = id;
    // A notification can arrive between muting and rescheduling.
    if (!store.getState().settings.adhanMuted) onAdhan(notification);
    return true;
  }

  const unsubscribers = [
    notificationScheduler.setForegroundHandler((notification) =>
      announceAdhanOnce(notification) ? 'listOnly' : 'alert',
    ),
    subscribeToMinutes(services, (timestamp) => {
      const adhan = findDueAdhan(selectPlanInput(store.getState(), timestamp, getSupportedTimeZone(clock)));
      if (adhan) announceAdhanOnce(adhan);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

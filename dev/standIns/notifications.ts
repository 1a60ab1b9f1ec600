import { getTriggerTimestamp } from '../../src/domain/notifications/schedule';
import type { NotificationPlatform, PlannedNotification } from '../../src/domain/notifications/types';
import type {
  NotificationLinks,
  NotificationPermissions,
  NotificationScheduler,
  NotificationServices,
  PermissionState,
} from '../../src/services/notifications';
import { createDevValue } from '../values';
import { adhanPlayer } from './adhanPlayer';
import { clock, clockOffsetMs, lifecycle } from './system';

const MAX_DELIVERED_COUNT = 50;
const DELIVERY_INTERVAL_MS = 1000;

export interface DeliveredNotification extends PlannedNotification {
  deliveredAt: number;
  sound: 'adhan' | 'default' | 'none';
}

const platform = createDevValue<NotificationPlatform>('notificationPlatform', 'ios', {
  choices: ['ios', 'android'],
});
const permission = createDevValue<PermissionState['notifications']>('notificationPermission', 'requestable', {
  choices: ['requestable', 'granted', 'blocked'],
});
const promptResult = createDevValue<'granted' | 'blocked'>('notificationPrompt', 'granted', {
  choices: ['granted', 'blocked'],
});
const exactAlarms = createDevValue('exactAlarms', false, { choices: [false, true] });
export const openedSettings = createDevValue<'app' | 'exactAlarms' | null>('openedAlertSettings', null, {
  transient: true,
});

export const pendingNotifications = createDevValue<PlannedNotification[]>('pendingNotifications', []);
/** Newest first. */
export const deliveredNotifications = createDevValue<DeliveredNotification[]>('deliveredNotifications', []);
/** Occurrences up to this timestamp have been delivered. */
const deliveredUntil = createDevValue<number | null>('notificationsDeliveredUntil', null);

/** Setting it taps a delivered notification. A cold start reloads the page, as if the app had been killed. */
export const notificationTap = createDevValue<{ id: string; isColdStart?: boolean } | null>(
  'notificationTap',
  null,
  { transient: true },
);
const tappedPath = createDevValue<string | null>('tappedNotificationPath', null);
/** Incrementing it runs the background task. */
export const backgroundRunCount = createDevValue('backgroundRunCount', 0, { transient: true });

let foregroundHandler: Parameters<NotificationScheduler['setForegroundHandler']>[0] | null = null;
let linkListener: ((path: string) => void) | null = null;
const pendingById = new Map(pendingNotifications.get().map((entry) => [entry.id, entry]));
let saveTimeout: ReturnType<typeof setTimeout> | undefined;

/** Batched, because one scheduler run makes hundreds of calls. */
function savePending(): void {
  saveTimeout ??= setTimeout(() => {
    saveTimeout = undefined;
    pendingNotifications.set([...pendingById.values()]);
  });
}

function presentNotification(notification: PlannedNotification): DeliveredNotification['sound'] {
  const isListOnly = lifecycle.isForeground() && foregroundHandler?.(notification) === 'listOnly';
  if (isListOnly || notification.channel === 'silent' || adhanPlayer.isSilentMode()) return 'none';
  return notification.channel === 'adhan' ? 'adhan' : 'default';
}

function deliverDueNotifications(): void {
  const now = clock.now();
  const since = deliveredUntil.get() ?? now;
  deliveredUntil.set(now);
  const due = [...pendingById.values()]
    .filter(({ trigger }) => getTriggerTimestamp(trigger, since) <= now)
    .map((entry) => ({
      ...entry,
      deliveredAt: getTriggerTimestamp(entry.trigger, since),
      sound: presentNotification(entry),
    }))
    .sort((a, b) => b.deliveredAt - a.deliveredAt);
  if (due.length === 0) return;

  due.filter(({ trigger }) => trigger.type === 'date').forEach(({ id }) => pendingById.delete(id));
  savePending();
  const earlier = deliveredNotifications.get().filter(({ id }) => !due.some((entry) => entry.id === id));
  deliveredNotifications.set([...due, ...earlier].slice(0, MAX_DELIVERED_COUNT));
}

function handleTap(): void {
  const tap = notificationTap.get();
  const tapped = deliveredNotifications.get().find(({ id }) => id === tap?.id);
  if (!tapped) throw new Error(`No delivered notification has id "${tap?.id}"`);
  deliveredNotifications.set(deliveredNotifications.get().filter((entry) => entry !== tapped));
  if (!tap?.isColdStart) return linkListener?.(tapped.path);
  tappedPath.set(tapped.path);
  location.assign('/');
}

// The first call delivers what fell due while the page was closed.
deliverDueNotifications();
setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
clockOffsetMs.subscribe(deliverDueNotifications);
notificationTap.subscribe(handleTap);

const notificationScheduler: NotificationScheduler = {
  getPlatform: platform.get,
  configureChannels: async () => {},
  listPending: async () => [...pendingById.values()],
  async schedule(notification) {
    pendingById.set(notification.id, notification);
    savePending();
  },
  async cancel(id) {
    pendingById.delete(id);
    savePending();
  },
  setForegroundHandler(handler) {
    foregroundHandler = handler;
    return () => (foregroundHandler = null);
  },
};

const notificationPermissions: NotificationPermissions = {
  getState: async () => ({
    notifications: permission.get(),
    hasExactAlarms: platform.get() === 'ios' || exactAlarms.get(),
  }),
  request: async () => permission.set(promptResult.get()),
  openAppSettings: async () => openedSettings.set('app'),
  openExactAlarmSettings: async () => openedSettings.set('exactAlarms'),
};

/** Grants the permission whose system settings page the app opened. */
export function grantOpenedSetting(): void {
  if (openedSettings.get() === 'app') permission.set('granted');
  else exactAlarms.set(true);
  openedSettings.set(null);
}

const notificationLinks: NotificationLinks = {
  takeLaunchPath() {
    const path = tappedPath.get();
    tappedPath.set(null);
    return path;
  },
  subscribe(onOpen) {
    linkListener = onOpen;
    return () => (linkListener = null);
  },
};

export const notificationServices: NotificationServices = {
  notificationScheduler,
  notificationPermissions,
  notificationLinks,
  adhanPlayer,
  backgroundRefresh: { register: (runTask) => backgroundRunCount.subscribe(() => void runTask()) },
};

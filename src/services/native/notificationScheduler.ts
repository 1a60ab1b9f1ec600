import type * as ExpoNotifications from 'expo-notifications';
import { splitTime } from '../../domain/notifications/timeOfDay';
import {
  CHANNEL_NAMES,
  type ChannelName,
  type NotificationPlatform,
  type PlannedNotification,
} from '../../domain/notifications/types';
import type { NotificationScheduler } from '../notifications';

export type NotificationLibrary = typeof ExpoNotifications;

// Android fixes a channel's sound and importance at creation. Increment this to change either.
const CHANNEL_VERSION = 1;

/** A bundled file name, true for the system's default sound, or false for none. */
const CHANNEL_SOUNDS: Record<ChannelName, string | boolean> = {
  adhan: 'adhan_short.wav',
  prayer: true,
  silent: false,
  reminder: true,
  daily: true,
};

function getChannelId(channel: ChannelName): string {
  return `${channel}-v${CHANNEL_VERSION}`;
}

function toChannelInput(
  { AndroidImportance, AndroidAudioUsage }: NotificationLibrary,
  channel: ChannelName,
  label: string,
): ExpoNotifications.NotificationChannelInput {
  const sound = CHANNEL_SOUNDS[channel];
  return {
    name: label,
    importance: channel === 'daily' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    // An absent `sound` selects the default sound, and null selects none.
    ...(sound !== true && { sound: sound || null }),
    enableVibrate: sound !== false,
    // Unlike the alarm stream, the notification stream is muted in silent mode.
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION },
  };
}

function toTriggerInput(
  { SchedulableTriggerInputTypes: TriggerType }: NotificationLibrary,
  { trigger, channel }: PlannedNotification,
): ExpoNotifications.NotificationTriggerInput {
  const channelId = getChannelId(channel);
  switch (trigger.type) {
    case 'date':
      return { type: TriggerType.DATE, channelId, date: trigger.timestamp };
    case 'daily':
      return { type: TriggerType.DAILY, channelId, ...splitTime(trigger.time) };
    case 'weekly':
      // The library numbers weekdays 1 to 7 from Sunday.
      return {
        type: TriggerType.WEEKLY,
        channelId,
        weekday: trigger.weekday + 1,
        ...splitTime(trigger.time),
      };
  }
}

/** The library does not return a request as it was given, so each carries its plan entry as JSON. */
export function parseRequest({ content }: ExpoNotifications.NotificationRequest): PlannedNotification {
  return JSON.parse(String(content.data?.planEntry));
}

export function createNotificationScheduler(
  library: NotificationLibrary,
  platform: NotificationPlatform,
): NotificationScheduler {
  return {
    getPlatform: () => platform,
    async configureChannels(labels) {
      if (platform !== 'android') return;
      for (const channel of CHANNEL_NAMES) {
        const channelInput = toChannelInput(library, channel, labels[channel]);
        await library.setNotificationChannelAsync(getChannelId(channel), channelInput);
      }
    },
    listPending: async () => (await library.getAllScheduledNotificationsAsync()).map(parseRequest),
    async schedule(notification) {
      const { id, kind, channel, title, body } = notification;
      await library.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: CHANNEL_SOUNDS[channel],
          // Keeps iOS from holding a prayer time back for its scheduled summary. Silent mode still applies.
          interruptionLevel: kind === 'prayer' || kind === 'beforeEnd' ? 'timeSensitive' : 'active',
          data: { planEntry: JSON.stringify(notification) },
        },
        trigger: toTriggerInput(library, notification),
      });
    },
    cancel: (id) => library.cancelScheduledNotificationAsync(id),
    setForegroundHandler(handler) {
      library.setNotificationHandler({
        async handleNotification({ request }) {
          const isAlert = handler(parseRequest(request)) === 'alert';
          return {
            shouldShowBanner: isAlert,
            shouldPlaySound: isAlert,
            shouldShowList: true,
            shouldSetBadge: false,
          };
        },
      });
      return () => library.setNotificationHandler(null);
    },
  };
}

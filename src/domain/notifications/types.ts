/** `silent` carries the prayer times while the adhan is muted. Each is an Android notification channel. */
export const CHANNEL_NAMES = ['adhan', 'prayer', 'silent', 'reminder', 'daily'] as const;
export type ChannelName = (typeof CHANNEL_NAMES)[number];

/**
 * `time` is HH:mm and `weekday` 0 is Sunday. Android converts a repeating trigger to a timestamp when it is
 * scheduled, so `timeZone` makes it a different trigger once the device's zone changes.
 */
export type NotificationTrigger =
  | { type: 'date'; timestamp: number }
  | { type: 'daily'; time: string; timeZone: string }
  | { type: 'weekly'; weekday: number; time: string; timeZone: string };

export interface NotificationContent {
  title: string;
  body: string;
  /** The link path that a tap opens. */
  path: string;
}

export interface PlannedNotification extends NotificationContent {
  /** Identifies the event, such as `prayer/2027-01-07/dhuhr`, so that rescheduling replaces it. */
  id: string;
  kind: 'prayer' | 'beforeEnd' | 'daily' | 'reminder' | 'openApp' | 'test';
  channel: ChannelName;
  trigger: NotificationTrigger;
}

export type NotificationPlatform = 'ios' | 'android';

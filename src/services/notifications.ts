import type { Unsubscribe } from './types';

/** The link paths of tapped notifications. */
export interface NotificationLinks {
  /** The path of the notification that launched the app. It is returned once. */
  takeLaunchPath(): string | null;
  subscribe(onOpen: (path: string) => void): Unsubscribe;
}

export interface NotificationServices {
  notificationLinks: NotificationLinks;
}

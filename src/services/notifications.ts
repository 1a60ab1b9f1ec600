import type { ChannelName, NotificationPlatform, PlannedNotification } from '../domain/notifications/types';
import type { Unsubscribe } from './types';

/** The phone's list of pending local notifications. */
export interface NotificationScheduler {
  getPlatform(): NotificationPlatform;
  /** Creates or renames the Android channels. Call it before `schedule`. */
  configureChannels(labels: Record<ChannelName, string>): Promise<void>;
  listPending(): Promise<PlannedNotification[]>;
  /** Replaces the pending notification with the same id. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Decides how a notification is presented in the foreground. `listOnly` has no banner and no sound. */
  setForegroundHandler(handler: (notification: PlannedNotification) => 'alert' | 'listOnly'): Unsubscribe;
}

export interface PermissionState {
  /** `blocked` can only be changed in the system settings. */
  notifications: 'granted' | 'requestable' | 'blocked';
  /** Always true on iOS. Without it, Android delivers up to an hour late. */
  hasExactAlarms: boolean;
}

export interface NotificationPermissions {
  getState(): Promise<PermissionState>;
  /** Shows the system prompt, and resolves once it is answered. */
  request(): Promise<void>;
  openAppSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

/** The link paths of tapped notifications. */
export interface NotificationLinks {
  /** The path of the notification that launched the app. It is returned once. */
  takeLaunchPath(): string | null;
  subscribe(onOpen: (path: string) => void): Unsubscribe;
}

export interface AdhanPlayer {
  /** Always false on iOS, which does not expose silent mode and mutes the playback itself. */
  isSilentMode(): boolean;
  /**
   * Plays the Metro `asset` once, replacing any current playback. Calling the result stops it.
   * `onEnd` is called once, whether playback finishes, is stopped, is interrupted or fails.
   */
  play(asset: number, onEnd: () => void): Unsubscribe;
}

export interface BackgroundRefresh {
  /** Call it while the entry module loads: the system can start the app for this task alone. */
  register(runTask: () => Promise<void>): void;
}

export interface NotificationServices {
  notificationScheduler: NotificationScheduler;
  notificationPermissions: NotificationPermissions;
  notificationLinks: NotificationLinks;
  adhanPlayer: AdhanPlayer;
  backgroundRefresh: BackgroundRefresh;
}

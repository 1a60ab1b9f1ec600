import type { ComponentType } from 'react';
import type { CountEvent } from '../domain/counter/beads';
import type { Billing } from './billing';
import type { DeviceLocation } from './location';
import type { NotificationServices } from './notifications';
import type { Sharing } from './sharing';
import type { Widgets } from './widgets';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Encrypted, and never restored onto another device. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** In no backup, and removed with the app. The system may also clear it at any time. */
export type CacheStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** The device's IANA time zone. */
  getTimeZone(): string;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** Reports moves between foreground and background, but not brief interruptions such as a system dialog. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Device {
  getLanguageCode(): string | null;
  getRandomBytes(byteCount: number): Uint8Array;
  /** The system text size multiplier. */
  useFontScale(): number;
  /** Keeps the screen on until the result is called. */
  keepAwake(): Unsubscribe;
}

export interface Feedback {
  vibrate(event: CountEvent): void;
  playClick(): void;
}

export type VolumeKeyPurpose = 'count' | 'stopPlayback';

export interface VolumeKeys {
  /**
   * Takes over both keys until the result is called. A held key is one press. One subscriber is called:
   * the one whose `purpose` is `stopPlayback`, or else the newest.
   */
  subscribe(onPress: () => void, purpose?: VolumeKeyPurpose): Unsubscribe;
}

/** Everything outside the app's own code. Each entry point builds one and passes it to `startApp`. */
export interface Services extends NotificationServices {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  cacheStorage: CacheStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  device: Device;
  feedback: Feedback;
  volumeKeys: VolumeKeys;
  sharing: Sharing;
  location: DeviceLocation;
  widgets: Widgets;
  /** The base URL of the Vird server. */
  apiUrl: string;
  /** Absent in a build that was given no store billing. */
  billing?: Billing;
  /** Absent in a build that was given no ad provider. Renders nothing when it has no ad. */
  AdSlot?: ComponentType;
}

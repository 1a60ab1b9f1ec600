import type { Coordinates } from '../domain/prayer/types';
import type { Unsubscribe } from './types';

export const POSITION_FAILURES = ['denied', 'timeout', 'unavailable'] as const;
export type PositionFailure = (typeof POSITION_FAILURES)[number];
export type PositionResult = { ok: true; coordinates: Coordinates } | { ok: false; failure: PositionFailure };

/** `low` means that the compass needs calibrating. */
export type HeadingAccuracy = 'low' | 'medium' | 'high';
/** True north needs the location permission and a position, as well as a magnetometer. */
export type HeadingFailure = 'denied' | 'noPosition' | 'noSensor';
export type HeadingResult =
  | {
      ok: true;
      /** Degrees clockwise from true north, from 0 to 360. */
      trueHeading: number;
      accuracy: HeadingAccuracy;
    }
  | { ok: false; failure: HeadingFailure };

export interface DeviceLocation {
  /** Shows the system prompt if it can still be shown. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Requests the permission, then reads the position once. Never rejects. */
  getPosition(): Promise<PositionResult>;
  /** Never prompts: after `denied`, call `requestPermission` and subscribe again. */
  subscribeToHeading(listener: (result: HeadingResult) => void): Unsubscribe;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): void;
}

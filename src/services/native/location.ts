import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/dates';
import type { DeviceLocation, PositionResult } from '../location';
import { subscribeToHeading } from './heading';

const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION_OPTIONS = { maxAge: 5 * MS_PER_MINUTE, requiredAccuracy: 3000 };

async function readPosition(): Promise<PositionResult> {
  const { coords } =
    (await getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return { ok: true, coordinates: { lat: coords.latitude, lon: coords.longitude } };
}

/** expo-location has no timeout option. */
function waitForTimeout(): Promise<PositionResult> {
  return new Promise((resolve) =>
    setTimeout(() => resolve({ ok: false, failure: 'timeout' }), POSITION_TIMEOUT_MS),
  );
}

export const location: DeviceLocation = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    try {
      if (!(await location.requestPermission())) return { ok: false, failure: 'denied' };
      return await Promise.race([readPosition(), waitForTimeout()]);
    } catch {
      // Both platforms reject while location services are switched off.
      return { ok: false, failure: 'unavailable' };
    }
  },
  subscribeToHeading,
  openSettings: () => void Linking.openSettings(),
};

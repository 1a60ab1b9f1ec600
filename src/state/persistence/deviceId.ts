import { createShortId } from '../../services/ids';
import type { Services } from '../../services/types';

const DEVICE_ID_KEY = 'vird.deviceId';

/** Secure storage is excluded from backups, so a restored phone gets an id of its own. */
export async function loadDeviceId(
  { secureStorage, device }: Services,
  isFirstLaunch: boolean,
): Promise<string> {
  try {
    // The iOS keychain outlives a reinstall. Reusing its id would overwrite that id's synced tallies.
    const storedId = isFirstLaunch ? null : await secureStorage.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = createShortId(device);
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  } catch {
    // Tallies of different ids add up, so an id that lasts for one launch loses nothing.
    return createShortId(device);
  }
}

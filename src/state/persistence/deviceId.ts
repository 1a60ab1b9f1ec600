import { createShortId } from '../../services/ids';
import type { Services } from '../../services/types';

const DEVICE_ID_KEY = 'vird.deviceId';

/**
 * A restored backup must get a new id, or its older tallies would overwrite the synced ones.
 * The id is therefore in the cache: iOS restores the keychain onto the same phone.
 */
export async function loadDeviceId(
  { cacheStorage, device }: Services,
  isFirstLaunch: boolean,
): Promise<string> {
  try {
    // Counting from 0 under a stored id would overwrite that id's synced tallies.
    const storedId = isFirstLaunch ? null : await cacheStorage.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = createShortId(device);
    await cacheStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  } catch {
    // Tallies of different ids add up, so an id that lasts for one launch loses nothing.
    return createShortId(device);
  }
}

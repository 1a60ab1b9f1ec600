import type { Services } from '../services/types';
import { startAccountListeners } from './account/listeners';
import { startNotificationListeners } from './notifications/listeners';
import { startPrayerListeners } from './prayer/listeners';
import { startSubscriptionListeners } from './subscription/listeners';
import type { AppStore } from './types';
import { startWidgetListeners } from './widgets/listeners';

// Lets the first screen draw and take a touch before this work runs.
const START_DELAY_MS = 300;

// Android can recreate the root component without recreating the store.
const startedStores = new WeakSet<AppStore>();

/** Starts the work that follows the store and the app's lifecycle. */
export function startListeners(store: AppStore, services: Services): void {
  if (startedStores.has(store)) return;
  startedStores.add(store);
  setTimeout(() => {
    startPrayerListeners(store, services);
    startNotificationListeners(store, services);
    startSubscriptionListeners(store, services);
    startAccountListeners(store, services);
    startWidgetListeners(store, services);
  }, START_DELAY_MS);
}

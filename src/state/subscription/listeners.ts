import type { Services } from '../../services/types';
import type { AppStore } from '../types';
import { refreshStoreEntitlement } from './billingActions';

/** Fetches renewals and refunds at launch and on each return to the foreground. */
export function startSubscriptionListeners(store: AppStore, { lifecycle }: Services): void {
  void store.dispatch(refreshStoreEntitlement());
  lifecycle.subscribe((isForeground) => {
    if (isForeground) void store.dispatch(refreshStoreEntitlement());
  });
}

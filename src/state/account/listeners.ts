import type { Services } from '../../services/types';
import { observeState } from '../observeState';
import { selectStoreReceipt } from '../subscription/entitlement';
import type { AppStore, RootState } from '../types';
import { selectSignedInAccount } from './account';
import { revokeOrphanedSession } from './storedSession';
import { selectHasUnfinishedSync, syncAccount } from './syncAccount';
import { SYNCED_SLICES } from './syncedSlices';

/** Longer than the interval between two taps, so that no sync starts while the user is counting. */
export const CHANGE_DEBOUNCE_MS = 4000;
/** Keeps the sync, and the evaluation of its libraries, out of start-up. */
export const OPEN_DELAY_MS = 1000;

function selectSyncedValues(state: RootState): unknown[] {
  if (!selectSignedInAccount(state)) return [];
  return [
    state.tallies,
    selectStoreReceipt(state),
    ...SYNCED_SLICES.map(({ selectTable }) => selectTable(state)),
  ];
}

export function startAccountListeners(store: AppStore, { lifecycle }: Services): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isDownloadDue = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timeout);
    timeout = setTimeout(startSync, delayMs);
  }

  function startSync(): void {
    clearTimeout(timeout);
    const state = store.getState();
    if (!selectSignedInAccount(state)) return;
    if (state.syncStatus.phase === 'running') return scheduleSync(CHANGE_DEBOUNCE_MS);
    if (isDownloadDue || selectHasUnfinishedSync(state)) void store.dispatch(syncAccount());
    isDownloadDue = false;
  }

  function handleOpen(): void {
    isDownloadDue = true;
    if (selectSignedInAccount(store.getState())) scheduleSync(OPEN_DELAY_MS);
    else void store.dispatch(revokeOrphanedSession());
  }

  function handleAccountChange(): void {
    isDownloadDue = true;
    startSync();
  }

  handleOpen();
  // Timers stop in the background, so changes that are waiting for one are sent at once.
  lifecycle.subscribe((isForeground) => (isForeground ? handleOpen() : startSync()));
  observeState(store, selectSyncedValues, () => scheduleSync(CHANGE_DEBOUNCE_MS));
  observeState(store, (state) => [selectSignedInAccount(state)], handleAccountChange);
}

import { toAccountError } from '../../domain/account/errors';
import { toLocalDate } from '../../domain/dates';
import { loadFullHistory } from '../counter/history';
import { selectIsHistoryLoaded } from '../counter/tallySelectors';
import { accountEntitlementCleared } from '../subscription/entitlement';
import type { AppThunk, RootState } from '../types';
import { selectSignedInAccount, signedOut, type SignOutReason, syncCompleted } from './account';
import { linkPurchase, selectUnsubmittedReceipt } from './linkPurchase';
import { selectFirstPendingMonth, selectHasUploadableChanges } from './pendingChanges';
import { loadAccountClient } from './storedSession';
import { type SyncContext, syncPage } from './syncPage';
import { syncPhaseChanged } from './syncStatus';

export function selectHasUnfinishedSync(state: RootState): boolean {
  return (
    state.syncStatus.phase === 'paused' ||
    selectHasUploadableChanges(state) ||
    selectUnsubmittedReceipt(state) !== null
  );
}

/** Returns to guest use. Local records stay as they are. */
export function endSession(reason: SignOutReason): AppThunk<Promise<void>> {
  return (dispatch, _getState, { flushStorage }) => {
    dispatch(signedOut(reason));
    dispatch(accountEntitlementCleared());
    return flushStorage();
  };
}

function syncAllPages(context: SyncContext): AppThunk<Promise<'idle' | 'paused'>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsHistoryLoaded(getState(), getState().account.firstPendingMonth))
      await dispatch(loadFullHistory());
    context.assertSameSession();

    let isComplete = false;
    while (!isComplete) {
      const { hasMore, hasNewTaps } = await dispatch(syncPage(context));
      if (hasNewTaps) return 'paused';
      isComplete = !hasMore && !selectHasUploadableChanges(getState());
    }

    const now = services.clock.now();
    const firstPendingMonth = selectFirstPendingMonth(getState(), toLocalDate(now));
    dispatch(syncCompleted({ lastSyncedAt: now, firstPendingMonth }));
    await dispatch(linkPurchase(context));
    return 'idle';
  };
}

/** Does nothing for a guest or during another sync. Never rejects: the outcome is in `syncStatus`. */
export function syncAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { phase, sessionGeneration } = getState().syncStatus;
    if (!selectSignedInAccount(getState()) || phase === 'running') return;

    const isSameSession = () => getState().syncStatus.sessionGeneration === sessionGeneration;
    function assertSameSession(): void {
      if (!isSameSession())
        throw new Error(`The session with sessionGeneration=${sessionGeneration} has ended`);
    }

    dispatch(syncPhaseChanged('running'));
    try {
      const client = await dispatch(loadAccountClient());
      const nextPhase = await dispatch(syncAllPages({ client, assertSameSession }));
      dispatch(syncPhaseChanged(nextPhase));
    } catch (error) {
      if (!isSameSession()) return;
      if (toAccountError(error).reason === 'unauthorized') await dispatch(endSession('expired'));
      else dispatch(syncPhaseChanged('failed'));
    }
  };
}

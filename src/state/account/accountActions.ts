import { toAccountError } from '../../domain/account/errors';
import type { Account, Session } from '../../domain/account/types';
import type { SyncedRecord } from '../../domain/records';
import { isPending, markPending, markSynced } from '../../domain/sync/pending';
import { loadFullHistory, replaceTallies } from '../counter/history';
import { selectAllTallies } from '../counter/tallySelectors';
import { loadDeviceId } from '../persistence/deviceId';
import { syncedDataCleared } from '../recordSlice';
import type { AppThunk, RootState } from '../types';
import { signedIn } from './account';
import { loadAccountClient, revokeOrphanedSession, writeSession } from './storedSession';
import { endSession } from './syncAccount';
import { SYNCED_SLICES } from './syncedSlices';

export type LocalDataChoice = 'merge' | 'discard';

/** The other account whose records are on this device. If there is one, ask before merging them. */
export function selectOtherOwner({ account: { owner } }: RootState, account: Account): Account | null {
  return owner?.email === account.email ? null : owner;
}

/** Deletions are not uploaded: they refer to other data, and would delete the new account's records. */
function resetSyncState<T extends SyncedRecord>(records: readonly T[]): T[] {
  return [
    ...records.filter((record) => !record.deleted && !isPending(record)).map(markPending),
    ...records.filter((record) => record.deleted && isPending(record)).map(markSynced),
  ];
}

function prepareRecordsForMerge(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadFullHistory());
    dispatch(replaceTallies(resetSyncState(selectAllTallies(getState()))));
    for (const { selectTable, recordsReplaced } of SYNCED_SLICES) {
      dispatch(recordsReplaced(resetSyncState(Object.values(selectTable(getState())))));
    }
  };
}

function discardRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(loadFullHistory());
    // As after a reinstall: counting from 0 under the old id would overwrite that id's synced tallies.
    context.deviceId = await loadDeviceId(context.services, true);
    dispatch(syncedDataCleared());
  };
}

/** `choice` applies to local records that belong to a guest or to another account. */
export function completeSignIn(session: Session, choice: LocalDataChoice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    await dispatch(revokeOrphanedSession());
    if (getState().account.owner?.id !== session.account.id) {
      await dispatch(choice === 'merge' ? prepareRecordsForMerge() : discardRecords());
      // After a kill, the stored owner must not be ahead of the records.
      await flushStorage();
    }
    await writeSession(services, session);
    dispatch(signedIn(session.account));
    await flushStorage();
  };
}

/** Takes effect at once, also offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(endSession('requested'));
    await dispatch(revokeOrphanedSession());
  };
}

/** Deletes the account and its records on the server. Local records stay. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const client = await dispatch(loadAccountClient());
      await client.deleteAccount();
    } catch (error) {
      if (toAccountError(error).reason === 'unauthorized') await dispatch(endSession('expired'));
      throw error;
    }
    await dispatch(endSession('deleted'));
    await dispatch(revokeOrphanedSession());
  };
}

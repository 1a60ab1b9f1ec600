import { MAX_PAGE_RECORD_COUNT, takePage } from '../../domain/sync/protocol';
import { type Change, parseChange } from '../../domain/sync/schemas';
import type { AccountClient } from '../../services/accountClient';
import { accountEntitlementReceived } from '../subscription/entitlement';
import type { AppThunk } from '../types';
import { cursorAdvanced } from './account';
import { applyChanges, loadAffectedMonths } from './applyChanges';
import { selectUploadableChanges } from './pendingChanges';
import { changesRejected } from './syncStatus';

export interface SyncContext {
  client: AccountClient;
  /** Throws after a sign-out or an account switch. Call it between an await and a dispatch. */
  assertSameSession(): void;
}

/** Omits a change that this version of the app cannot store or display. */
function listValidChanges(inputs: readonly unknown[]): Change[] {
  return inputs.map(parseChange).flatMap((result) => (result.ok ? [result.change] : []));
}

/** An invalid record is rejected here, because an oversized one would make the server refuse the whole body. */
function prepareUpload(): AppThunk<Change[]> {
  return (dispatch, getState) => {
    const changes = selectUploadableChanges(getState(), MAX_PAGE_RECORD_COUNT);
    const invalidChanges = changes.filter((change) => !parseChange(change).ok);
    dispatch(changesRejected(invalidChanges));
    const validChanges = changes.filter((change) => !invalidChanges.includes(change));
    return takePage(validChanges, (change) => JSON.stringify(change).length);
  };
}

/** Uploads one page and downloads one page. */
export function syncPage({
  client,
  assertSameSession,
}: SyncContext): AppThunk<Promise<{ hasMore: boolean; hasNewTaps: boolean }>> {
  return async (dispatch, getState, { flushStorage }) => {
    const changes = dispatch(prepareUpload());
    const journalAtRequest = getState().tallies.journal;
    // The server does not send a client's own changes back, so they must be durable before it has them.
    await flushStorage();
    assertSameSession();

    const response = await client.syncPage({ cursor: getState().account.cursor, changes });
    const receivedChanges = listValidChanges(response.changes);
    await dispatch(loadAffectedMonths(receivedChanges));
    assertSameSession();

    const hasNewTaps = getState().tallies.journal !== journalAtRequest;
    const rejectedIndexes = new Set(response.rejections.map(({ index }) => index));
    const acknowledgedChanges = changes.filter((_change, index) => !rejectedIndexes.has(index));
    dispatch(changesRejected(changes.filter((_change, index) => rejectedIndexes.has(index))));
    dispatch(applyChanges(acknowledgedChanges, receivedChanges));
    dispatch(accountEntitlementReceived(response.entitlement));
    // A cursor stored ahead of its records would skip them permanently after a kill.
    await flushStorage();
    assertSameSession();

    dispatch(cursorAdvanced(response.cursor));
    return { hasMore: response.hasMore, hasNewTaps };
  };
}

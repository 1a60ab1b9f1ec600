import { toAccountError } from '../../domain/account/errors';
import { getLongerEntitlement } from '../../domain/entitlement';
import { accountEntitlementReceived, selectStoreReceipt } from '../subscription/entitlement';
import type { AppThunk, RootState } from '../types';
import type { SyncContext } from './syncPage';
import { receiptSubmitted } from './syncStatus';

/** The store's receipt, if it would extend the account's entitlement and the server has not decided on it. */
export function selectUnsubmittedReceipt(state: RootState): string | null {
  const { account, store } = state.entitlement;
  const receipt = selectStoreReceipt(state);
  const extendsEntitlement = getLongerEntitlement(account, store) !== account;
  return extendsEntitlement && receipt !== state.syncStatus.submittedReceipt ? receipt : null;
}

/** A failure does not fail the sync. The next sync submits the receipt again, unless it was refused. */
export function linkPurchase({ client, assertSameSession }: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const receipt = selectUnsubmittedReceipt(getState());
    if (receipt === null) return;
    try {
      const entitlement = await client.linkPurchase(receipt);
      assertSameSession();
      dispatch(accountEntitlementReceived(entitlement));
      dispatch(receiptSubmitted({ receipt, hasConflict: false }));
    } catch (error) {
      assertSameSession();
      const { reason } = toAccountError(error);
      const hasConflict = reason === 'purchaseConflict';
      if (hasConflict || reason === 'purchaseRejected') dispatch(receiptSubmitted({ receipt, hasConflict }));
    }
  };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Entitlement, FREE_ENTITLEMENT, getLongerEntitlement } from '../../domain/entitlement';
import type { StoreEntitlement } from '../../services/billing';

/** The two sources are stored separately, so that a response from one never erases the other. */
interface EntitlementState {
  store: Entitlement;
  storeReceipt: string | null;
  account: Entitlement;
}

const initialState: EntitlementState = {
  store: FREE_ENTITLEMENT,
  storeReceipt: null,
  account: FREE_ENTITLEMENT,
};

const slice = createSlice({
  name: 'entitlement',
  initialState,
  // Object.assign keeps the state's reference when a response repeats the stored values.
  reducers: {
    storeEntitlementReceived(state, { payload }: PayloadAction<StoreEntitlement>) {
      const { receipt, ...entitlement } = payload;
      Object.assign(state.store, entitlement);
      state.storeReceipt = receipt;
    },
    accountEntitlementReceived(state, { payload }: PayloadAction<Entitlement>) {
      Object.assign(state.account, payload);
    },
    accountEntitlementCleared(state) {
      state.account = FREE_ENTITLEMENT;
    },
  },
});

export const entitlementReducer = slice.reducer;
export const { storeEntitlementReceived, accountEntitlementReceived, accountEntitlementCleared } =
  slice.actions;

export function selectEntitlement({ entitlement }: { entitlement: EntitlementState }): Entitlement {
  return getLongerEntitlement(entitlement.store, entitlement.account);
}

export function selectStoreReceipt({ entitlement }: { entitlement: EntitlementState }): string | null {
  return entitlement.storeReceipt;
}

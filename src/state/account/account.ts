import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/account/types';
import { getYearMonth } from '../../domain/dates';
import { isPending } from '../../domain/sync/pending';
import { talliesCompacted } from '../counter/tallies';

export type SignOutReason = 'requested' | 'expired' | 'deleted';

interface AccountState {
  /** The account that the local records were last synced with. It is kept after sign-out. */
  owner: Account | null;
  /** `expired` is guest use that the user did not choose. */
  status: 'guest' | 'signedIn' | 'expired';
  /** Every server change up to this version is in local storage. */
  cursor: number;
  lastSyncedAt: number | null;
  /** No tally before this YYYY-MM is pending, so sync need not load those months. Empty if unknown. */
  firstPendingMonth: string;
}

const initialState: AccountState = {
  owner: null,
  status: 'guest',
  cursor: 0,
  lastSyncedAt: null,
  firstPendingMonth: '',
};

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(_state, { payload: owner }: PayloadAction<Account>) {
      return { ...initialState, owner, status: 'signedIn' };
    },
    signedOut(state, { payload: reason }: PayloadAction<SignOutReason>) {
      state.status = reason === 'expired' ? 'expired' : 'guest';
      if (reason === 'deleted') state.owner = null;
    },
    cursorAdvanced(state, { payload: cursor }: PayloadAction<number>) {
      state.cursor = cursor;
    },
    syncCompleted(state, { payload }: PayloadAction<{ lastSyncedAt: number; firstPendingMonth: string }>) {
      Object.assign(state, payload);
    },
  },
  extraReducers(builder) {
    // Deleting a run from the history makes tallies of any month pending.
    builder.addCase(talliesCompacted, (state, { payload: tallies }) => {
      for (const tally of tallies.filter(isPending)) {
        const month = getYearMonth(tally.date);
        if (month < state.firstPendingMonth) state.firstPendingMonth = month;
      }
    });
  },
});

export const accountReducer = slice.reducer;
export const { signedIn, signedOut, cursorAdvanced, syncCompleted } = slice.actions;

export function selectSignedInAccount({ account }: { account: AccountState }): Account | null {
  return account.status === 'signedIn' ? account.owner : null;
}

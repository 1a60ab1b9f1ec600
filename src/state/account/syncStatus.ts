import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { getRecordKey } from '../../domain/sync/protocol';
import type { Change } from '../../domain/sync/schemas';
import { signedIn, signedOut } from './account';

interface SyncStatus {
  /** `paused` means that taps interrupted a sync of several pages. */
  phase: 'idle' | 'running' | 'paused' | 'failed';
  /** Incremented at each sign-in and sign-out. A response to an earlier generation is discarded. */
  sessionGeneration: number;
  /** By record key: the `updatedAt` that was rejected. It is retried after an edit or a relaunch. */
  rejectedVersions: Record<string, number>;
  /** The last store receipt that the server accepted or refused since launch. */
  submittedReceipt: string | null;
  hasPurchaseConflict: boolean;
}

const initialState: SyncStatus = {
  phase: 'idle',
  sessionGeneration: 0,
  rejectedVersions: {},
  submittedReceipt: null,
  hasPurchaseConflict: false,
};

const slice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncPhaseChanged(state, { payload: phase }: PayloadAction<SyncStatus['phase']>) {
      state.phase = phase;
    },
    changesRejected(state, { payload: changes }: PayloadAction<readonly Change[]>) {
      for (const { collection, record } of changes) {
        state.rejectedVersions[getRecordKey(collection, record.id)] = record.updatedAt;
      }
    },
    receiptSubmitted(state, { payload }: PayloadAction<{ receipt: string; hasConflict: boolean }>) {
      state.submittedReceipt = payload.receipt;
      state.hasPurchaseConflict = payload.hasConflict;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(signedIn, signedOut), (state) => ({
      ...initialState,
      sessionGeneration: state.sessionGeneration + 1,
    }));
  },
});

export const syncStatusReducer = slice.reducer;
export const { syncPhaseChanged, changesRejected, receiptSubmitted } = slice.actions;

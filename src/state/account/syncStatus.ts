import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './account';

interface SyncStatus {
  phase: 'idle' | 'running' | 'failed';
  /** Incremented at each sign-in and sign-out. A response to an earlier generation is discarded. */
  sessionGeneration: number;
  /** By record key: the `updatedAt` that was rejected. It is retried after an edit or a relaunch. */
  rejectedVersions: Record<string, number>;
}

const initialState: SyncStatus = { phase: 'idle', sessionGeneration: 0, rejectedVersions: {} };

const slice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncPhaseChanged(state, { payload: phase }: PayloadAction<SyncStatus['phase']>) {
      state.phase = phase;
    },
    versionsRejected(state, { payload }: PayloadAction<SyncStatus['rejectedVersions']>) {
      Object.assign(state.rejectedVersions, payload);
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
export const { syncPhaseChanged, versionsRejected } = slice.actions;

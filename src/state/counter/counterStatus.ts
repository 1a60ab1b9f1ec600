import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { advanceGoalDay, type GoalDay } from '../../domain/counter/counter';
import type { DhikrId } from '../../domain/counter/dhikrId';
import type { Sequence } from '../../domain/counter/sequence';
import { type IsoDate, toLocalDate } from '../../domain/dates';
import type { AppThunk } from '../types';

/** Where this device's user is in their counting. It is not synced. */
interface CounterStatus extends GoalDay {
  /** The link path of the counter on screen, which a killed app reopens. */
  openPath: string | null;
  lastDhikrId: DhikrId | null;
  /** By sequence id: how often the user restarted it on that date. */
  sequenceAttempts: Record<string, { date: IsoDate; attemptIndex: number }>;
}

const initialState: CounterStatus = {
  openPath: null,
  goalDate: '',
  observedDate: '',
  lastDhikrId: null,
  sequenceAttempts: {},
};

const slice = createSlice({
  name: 'counterStatus',
  initialState,
  reducers: {
    dateObserved(state, { payload: today }: PayloadAction<IsoDate>) {
      Object.assign(state, advanceGoalDay(state, today));
    },
    openPathChanged(state, { payload }: PayloadAction<string | null>) {
      state.openPath = payload;
    },
    lastDhikrChanged(state, { payload }: PayloadAction<DhikrId>) {
      state.lastDhikrId = payload;
    },
    sequenceAttemptChanged(state, { payload }: PayloadAction<{ sequence: Sequence; attemptIndex: number }>) {
      state.sequenceAttempts[payload.sequence.id] = {
        date: payload.sequence.date,
        attemptIndex: payload.attemptIndex,
      };
    },
  },
});

export const counterStatusReducer = slice.reducer;
export const { lastDhikrChanged, sequenceAttemptChanged } = slice.actions;

/** Applies the daily reset. Dispatch it when something is opened, never while the user is counting. */
export function refreshGoalDay(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(slice.actions.dateObserved(toLocalDate(services.clock.now())));
  };
}

export function saveOpenPath(path: string | null): AppThunk {
  return (dispatch, _getState, { flushStorage }) => {
    dispatch(slice.actions.openPathChanged(path));
    void flushStorage();
  };
}

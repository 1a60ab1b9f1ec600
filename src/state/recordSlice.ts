import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { getNextUpdatedAt, type RecordFields, type SyncedRecord } from '../domain/records';
import type { ThunkContext } from './types';

export interface RecordTable<T> {
  /** Includes deleted records, which sync needs. */
  byId: Record<string, T>;
}

/** Empties every synced collection without marking anything as deleted. The full history must be loaded. */
export const syncedDataCleared = createAction('sync/syncedDataCleared');

/** A slice that holds one collection of synced records. Mount its reducer under `name`. */
export function createRecordSlice<Name extends string, T extends SyncedRecord>(name: Name) {
  type State = Record<Name, RecordTable<T>>;
  type Thunk<Result = void> = ThunkAction<Result, State, ThunkContext, UnknownAction>;

  const initialState: RecordTable<T> = { byId: {} };
  const { reducer, actions } = createSlice({
    name: name as string,
    initialState,
    reducers: {
      recordsReplaced(state, { payload }: PayloadAction<readonly T[]>) {
        Object.assign(state.byId, Object.fromEntries(payload.map((record) => [record.id, record])));
      },
    },
    extraReducers: (builder) => builder.addCase(syncedDataCleared, () => initialState),
  });

  const selectTable = (state: State) => state[name].byId;
  const selectAll = createSelector([selectTable], (byId) =>
    Object.values(byId).filter((record) => !record.deleted),
  );

  function selectById(state: State, id: string): T | undefined {
    const record = selectTable(state)[id];
    return record?.deleted === false ? record : undefined;
  }

  function writeRecord(fields: RecordFields<T>, deleted: boolean): Thunk {
    return (dispatch, getState, { services }) => {
      const previous = selectTable(getState())[fields.id];
      const updatedAt = getNextUpdatedAt(previous, services.clock.now());
      dispatch(
        actions.recordsReplaced([{ ...fields, updatedAt, deleted, syncedAt: previous?.syncedAt } as T]),
      );
    };
  }

  /** Creates or replaces a record, and returns the thunk that reverts the change. */
  function saveRecord(fields: RecordFields<T>): Thunk<Thunk> {
    return (dispatch, getState) => {
      const previous = selectById(getState(), fields.id);
      dispatch(writeRecord(fields, false));
      return writeRecord(previous ?? fields, previous === undefined);
    };
  }

  /** Marks a record as deleted, and returns the thunk that restores it. */
  function deleteRecord(id: string): Thunk<Thunk> {
    return (dispatch, getState) => {
      const record = selectById(getState(), id);
      if (!record) return () => {};
      dispatch(writeRecord(record, true));
      return writeRecord(record, false);
    };
  }

  return {
    name,
    reducer,
    recordsReplaced: actions.recordsReplaced,
    saveRecord,
    deleteRecord,
    selectTable,
    selectAll,
    selectById,
  };
}

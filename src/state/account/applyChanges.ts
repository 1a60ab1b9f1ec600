import type { Tally } from '../../domain/counter/tally';
import { getYearMonth } from '../../domain/dates';
import type { SyncedRecord } from '../../domain/records';
import { reconcileRecords } from '../../domain/sync/pending';
import type { CollectionName } from '../../domain/sync/recordSchemas';
import type { Change } from '../../domain/sync/schemas';
import { loadFullHistory, replaceTallies } from '../counter/history';
import { selectIsHistoryLoaded } from '../counter/tallySelectors';
import type { AppThunk, RootState } from '../types';
import { SYNCED_SLICES } from './syncedSlices';

function listRecords(changes: readonly Change[], name: CollectionName): SyncedRecord[] {
  return changes.filter(({ collection }) => collection === name).map(({ record }) => record);
}

function listTallies(changes: readonly Change[]): Tally[] {
  return listRecords(changes, 'tallies') as Tally[];
}

/** By id: the local tallies of the months that `tallies` belong to. */
function selectLocalTallies(
  { tallies: { months, journal } }: RootState,
  tallies: Tally[],
): Record<string, Tally> {
  const affectedMonths = [...new Set(tallies.map(({ date }) => getYearMonth(date)))];
  const localTallies = [...affectedMonths.flatMap((month) => months[month] ?? []), ...journal];
  return Object.fromEntries(localTallies.map((tally) => [tally.id, tally]));
}

/** Reads the older history only if `applyChanges` would write to it. */
export function loadAffectedMonths(changes: readonly Change[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const tallies = [...listTallies(changes), ...state.tallies.journal];
    if (tallies.some(({ date }) => !selectIsHistoryLoaded(state, date))) await dispatch(loadFullHistory());
  };
}

/** Synchronous, so that no tap can fall between reading a local record and replacing it. */
export function applyChanges(acknowledged: readonly Change[], received: readonly Change[]): AppThunk {
  return (dispatch, getState) => {
    const acknowledgedTallies = listTallies(acknowledged);
    const receivedTallies = listTallies(received);
    const localTallies = selectLocalTallies(getState(), [...acknowledgedTallies, ...receivedTallies]);
    const tallies = reconcileRecords(localTallies, acknowledgedTallies, receivedTallies);
    if (tallies.length > 0) dispatch(replaceTallies(tallies));

    for (const { name, selectTable, recordsReplaced } of SYNCED_SLICES) {
      const table = selectTable(getState());
      const records = reconcileRecords(table, listRecords(acknowledged, name), listRecords(received, name));
      if (records.length > 0) dispatch(recordsReplaced(records));
    }
  };
}

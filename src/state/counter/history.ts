import { type Run, type Tally, updateTally } from '../../domain/counter/tally';
import type { AppThunk, Undo } from '../types';
import { olderMonthsLoaded, talliesCompacted } from './tallies';
import { selectIsHistoryLoaded, selectRunTallies } from './tallySelectors';

// Keeps the journal, which every tap rewrites, near 1 KB.
const MAX_JOURNAL_LENGTH = 5;

/** Start-up reads only recent months. Rejects, changing nothing, if an older one cannot be read. */
export function loadFullHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tallyStorage }) => {
    const { firstLoadedMonth } = getState().tallies;
    if (firstLoadedMonth === null) return;
    dispatch(olderMonthsLoaded(await tallyStorage.readMonthsBefore(firstLoadedMonth)));
  };
}

/** Stores `tallies` as they are, in bulk. */
export function replaceTallies(tallies: readonly Tally[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const unloadedTally = [...state.tallies.journal, ...tallies].find(
      ({ date }) => !selectIsHistoryLoaded(state, date),
    );
    if (unloadedTally)
      throw new Error(`replaceTallies requires loadFullHistory for date=${unloadedTally.date}`);
    dispatch(talliesCompacted(tallies));
  };
}

export function compactJournal(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { journal } = state.tallies;
    // Writing to a month that is not loaded would overwrite it. The next launch loads the journal's months.
    if (
      journal.length > MAX_JOURNAL_LENGTH &&
      journal.every(({ date }) => selectIsHistoryLoaded(state, date))
    ) {
      dispatch(talliesCompacted([]));
    }
  };
}

/** Takes a run out of the history and the report. Requires the full history. */
export function deleteRun(run: Pick<Run, 'dhikrId' | 'runKey'>): AppThunk<Undo> {
  return (dispatch, getState, { services, deviceId }) => {
    // Another device's tally advances by only 1 ms, so that taps which that device has not uploaded still win.
    const getEditTime = (tally: Tally) =>
      tally.deviceId === deviceId ? services.clock.now() : tally.updatedAt;

    function markTallies(deleted: boolean, isIncluded: (tally: Tally) => boolean): Tally[] {
      const tallies = selectRunTallies(getState(), run).filter(
        (tally) => tally.deleted !== deleted && isIncluded(tally),
      );
      dispatch(replaceTallies(tallies.map((tally) => updateTally(tally, { deleted }, getEditTime(tally)))));
      return tallies;
    }
    const deletedTallies = markTallies(true, () => true);
    return () => void markTallies(false, (tally) => deletedTallies.some(({ id }) => id === tally.id));
  };
}

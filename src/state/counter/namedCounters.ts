import { createSelector } from '@reduxjs/toolkit';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { getRunStartDate } from '../../domain/counter/tally';
import type { RootState } from '../types';
import { counters, goals } from './records';
import { selectIsHistoryLoaded, selectRunProgress } from './tallySelectors';

/** The counters of the free dhikrs that the user named, the most recently changed first. */
export const selectNamedCounters = createSelector([counters.selectAll], (allCounters) =>
  allCounters.filter(({ label }) => label !== '').sort((a, b) => b.updatedAt - a.updatedAt),
);

/** The named counters that are not goals. */
export const selectUnpinnedNamedCounters = createSelector(
  [selectNamedCounters, goals.selectAll],
  (namedCounters, allGoals) => namedCounters.filter(({ id }) => !allGoals.some((goal) => goal.id === id)),
);

/** Leaves out a run whose months are not loaded, since its count is unknown. Compare with `shallowEqual`. */
export function selectUnfinishedNamedIds(state: RootState): DhikrId[] {
  return selectUnpinnedNamedCounters(state)
    .filter(({ id, runKey, target }) => {
      if (!selectIsHistoryLoaded(state, getRunStartDate(runKey))) return false;
      const { count } = selectRunProgress(state, { dhikrId: id, runKey });
      return count > 0 && count < target;
    })
    .map(({ id }) => id);
}

import { createSelector } from '@reduxjs/toolkit';
import { getCurrentRunKey } from '../../domain/counter/counter';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { getRunStartDate, type Run } from '../../domain/counter/tally';
import type { IsoDate } from '../../domain/dates';
import type { RootState } from '../types';
import { counters, goals } from './records';

/** The run that each stored counter is on. */
export const selectCurrentRuns = createSelector(
  [counters.selectAll, goals.selectAll, (state: RootState) => state.counterStatus.goalDate],
  (allCounters, allGoals, goalDate): Run[] => {
    const dailyIds = new Set(allGoals.filter(({ daily }) => daily).map(({ id }) => id));
    return allCounters.map((counter) => ({
      dhikrId: counter.id,
      label: counter.label,
      target: counter.target,
      runKey: getCurrentRunKey(counter, dailyIds.has(counter.id), goalDate),
    }));
  },
);

/** The date from which tallies must be loaded to show the counts of these counters or goals. */
export function selectEarliestRunDate(state: RootState, records: readonly { id: DhikrId }[]): IsoDate {
  const dhikrIds = new Set(records.map(({ id }) => id));
  return selectCurrentRuns(state)
    .filter(({ dhikrId }) => dhikrIds.has(dhikrId))
    .map(({ runKey }) => getRunStartDate(runKey))
    .reduce((earliest, date) => (date < earliest ? date : earliest), state.counterStatus.goalDate);
}

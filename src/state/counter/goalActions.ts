import { createSelector } from '@reduxjs/toolkit';
import { moveItem } from '../../domain/collections';
import type { CountableDhikr } from '../../domain/counter/dhikrId';
import { getRunStartDate, getWritableTally, updateTally } from '../../domain/counter/tally';
import { toLocalDate } from '../../domain/dates';
import type { AppThunk, RootState, Undo } from '../types';
import { resetCounter, saveCounter, setCounterTarget } from './counterActions';
import { selectCounterRun, selectIsCounterStopped } from './counterSelectors';
import { refreshGoalDay } from './counterStatus';
import { replaceTallies } from './history';
import { goals } from './records';
import { selectRunProgress, selectRunTallies } from './tallySelectors';

/** Two devices can give two goals the same `order`; the id then decides, so that both show one order. */
export const selectOrderedGoals = createSelector([goals.selectAll], (allGoals) =>
  [...allGoals].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1)),
);

export function selectGoalCount(state: RootState): number {
  return goals.selectAll(state).length;
}

/**
 * A daily goal shows only a run that began today, so today's taps in an older run move to today's run.
 * Another device's tally stays where it is: that device may still add to it, which would count its taps twice.
 */
function moveTodayCountToDailyRun(dhikr: CountableDhikr): AppThunk {
  return (dispatch, getState, { services, deviceId }) => {
    const state = getState();
    const now = services.clock.now();
    const run = selectCounterRun(state, dhikr);
    const dailyRun = { ...run, runKey: state.counterStatus.goalDate };
    const source = getWritableTally(run, selectRunTallies(state, run), deviceId, now);
    if (getRunStartDate(run.runKey) === dailyRun.runKey || source.count === 0) return;

    const destination = getWritableTally(dailyRun, selectRunTallies(state, dailyRun), deviceId, now);
    const isWholeRun = source.count === selectRunProgress(state, run).count;
    const completedAt = destination.completedAt ?? (isWholeRun ? source.completedAt : null);
    // Both tallies are in one stored value, so no kill can store one without the other.
    dispatch(
      replaceTallies([
        updateTally(source, { count: 0, deleted: isWholeRun }, now),
        updateTally(destination, { count: destination.count + source.count, completedAt }, now),
      ]),
    );
  };
}

/** A new one-off goal does not start from a run that was completed on an earlier day. */
function restartIfCompletedEarlier(dhikr: CountableDhikr): AppThunk {
  return (dispatch, getState, { services }) => {
    const run = selectCounterRun(getState(), dhikr);
    const today = toLocalDate(services.clock.now());
    const isCountedToday = selectRunTallies(getState(), run).some(({ date }) => date === today);
    if (selectIsCounterStopped(getState(), run) && !isCountedToday) dispatch(resetCounter(dhikr));
  };
}

/** Pins the dhikr's own counter, or edits its goal. Requires the full history. */
export function saveGoal(
  dhikr: CountableDhikr,
  { target, daily }: { target: number; daily: boolean },
): AppThunk {
  return (dispatch, getState) => {
    const goal = goals.selectById(getState(), dhikr.dhikrId);
    const previousRun = selectCounterRun(getState(), dhikr);
    // A daily goal's run is derived from the date. Storing it keeps it current once the goal is not daily.
    dispatch(saveCounter(dhikr));
    if (daily && !goal?.daily) {
      dispatch(refreshGoalDay());
      dispatch(moveTodayCountToDailyRun(dhikr));
    }
    if (!daily && !goal) dispatch(restartIfCompletedEarlier(dhikr));

    const order = goal?.order ?? Math.max(-1, ...goals.selectAll(getState()).map((other) => other.order)) + 1;
    dispatch(goals.saveRecord({ id: dhikr.dhikrId, daily, order }));
    const isSameRun = selectCounterRun(getState(), dhikr).runKey === previousRun.runKey;
    if (target !== previousRun.target || !isSameRun) dispatch(setCounterTarget(dhikr, target));
  };
}

/** Unpins the counter, which keeps its target and its count. */
export function deleteGoal(dhikr: CountableDhikr): AppThunk<Undo> {
  return (dispatch) => {
    dispatch(saveCounter(dhikr));
    return dispatch(goals.deleteRecord(dhikr.dhikrId));
  };
}

export function moveGoal(fromIndex: number, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    moveItem(selectOrderedGoals(getState()), fromIndex, toIndex).forEach((goal, order) => {
      if (goal.order !== order) dispatch(goals.saveRecord({ ...goal, order }));
    });
  };
}

import type { Counter } from '../../domain/counter/counter';
import type { CountableDhikr } from '../../domain/counter/dhikrId';
import type { Run } from '../../domain/counter/tally';
import { createShortId } from '../../services/ids';
import type { AppThunk, Undo } from '../types';
import { selectCounterRun, selectIsCounterStopped } from './counterSelectors';
import { lastDhikrChanged } from './counterStatus';
import { counters } from './records';
import { type CountResult, finishRun, incrementRun } from './runActions';
import { selectRunProgress } from './tallySelectors';

type CounterChanges = Partial<Pick<Counter, 'target' | 'runKey' | 'continuedRunKey'>>;

/** Stores the counter on its current run, with `changes` applied. */
export function saveCounter(dhikr: CountableDhikr, changes: CounterChanges = {}): AppThunk<Undo> {
  return (dispatch, getState, { flushStorage }) => {
    const { dhikrId, label, target, runKey } = selectCounterRun(getState(), dhikr);
    const continuedRunKey = counters.selectById(getState(), dhikrId)?.continuedRunKey ?? null;
    const previous = { target, runKey, continuedRunKey };
    dispatch(counters.saveRecord({ id: dhikrId, label, ...previous, ...changes }));
    // Queues the write now, ahead of the taps that will refer to this run.
    void flushStorage();
    return saveCounter(dhikr, previous);
  };
}

/** A first tap stores only defaults. `updatedAt` is minimal, so they never overwrite an account's counter. */
function saveDefaultCounter({ dhikrId, label, target, runKey }: Run): AppThunk {
  return (dispatch, _getState, { flushStorage }) => {
    const counter = {
      id: dhikrId,
      label,
      target,
      runKey,
      continuedRunKey: null,
      updatedAt: 1,
      deleted: false,
    };
    dispatch(counters.recordsReplaced([counter]));
    void flushStorage();
  };
}

function combineUndos(...undos: Undo[]): Undo {
  return (dispatch) => undos.forEach((undo) => dispatch(undo));
}

/** Returns null, having counted nothing, while the counter is stopped at its target. */
export function incrementCounter(dhikr: CountableDhikr): AppThunk<CountResult | null> {
  return (dispatch, getState) => {
    const state = getState();
    const run = selectCounterRun(state, dhikr);
    if (selectIsCounterStopped(state, run)) return null;
    if (state.counterStatus.lastDhikrId !== run.dhikrId) dispatch(lastDhikrChanged(run.dhikrId));

    const counter = counters.selectById(state, run.dhikrId);
    // A continued run that was undone to below its target stops there again.
    const isBackBelowTarget =
      counter?.continuedRunKey === run.runKey && selectRunProgress(state, run).count < run.target;
    const hasOnlyDefaults = run.label === '' && !counters.selectTable(state)[run.dhikrId];
    if (hasOnlyDefaults) dispatch(saveDefaultCounter(run));
    else if (!counter || isBackBelowTarget) dispatch(saveCounter(dhikr, { continuedRunKey: null }));
    return dispatch(incrementRun(run));
  };
}

/** Starts a new run. The previous run's tallies stay in the report. */
export function resetCounter(dhikr: CountableDhikr): AppThunk<Undo> {
  return (dispatch, getState, { services }) => {
    const runKey = `${getState().counterStatus.goalDate}.${createShortId(services.device)}`;
    return combineUndos(dispatch(finishIfAtTarget(dhikr)), dispatch(saveCounter(dhikr, { runKey })));
  };
}

export function continueCounter(dhikr: CountableDhikr): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveCounter(dhikr, { continuedRunKey: selectCounterRun(getState(), dhikr).runKey }));
  };
}

/** Saves the run to the history before its target, and starts a new one. */
export function finishCounter(dhikr: CountableDhikr): AppThunk<Undo> {
  return (dispatch, getState) =>
    combineUndos(dispatch(finishRun(selectCounterRun(getState(), dhikr))), dispatch(resetCounter(dhikr)));
}

/** Keeps the count. A target at or below it completes the run. */
export function setCounterTarget(dhikr: CountableDhikr, target: number): AppThunk<Undo> {
  return (dispatch) =>
    combineUndos(
      dispatch(saveCounter(dhikr, { target, continuedRunKey: null })),
      dispatch(finishIfAtTarget(dhikr)),
    );
}

/** For a target chosen before the counter opens. A count that already meets a new target starts again from 0. */
export function openCounterWithTarget(dhikr: CountableDhikr, target: number): AppThunk<Undo | null> {
  return (dispatch, getState) => {
    const run = selectCounterRun(getState(), dhikr);
    if (run.target === target) return null;
    const resetUndos =
      selectRunProgress(getState(), run).count >= target ? [dispatch(resetCounter(dhikr))] : [];
    return combineUndos(dispatch(setCounterTarget(dhikr, target)), ...resetUndos);
  };
}

/** A run can reach its target without a tap: the target is lowered, or two devices' counts add up. */
function finishIfAtTarget(dhikr: CountableDhikr): AppThunk<Undo> {
  return (dispatch, getState) => {
    const run = selectCounterRun(getState(), dhikr);
    const { count, isFinished } = selectRunProgress(getState(), run);
    return count >= run.target && !isFinished ? dispatch(finishRun(run)) : combineUndos();
  };
}

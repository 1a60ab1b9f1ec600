import type { CountableDhikr } from '../../domain/counter/dhikrId';
import { isRunDone } from '../../domain/counter/sequence';
import { getRunStartDate } from '../../domain/counter/tally';
import type { AppThunk } from '../types';
import { resetCounter } from './counterActions';
import { selectCounterRun, selectIsCounterStopped } from './counterSelectors';
import { loadFullHistory } from './history';
import { goals } from './records';
import { selectIsHistoryLoaded, selectRunProgress } from './tallySelectors';

/**
 * Starts a new run before the counter opens, if the current one is complete. Without `hasChosenTarget`, a goal
 * and a run that was continued past its target stay as they are. Rejects if the run's months cannot be read.
 */
export function prepareCounter(
  dhikr: CountableDhikr,
  { hasChosenTarget }: { hasChosenTarget: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const run = selectCounterRun(getState(), dhikr);
    if (!selectIsHistoryLoaded(getState(), getRunStartDate(run.runKey))) await dispatch(loadFullHistory());
    const state = getState();
    const shouldRestart = hasChosenTarget
      ? isRunDone(run.target, selectRunProgress(state, run))
      : selectIsCounterStopped(state, run) && !goals.selectById(state, dhikr.dhikrId);
    if (shouldRestart) dispatch(resetCounter(dhikr));
  };
}

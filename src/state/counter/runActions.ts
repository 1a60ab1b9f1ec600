import { type CountEvent, getCountEvent } from '../../domain/counter/beads';
import { getRunProgress, getWritableTally, type Run, updateTally } from '../../domain/counter/tally';
import { toLocalDate } from '../../domain/dates';
import type { AppThunk, Undo } from '../types';
import { tallyWritten } from './tallies';
import { selectIsHistoryLoaded, selectRunProgress, selectRunTallies } from './tallySelectors';

/** The count and the completion are one record, so no kill can store one without the other. */
function addToRun(run: Run, increment: number, shouldFinish: (count: number) => boolean): AppThunk<Undo> {
  return (dispatch, getState, { services, deviceId, launchId }) => {
    const now = services.clock.now();
    const runTallies = selectRunTallies(getState(), run);
    const progress = getRunProgress(runTallies);
    // The clock can move back to a month that is not loaded, whose stored tally `deviceId` would overwrite.
    const writerId = selectIsHistoryLoaded(getState(), toLocalDate(now)) ? deviceId : launchId;
    const tally = getWritableTally(run, runTallies, writerId, now);
    const completedAt =
      !progress.isFinished && shouldFinish(progress.count + increment) ? now : tally.completedAt;
    dispatch(tallyWritten(updateTally(tally, { count: tally.count + increment, completedAt }, now)));

    return () => {
      // Looked up by id, so that an undo after midnight takes the tap from the day it was made.
      const current = selectRunTallies(getState(), run).find(({ id }) => id === tally.id);
      if (!current || current.count < increment) return;
      const changes = { count: current.count - increment, completedAt: tally.completedAt };
      dispatch(tallyWritten(updateTally(current, changes, services.clock.now())));
    };
  };
}

export interface CountResult {
  event: CountEvent;
  undo: Undo;
}

/** Adds one, and saves the run as a session when that reaches its target. */
export function incrementRun(run: Run): AppThunk<CountResult> {
  return (dispatch, getState) => {
    const undo = dispatch(addToRun(run, 1, (count) => count >= run.target));
    return { undo, event: getCountEvent(selectRunProgress(getState(), run).count, run.target) };
  };
}

/** Saves the run as a session at its present count, unless it is one already. */
export function finishRun(run: Run): AppThunk<Undo> {
  return addToRun(run, 0, () => true);
}

import { isRunDone, listSequenceRuns, type Sequence } from '../../domain/counter/sequence';
import type { Run } from '../../domain/counter/tally';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { AppThunk, RootState, Undo } from '../types';
import { sequenceAttemptChanged } from './counterStatus';
import { type CountResult, finishRun, incrementRun } from './runActions';
import { selectRunProgress } from './tallySelectors';

const listMemoizedRuns = weakMapMemoize(listSequenceRuns);

function selectAttemptIndex(state: RootState, sequence: Sequence): number {
  const attempt = state.counterStatus.sequenceAttempts[sequence.id];
  return attempt?.date === sequence.date ? attempt.attemptIndex : 0;
}

export function selectSequenceRuns(state: RootState, sequence: Sequence): Run[] {
  return listMemoizedRuns(sequence, selectAttemptIndex(state, sequence));
}

/** The index of the first unfinished step, or the step count when the sequence is done. */
export function selectStepIndex(state: RootState, sequence: Sequence): number {
  const runs = selectSequenceRuns(state, sequence);
  const stepIndex = runs.findIndex((run) => !isRunDone(run.target, selectRunProgress(state, run)));
  return stepIndex === -1 ? runs.length : stepIndex;
}

function selectCurrentRun(state: RootState, sequence: Sequence): Run | undefined {
  return selectSequenceRuns(state, sequence)[selectStepIndex(state, sequence)];
}

/** Returns null, having counted nothing, when the sequence is done. */
export function incrementSequence(sequence: Sequence): AppThunk<CountResult | null> {
  return (dispatch, getState) => {
    const run = selectCurrentRun(getState(), sequence);
    if (!run) return null;
    const result = dispatch(incrementRun(run));
    return result.event === 'target' && selectCurrentRun(getState(), sequence)
      ? { ...result, event: 'step' }
      : result;
  };
}

export function skipSequenceStep(sequence: Sequence): AppThunk<Undo | null> {
  return (dispatch, getState) => {
    const run = selectCurrentRun(getState(), sequence);
    return run ? dispatch(finishRun(run)) : null;
  };
}

export function restartSequence(sequence: Sequence): AppThunk<Undo> {
  return (dispatch, getState, { flushStorage }) => {
    function setAttemptIndex(attemptIndex: number): void {
      dispatch(sequenceAttemptChanged({ sequence, attemptIndex }));
      void flushStorage();
    }
    const previousIndex = selectAttemptIndex(getState(), sequence);
    setAttemptIndex(previousIndex + 1);
    return () => setAttemptIndex(previousIndex);
  };
}

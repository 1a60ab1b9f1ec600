import { getCurrentRunKey } from '../../domain/counter/counter';
import type { CountableDhikr } from '../../domain/counter/dhikrId';
import type { Run } from '../../domain/counter/tally';
import type { RootState } from '../types';
import { counters, goals } from './records';
import { selectRunProgress } from './tallySelectors';

/** The run that a dhikr's own counter is on. Returns a new object: compare it with `shallowEqual`. */
export function selectCounterRun(state: RootState, { dhikrId, label, defaultTarget }: CountableDhikr): Run {
  const counter = counters.selectById(state, dhikrId);
  const isDaily = goals.selectById(state, dhikrId)?.daily ?? false;
  return {
    dhikrId,
    label: counter?.label ?? label,
    target: counter?.target ?? defaultTarget,
    runKey: getCurrentRunKey(counter, isDaily, state.counterStatus.goalDate),
  };
}

/** Counting stops at the target until the user continues or resets. */
export function selectIsCounterStopped(state: RootState, run: Run): boolean {
  return (
    counters.selectById(state, run.dhikrId)?.continuedRunKey !== run.runKey &&
    selectRunProgress(state, run).count >= run.target
  );
}

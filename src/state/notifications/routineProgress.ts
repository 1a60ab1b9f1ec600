import { addDays, type IsoDate, MS_PER_HOUR, toLocalDate } from '../../domain/dates';
import type { Reminder } from '../../domain/notifications/records';
import { createRoutineSequence } from '../../domain/notifications/reminderRules';
import { selectSequenceRuns, selectStepIndex } from '../counter/sequences';
import { selectRunTallies } from '../counter/tallySelectors';
import type { RootState } from '../types';

const OVERNIGHT_RESUME_MS = 3 * MS_PER_HOUR;

interface RoutineProgress {
  date: IsoDate;
  /** The step count when the routine is done. */
  stepIndex: number;
  /** Null if the routine has not been started. */
  lastCountedAt: number | null;
}

function selectDateProgress(state: RootState, routine: Reminder, date: IsoDate): RoutineProgress {
  const sequence = createRoutineSequence(routine, date);
  const timestamps = selectSequenceRuns(state, sequence)
    .flatMap((run) => selectRunTallies(state, run))
    .filter(({ deleted, count, completedAt }) => !deleted && (count > 0 || completedAt !== null))
    .map(({ updatedAt }) => updatedAt);
  return {
    date,
    stepIndex: selectStepIndex(state, sequence),
    lastCountedAt: timestamps.length > 0 ? Math.max(...timestamps) : null,
  };
}

/** Today's progress, or yesterday's while that is unfinished and was counted within OVERNIGHT_RESUME_MS. */
export function selectRoutineProgress(state: RootState, routine: Reminder, now: number): RoutineProgress {
  const today = toLocalDate(now);
  const previous = selectDateProgress(state, routine, addDays(today, -1));
  const isRecent = previous.lastCountedAt !== null && now - previous.lastCountedAt < OVERNIGHT_RESUME_MS;
  const isUnfinished = previous.stepIndex < routine.steps.length;
  return isRecent && isUnfinished ? previous : selectDateProgress(state, routine, today);
}

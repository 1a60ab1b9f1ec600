import type { IsoDate } from '../dates';
import type { DhikrRef } from './dhikrId';
import type { Run, RunProgress } from './tally';

export interface SequenceStep extends DhikrRef {
  count: number;
}

/** One occurrence of a guided sequence: a tesbihat after one prayer, or a routine on one day. */
export interface Sequence {
  /** Unique within `date`, such as `tesbihat-dhuhr`. */
  id: string;
  date: IsoDate;
  steps: readonly SequenceStep[];
}

const RUN_KEY_SEPARATOR = '/';

/** Each step is a run of its own, so it is reported under its dhikr and leaves that dhikr's counter alone. */
export function listSequenceRuns({ id, date, steps }: Sequence, attemptIndex: number): Run[] {
  return steps.map(({ dhikrId, label, count }, stepIndex) => {
    // Indexed per dhikr, not per step, so that reordering a routine keeps today's progress.
    const occurrenceIndex = steps.slice(0, stepIndex).filter((step) => step.dhikrId === dhikrId).length;
    return {
      dhikrId,
      label,
      target: count,
      runKey: [date, id, attemptIndex, occurrenceIndex].join(RUN_KEY_SEPARATOR),
    };
  });
}

export function isSequenceRunKey(runKey: string): boolean {
  return runKey.includes(RUN_KEY_SEPARATOR);
}

export function isRunDone(target: number, progress: RunProgress): boolean {
  return progress.isFinished || progress.count >= target;
}

import { groupBy } from '../collections';
import { addDays, type IsoDate } from '../dates';
import type { DhikrId } from './dhikrId';
import { isRunDone, isSequenceRunKey } from './sequence';
import { getRunProgress, getRunStartDate, type Run, type RunProgress, type Tally } from './tally';

type DailyGoal = Pick<Run, 'dhikrId' | 'target'>;

/** The runs of the dhikr's own counter, without the steps of sequences. */
function listCounterRuns(
  tallies: readonly Tally[],
  dhikrId: DhikrId,
): (RunProgress & { startDate: IsoDate })[] {
  const ownTallies = tallies.filter((tally) => tally.dhikrId === dhikrId && !isSequenceRunKey(tally.runKey));
  return [...groupBy(ownTallies, (tally) => tally.runKey)].map(([runKey, runTallies]) => ({
    ...getRunProgress(runTallies),
    startDate: getRunStartDate(runKey),
  }));
}

/** The consecutive days up to `today` with a finished run of the dhikr's own counter. Today may still be open. */
export function getStreak(tallies: readonly Tally[], { dhikrId, target }: DailyGoal, today: IsoDate): number {
  const finishedRuns = listCounterRuns(tallies, dhikrId).filter((run) => isRunDone(target, run));
  const finishedDates = new Set(finishedRuns.map(({ startDate }) => startDate));
  let pastDayCount = 0;
  while (finishedDates.has(addDays(today, -1 - pastDayCount))) pastDayCount += 1;
  return pastDayCount + Number(finishedDates.has(today));
}

/** Stays true after the user restarts the counter on the same day. */
export function isGoalMetOn(
  tallies: readonly Tally[],
  { dhikrId, target }: DailyGoal,
  date: IsoDate,
): boolean {
  const dayTallies = tallies.filter(({ runKey }) => runKey.startsWith(date));
  return listCounterRuns(dayTallies, dhikrId).some(({ count }) => count >= target);
}

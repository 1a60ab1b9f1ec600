import { groupBy } from '../collections';
import { addDays, type IsoDate } from '../dates';
import { isRunDone, isSequenceRunKey } from './sequence';
import { getRunProgress, getRunStartDate, type Run, type Tally } from './tally';

/** The consecutive days up to `today` with a finished run of the dhikr's own counter. Today may still be open. */
export function getStreak(
  tallies: readonly Tally[],
  { dhikrId, target }: Pick<Run, 'dhikrId' | 'target'>,
  today: IsoDate,
): number {
  const ownTallies = tallies.filter((tally) => tally.dhikrId === dhikrId && !isSequenceRunKey(tally.runKey));
  const finishedDates = new Set<IsoDate>();
  for (const [runKey, runTallies] of groupBy(ownTallies, (tally) => tally.runKey)) {
    if (isRunDone(target, getRunProgress(runTallies))) finishedDates.add(getRunStartDate(runKey));
  }
  let pastDayCount = 0;
  while (finishedDates.has(addDays(today, -1 - pastDayCount))) pastDayCount += 1;
  return pastDayCount + Number(finishedDates.has(today));
}

import { groupBy } from '../collections';
import type { IsoDate } from '../dates';
import type { DhikrRef } from './dhikrId';
import { sumByDate, sumCounts } from './report';
import { getRunId, type Run, type Tally } from './tally';

/** One run, listed once on its last day however many days it took. */
export interface HistoryEntry extends DhikrRef {
  runKey: string;
  count: number;
  /** False for a run that was left before its target. */
  isFinished: boolean;
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** The part of `count` that was counted on `lastDate`. */
  lastDateCount: number;
  /** Null unless the run was finished on `lastDate`. */
  completedAt: number | null;
  sortTimestamp: number;
}

export interface HistoryDay {
  date: IsoDate;
  /** Every tap of the day, as in the report. */
  count: number;
  /** The part of `count` in runs that are still open, or that are listed on a later day. */
  ongoingCount: number;
  /** The latest first. */
  entries: HistoryEntry[];
}

function createEntry(runTallies: [Tally, ...Tally[]], currentRun: Run | undefined): HistoryEntry {
  const { dhikrId, label, runKey, date: firstDate } = runTallies.reduce((a, b) => (b.date < a.date ? b : a));
  const lastTally = runTallies.reduce((a, b) => (b.date > a.date ? b : a));
  const lastDateTallies = runTallies.filter(({ date }) => date === lastTally.date);
  const completedAt = lastDateTallies.find(hasCompletion)?.completedAt ?? null;
  const count = sumCounts(runTallies);
  return {
    dhikrId,
    label,
    runKey,
    count,
    // Two devices' counts can add up to the target without either having recorded a completion.
    isFinished: runTallies.some(hasCompletion) || (currentRun !== undefined && count >= currentRun.target),
    firstDate,
    lastDate: lastTally.date,
    lastDateCount: sumCounts(lastDateTallies),
    completedAt,
    sortTimestamp: completedAt ?? lastTally.updatedAt,
  };
}

function hasCompletion({ completedAt }: Tally): boolean {
  return completedAt !== null;
}

function listEntries(tallies: readonly Tally[], currentRuns: readonly Run[]): HistoryEntry[] {
  const currentRunsById = new Map(currentRuns.map((run) => [getRunId(run), run]));
  const activeTallies = tallies.filter(
    (tally) => !tally.deleted && (tally.count > 0 || hasCompletion(tally)),
  );
  const entries = [];
  for (const [runId, runTallies] of groupBy(activeTallies, getRunId)) {
    const currentRun = currentRunsById.get(runId);
    const entry = createEntry(runTallies, currentRun);
    if (entry.count > 0 && (entry.isFinished || !currentRun)) entries.push(entry);
  }
  return entries;
}

/**
 * The days with a count or an entry, the latest first. An unfinished run in `currentRuns` is no entry yet.
 * Only the latest `maxDayCount` days with a count are built, so the cost barely grows with the history.
 */
export function listHistoryDays(
  tallies: readonly Tally[],
  currentRuns: readonly Run[],
  maxDayCount = Infinity,
): HistoryDay[] {
  const countsByDate = sumByDate(tallies);
  const firstDate = [...countsByDate.keys()].sort().slice(-maxDayCount)[0] ?? '';
  // A run that ends on a listed day can have tallies on earlier days.
  const runKeys = new Set(tallies.filter(({ date }) => date >= firstDate).map(({ runKey }) => runKey));
  const runTallies = tallies.filter(({ runKey }) => runKeys.has(runKey));
  const entriesByDate = groupBy(listEntries(runTallies, currentRuns), (entry) => entry.lastDate);
  const dates = new Set(
    [...countsByDate.keys(), ...entriesByDate.keys()].filter((date) => date >= firstDate),
  );
  return [...dates]
    .sort()
    .reverse()
    .map((date) => {
      const count = countsByDate.get(date) ?? 0;
      const entries: HistoryEntry[] = entriesByDate.get(date) ?? [];
      return {
        date,
        count,
        ongoingCount: entries.reduce((remainder, entry) => remainder - entry.lastDateCount, count),
        entries: entries.sort((a, b) => b.sortTimestamp - a.sortTimestamp),
      };
    });
}

import { type IsoDate, toLocalDate } from '../dates';
import { getNextUpdatedAt, type SyncedRecord } from '../records';
import type { DhikrId, DhikrRef } from './dhikrId';

export const TARGET_RANGE = { min: 1, max: 100_000 };

/** One attempt at a target. `runKey` starts with the date on which the run began. */
export interface Run extends DhikrRef {
  runKey: string;
  target: number;
}

/** What one device counted in one run on one day. Every count in the app is a sum of tallies. */
export interface Tally extends SyncedRecord, DhikrRef {
  runKey: string;
  deviceId: string;
  date: IsoDate;
  count: number;
  /** Set on the tally that finished the run, which makes the run a saved session. */
  completedAt: number | null;
}

export interface RunProgress {
  count: number;
  /** The run reached its target, or the user finished it early. */
  isFinished: boolean;
}

export function getRunId({ dhikrId, runKey }: { dhikrId: DhikrId; runKey: string }): string {
  return `${runKey}|${dhikrId}`;
}

export function getRunStartDate(runKey: string): IsoDate {
  return runKey.slice(0, 10);
}

export function getTallyId(tally: Pick<Tally, 'dhikrId' | 'runKey' | 'deviceId' | 'date'>): string {
  return `${tally.date}|${tally.deviceId}|${getRunId(tally)}`;
}

export function getRunProgress(runTallies: readonly Tally[]): RunProgress {
  const progress = { count: 0, isFinished: false };
  for (const tally of runTallies) {
    if (tally.deleted) continue;
    progress.count += tally.count;
    progress.isFinished ||= tally.completedAt !== null;
  }
  return progress;
}

/** The tally that `deviceId` writes to at `now`: the existing one, or an empty one. */
export function getWritableTally(
  run: Run,
  runTallies: readonly Tally[],
  deviceId: string,
  now: number,
): Tally {
  const date = toLocalDate(now);
  const existing = runTallies.find((tally) => tally.date === date && tally.deviceId === deviceId);
  if (existing && !existing.deleted) return existing;
  const key = { dhikrId: run.dhikrId, runKey: run.runKey, deviceId, date };
  const updatedAt = existing?.updatedAt ?? 0;
  return {
    ...key,
    id: getTallyId(key),
    label: run.label,
    count: 0,
    completedAt: null,
    updatedAt,
    deleted: false,
  };
}

export function updateTally(
  tally: Tally,
  changes: Partial<Pick<Tally, 'count' | 'completedAt' | 'deleted'>>,
  now: number,
): Tally {
  return { ...tally, ...changes, updatedAt: getNextUpdatedAt(tally, now) };
}

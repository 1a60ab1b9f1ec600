import { clamp } from '../numbers';
import { PRAYER_NAMES } from '../prayer/types';
import type { SyncedRecord } from '../records';

export const QADA_PRAYERS = [...PRAYER_NAMES, 'witr'] as const;
export type QadaPrayer = (typeof QADA_PRAYERS)[number];

/** The range of both counts of a tally. The maximum exceeds a century of days. */
export const QADA_COUNT_RANGE = { min: 0, max: 50_000 };

export interface QadaTally {
  owed: number;
  /** How many have been made up. */
  completed: number;
}

export interface QadaRecord extends SyncedRecord, QadaTally {
  id: QadaPrayer;
}

export const EMPTY_TALLY: QadaTally = { owed: 0, completed: 0 };

function clampCount(count: number): number {
  return clamp(count, QADA_COUNT_RANGE.min, QADA_COUNT_RANGE.max);
}

/** Either difference may be negative. */
export function addToTally(tally: QadaTally, { owed = 0, completed = 0 }: Partial<QadaTally>): QadaTally {
  return { owed: clampCount(tally.owed + owed), completed: clampCount(tally.completed + completed) };
}

export function completeOnePrayer(tally: QadaTally): QadaTally {
  return tally.owed === 0 ? tally : addToTally(tally, { owed: -1, completed: 1 });
}

export function sumTallies(tallies: readonly QadaTally[]): QadaTally {
  return tallies.reduce(
    (sum, { owed, completed }) => ({ owed: sum.owed + owed, completed: sum.completed + completed }),
    EMPTY_TALLY,
  );
}

/** From 0 to 1. An empty tally gives 0. */
export function getCompletedFraction({ owed, completed }: QadaTally): number {
  return completed === 0 ? 0 : completed / (owed + completed);
}

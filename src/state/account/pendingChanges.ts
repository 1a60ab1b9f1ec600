import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Tally } from '../../domain/counter/tally';
import { getYearMonth, type IsoDate } from '../../domain/dates';
import type { SyncedRecord } from '../../domain/records';
import { isPending } from '../../domain/sync/pending';
import { getRecordKey } from '../../domain/sync/protocol';
import type { Change } from '../../domain/sync/schemas';
import type { RootState } from '../types';
import { SYNCED_SLICES } from './syncedSlices';

// Memoized per table and per month, so that unchanged history is scanned only once.
const listPendingInTable = weakMapMemoize((table: Record<string, SyncedRecord>) =>
  Object.values(table).filter(isPending),
);
const listPendingInMonth = weakMapMemoize((tallies: readonly Tally[]) => tallies.filter(isPending));

/** Ordered by month, newest first, so that a page rewrites few months here and on other devices. */
function* iteratePendingTallies({ tallies: { journal, months } }: RootState): Generator<Tally> {
  yield* journal.filter(isPending);
  const journalIds = new Set(journal.map(({ id }) => id));
  for (const month of Object.keys(months).sort().reverse()) {
    for (const tally of listPendingInMonth(months[month] ?? [])) {
      if (!journalIds.has(tally.id)) yield tally;
    }
  }
}

function* iteratePendingChanges(state: RootState): Generator<Change> {
  for (const { name, selectTable } of SYNCED_SLICES) {
    for (const record of listPendingInTable(selectTable(state))) yield { collection: name, record };
  }
  for (const record of iteratePendingTallies(state)) yield { collection: 'tallies', record };
}

function isRejected({ syncStatus }: RootState, { collection, record }: Change): boolean {
  return syncStatus.rejectedVersions[getRecordKey(collection, record.id)] === record.updatedAt;
}

/** Up to `maxCount` pending changes, without those that were rejected. */
export function selectUploadableChanges(state: RootState, maxCount: number): Change[] {
  const changes = [];
  for (const change of iteratePendingChanges(state)) {
    if (!isRejected(state, change)) changes.push(change);
    if (changes.length === maxCount) break;
  }
  return changes;
}

export function selectHasUploadableChanges(state: RootState): boolean {
  return selectUploadableChanges(state, 1).length > 0;
}

export function selectHasRejectedChanges(state: RootState): boolean {
  if (Object.keys(state.syncStatus.rejectedVersions).length === 0) return false;
  return [...iteratePendingChanges(state)].some((change) => isRejected(state, change));
}

/** The earliest month that has a pending tally now, or can get one from a tap. */
export function selectFirstPendingMonth(state: RootState, today: IsoDate): string {
  let firstDate = today;
  for (const { date } of iteratePendingTallies(state)) {
    if (date < firstDate) firstDate = date;
  }
  return getYearMonth(firstDate);
}

/** The fields that let a record be merged between devices: the newest `updatedAt` wins. */
export interface SyncedRecord {
  id: string;
  /** Epoch milliseconds. */
  updatedAt: number;
  deleted: boolean;
  /** The `updatedAt` that the server last acknowledged. The record needs uploading while they differ. */
  syncedAt?: number;
}

export type RecordFields<T extends SyncedRecord> = Omit<T, 'updatedAt' | 'deleted' | 'syncedAt'>;

/** Always exceeds the previous version's timestamp, even if the clock has moved backwards. */
export function getNextUpdatedAt(previous: SyncedRecord | undefined, now: number): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

/** `base` with each record of `replacements` replacing the one with its id, or appended. */
export function replaceRecords<T extends SyncedRecord>(base: readonly T[], replacements: readonly T[]): T[] {
  const replacedIds = new Set(replacements.map((record) => record.id));
  return [...base.filter((record) => !replacedIds.has(record.id)), ...replacements];
}

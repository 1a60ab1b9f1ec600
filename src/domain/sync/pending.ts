import type { SyncedRecord } from '../records';

/** Whether the server has yet to acknowledge this version of the record. */
export function isPending(record: SyncedRecord): boolean {
  return record.syncedAt !== record.updatedAt;
}

export function markSynced<T extends SyncedRecord>(record: T): T {
  return { ...record, syncedAt: record.updatedAt };
}

export function markPending<T extends SyncedRecord>(record: T): T {
  return { ...record, syncedAt: undefined };
}

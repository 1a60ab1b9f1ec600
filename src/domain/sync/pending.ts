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

/**
 * The records to store after a response. A local record that the server has not seen, such as one edited
 * during the request, is left pending: its upload makes the server decide the conflict.
 */
export function reconcileRecords<T extends SyncedRecord>(
  localRecords: Record<string, T>,
  acknowledgedRecords: readonly T[],
  receivedRecords: readonly T[],
): T[] {
  const replacements = new Map<string, T>();
  for (const record of acknowledgedRecords) {
    if (localRecords[record.id]?.updatedAt === record.updatedAt)
      replacements.set(record.id, markSynced(record));
  }
  for (const record of receivedRecords) {
    const localRecord = replacements.get(record.id) ?? localRecords[record.id];
    if (!localRecord || !isPending(localRecord)) replacements.set(record.id, markSynced(record));
  }
  return [...replacements.values()];
}

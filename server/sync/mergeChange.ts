import type { Change } from '../../src/domain/sync/schemas';

/** Orders one session's uploads of a record: by the request's `cursor`, then by the `updatedAt` that it sent. */
interface UploadPosition {
  cursor: number;
  updatedAt: number;
}

export interface StoredChange {
  /** The serialised Change. */
  json: string;
  /** By session id: the last upload accepted from that session. */
  lastUploads: Record<number, UploadPosition>;
}

export interface MergeContext {
  sessionId: number;
  cursor: number;
  now: number;
}

/** Without this check, a repeated or delayed request with a future `updatedAt` would win by arriving last. */
function isReplay(upload: UploadPosition, lastUpload: UploadPosition | undefined): boolean {
  if (!lastUpload) return false;
  if (upload.cursor === lastUpload.cursor) return upload.updatedAt <= lastUpload.updatedAt;
  return upload.cursor < lastUpload.cursor || upload.updatedAt === lastUpload.updatedAt;
}

/** Replaces a future `updatedAt` with `arrivalTime`, so that a wrong clock cannot outrank later edits. */
function clampUpdatedAt(change: Change, arrivalTime: number): Change {
  // Only one device counts into a tally, so `updatedAt` orders its versions whatever that device's clock says.
  if (change.collection === 'tallies' || change.record.updatedAt <= arrivalTime) return change;
  return { ...change, record: { ...change.record, updatedAt: arrivalTime } };
}

/** Returns what to store for the record, or null if `stored` wins. */
export function mergeChange(
  stored: StoredChange | undefined,
  uploadedChange: Change,
  { sessionId, cursor, now }: MergeContext,
): StoredChange | null {
  const upload = { cursor, updatedAt: uploadedChange.record.updatedAt };
  if (isReplay(upload, stored?.lastUploads[sessionId])) return null;

  const storedUpdatedAt = stored ? (JSON.parse(stored.json) as Change).record.updatedAt : -1;
  // The clocks of two server processes can differ.
  const change = clampUpdatedAt(uploadedChange, Math.max(now, storedUpdatedAt + 1));
  const { updatedAt } = change.record;
  const json = JSON.stringify(change);
  // The smaller JSON text prefers a live record to a deleted one, and a default counter's earlier run.
  const winsTie = stored !== undefined && json < stored.json;
  const isWinner = updatedAt === storedUpdatedAt ? winsTie : updatedAt > storedUpdatedAt;
  return isWinner ? { json, lastUploads: { ...stored?.lastUploads, [sessionId]: upload } } : null;
}

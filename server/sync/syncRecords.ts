import { getRecordKey } from '../../src/domain/sync/protocol';
import { parseChange, type SyncRequest, type SyncResponse } from '../../src/domain/sync/schemas';
import { createUnauthorizedError } from '../auth/authentication';
import type { ActiveSession } from '../auth/sessionRepository';
import type { Database } from '../database/schema';
import { mergeUploads, type Upload } from './mergeUploads';
import { RecordRepository } from './recordRepository';

function parseUploads(changes: unknown[]): { uploads: Upload[]; rejections: SyncResponse['rejections'] } {
  const uploadsByKey = new Map<string, Upload>();
  const rejections = [];
  for (const [index, input] of changes.entries()) {
    const result = parseChange(input);
    if (!result.ok) {
      rejections.push({ index, reason: result.reason });
      continue;
    }
    const { change } = result;
    const key = getRecordKey(change.collection, change.record.id);
    if (uploadsByKey.has(key)) rejections.push({ index, reason: 'id: Duplicate within the request' });
    else uploadsByKey.set(key, { index, key, change });
  }
  return { uploads: [...uploadsByKey.values()], rejections };
}

/** Merges the request's changes and reads the next page. Resolves only after the commit. */
export function syncRecords(
  database: Database,
  session: ActiveSession,
  request: SyncRequest,
  now: number,
): Promise<Omit<SyncResponse, 'entitlement'>> {
  const { uploads, rejections } = parseUploads(request.changes);

  return database.transaction().execute(async (transaction) => {
    const repository = new RecordRepository(transaction, session.accountId);
    const totals = await repository.lockAccount();
    if (!totals) throw createUnauthorizedError();

    // A cursor past the last version means that the database was restored from a backup.
    const cursor = request.cursor > totals.lastVersion ? 0 : request.cursor;
    // Reading before writing keeps the client's own changes out of the page.
    const page = await repository.readPage(cursor, totals.lastVersion);
    const hasMore = page.endVersion < totals.lastVersion;

    const uploadedKeys = new Set(uploads.map(({ key }) => key));
    const storedRows = await repository.findRows([...uploadedKeys]);
    const context = { sessionId: session.id, cursor: Math.min(request.cursor, totals.lastVersion), now };
    const merge = mergeUploads(uploads, storedRows, totals, context);
    await repository.writeRows(merge.changedRows, merge.totals);

    const rows = [...page.rows.filter(({ key }) => !uploadedKeys.has(key)), ...merge.correctedRows];
    return {
      cursor: hasMore ? page.endVersion : merge.totals.lastVersion,
      hasMore,
      changes: rows.map((row) => JSON.parse(row.json)),
      rejections: [...rejections, ...merge.rejections],
    };
  });
}

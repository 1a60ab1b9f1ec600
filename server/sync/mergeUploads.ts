import type { Change, SyncResponse } from '../../src/domain/sync/schemas';
import { mergeChange, type MergeContext } from './mergeChange';
import type { AccountTotals, RecordRow } from './recordRepository';

/** About 350,000 tallies. */
const MAX_STORED_LENGTH = 100_000_000;

/** A valid change, and its index in the request. */
export interface Upload {
  index: number;
  key: string;
  change: Change;
}

interface MergeResult {
  totals: AccountTotals;
  changedRows: RecordRow[];
  /** The rows that differ from what the client uploaded, and that it must therefore receive. */
  correctedRows: RecordRow[];
  rejections: SyncResponse['rejections'];
}

/** `uploads` must have unique keys. */
export function mergeUploads(
  uploads: Upload[],
  storedRows: RecordRow[],
  storedTotals: AccountTotals,
  context: MergeContext,
): MergeResult {
  const storedRowsByKey = new Map(storedRows.map((row) => [row.key, row]));
  const result: MergeResult = { totals: storedTotals, changedRows: [], correctedRows: [], rejections: [] };

  for (const { index, key, change } of uploads) {
    let row = storedRowsByKey.get(key);
    const merged = mergeChange(row, change, context);
    if (merged) {
      const storedLength = result.totals.storedLength + merged.json.length - (row?.json.length ?? 0);
      if (storedLength > MAX_STORED_LENGTH) {
        result.rejections.push({ index, reason: 'The account has reached its storage limit' });
        continue;
      }
      result.totals = { storedLength, lastVersion: result.totals.lastVersion + 1 };
      row = { ...merged, key, version: result.totals.lastVersion };
      result.changedRows.push(row);
    }
    if (row && row.json !== JSON.stringify(change)) result.correctedRows.push(row);
  }
  return result;
}

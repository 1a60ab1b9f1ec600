import type { DhikrId } from '../../domain/counter/dhikrId';
import { getTallyId, type Tally } from '../../domain/counter/tally';
import { assertFormatVersion, FORMAT_VERSION, isObject } from './format';

// Rows take under half the space of objects, and Android limits the total size of AsyncStorage.
type TallyRow = [
  date: string,
  deviceId: string,
  runKey: string,
  dhikrId: DhikrId,
  label: string,
  count: number,
  completedAt: number,
  updatedAt: number,
  deleted: number,
  isSynced: number,
];
const COLUMN_COUNT = 10;
const STRING_COLUMN_COUNT = 5;

function isTallyRow(row: unknown): row is TallyRow {
  return (
    Array.isArray(row) &&
    row.length === COLUMN_COUNT &&
    row.every((value, index) => typeof value === (index < STRING_COLUMN_COUNT ? 'string' : 'number'))
  );
}

export function encodeTallies(tallies: readonly Tally[]): string {
  const rows = tallies.map((tally): TallyRow => [
    tally.date,
    tally.deviceId,
    tally.runKey,
    tally.dhikrId,
    tally.label,
    tally.count,
    tally.completedAt ?? 0,
    tally.updatedAt,
    Number(tally.deleted),
    Number(tally.syncedAt === tally.updatedAt),
  ]);
  return JSON.stringify({ version: FORMAT_VERSION, rows });
}

export function decodeTallies(json: unknown): Tally[] {
  if (!isObject(json) || !Array.isArray(json.rows)) throw new Error('Expected an object with a rows array');
  assertFormatVersion(json.version);
  return json.rows.map((row: unknown, rowIndex) => {
    if (!isTallyRow(row)) throw new Error(`Malformed tally at row index ${rowIndex}`);
    const [date, deviceId, runKey, dhikrId, label, count, completedAt, updatedAt, deleted, isSynced] = row;
    return {
      id: getTallyId({ date, deviceId, runKey, dhikrId }),
      date,
      deviceId,
      runKey,
      dhikrId,
      label,
      count,
      completedAt: completedAt === 0 ? null : completedAt,
      updatedAt,
      deleted: deleted === 1,
      syncedAt: isSynced === 1 ? updatedAt : undefined,
    };
  });
}

import type { MemoRecord } from '../../domain/memorisation/record';
import { createRecordSlice, type RecordTable } from '../recordSlice';

export const memoRecords = createRecordSlice<'memoRecords', MemoRecord>('memoRecords');

export function selectActiveMemoCount(state: { memoRecords: RecordTable<MemoRecord> }): number {
  return memoRecords.selectAll(state).filter((record) => record.active).length;
}

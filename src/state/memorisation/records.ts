import type { MemoRecord } from '../../domain/memorisation/record';
import { createRecordSlice } from '../recordSlice';

export const memoRecords = createRecordSlice<'memoRecords', MemoRecord>('memoRecords');

import type { Bookmark, ReadingPosition } from '../../domain/quran/records';
import { createRecordSlice } from '../recordSlice';

export const bookmarks = createRecordSlice<'bookmarks', Bookmark>('bookmarks');
export const readingPositions = createRecordSlice<'readingPositions', ReadingPosition>('readingPositions');

import { createSelector } from '@reduxjs/toolkit';
import { hasVerse } from '../../content/quran';
import type { VerseKey } from '../../domain/quran/types';
import { compareVerseKeys, formatVerseKey } from '../../domain/quran/verseKey';
import type { AppThunk, RootState, Undo } from '../types';
import { bookmarks } from './records';

/** In mushaf order. A synced record that names no verse is omitted. */
export const selectBookmarks = createSelector([bookmarks.selectAll], (records) =>
  records.filter(hasVerse).sort(compareVerseKeys),
);

export function selectIsBookmarked(state: RootState, verse: VerseKey): boolean {
  return bookmarks.selectById(state, formatVerseKey(verse)) !== undefined;
}

export function addBookmark({ surah, ayah }: VerseKey): AppThunk<Undo> {
  return bookmarks.saveRecord({ id: formatVerseKey({ surah, ayah }), surah, ayah });
}

export function removeBookmark(verse: VerseKey): AppThunk<Undo> {
  return bookmarks.deleteRecord(formatVerseKey(verse));
}

import { createSelector } from '@reduxjs/toolkit';
import { hasVerse } from '../../content/quran';
import { getPositionId, type ReaderScope, type ReadingPosition } from '../../domain/quran/records';
import type { VerseKey } from '../../domain/quran/types';
import type { AppThunk, RootState, Undo } from '../types';
import { readingPositions } from './records';

/** The position that any reader saved last. A synced record that names no verse is ignored. */
export const selectLatestPosition = createSelector(
  [readingPositions.selectAll],
  (positions) => positions.filter(hasVerse).sort((first, second) => second.updatedAt - first.updatedAt)[0],
);

/** Undefined if `scope` was never opened or was read to its end. */
export function selectResumePosition(state: RootState, scope: ReaderScope): ReadingPosition | undefined {
  const position = readingPositions.selectById(state, getPositionId(scope));
  return position && !position.finished && hasVerse(position) ? position : undefined;
}

export function savePosition(
  scope: ReaderScope,
  { surah, ayah }: VerseKey,
  { finished = false } = {},
): AppThunk<Undo> {
  return readingPositions.saveRecord({ id: getPositionId(scope), reader: scope.kind, surah, ayah, finished });
}

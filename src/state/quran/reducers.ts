import { bookmarks, readingPositions } from './records';

export const quranReducers = { bookmarks: bookmarks.reducer, readingPositions: readingPositions.reducer };

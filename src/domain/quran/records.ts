import type { SyncedRecord } from '../records';
import type { VerseKey } from './types';

/** The id is the verse key, such as `2:255`. */
export interface Bookmark extends SyncedRecord, VerseKey {}

export const READER_KINDS = ['surah', 'juz', 'mushaf'] as const;
export type ReaderKind = (typeof READER_KINDS)[number];

export interface VerseScope {
  kind: 'surah' | 'juz';
  number: number;
}

/** What a reader has open. Each surah, each juz and the mushaf keeps a position of its own. */
export type ReaderScope = VerseScope | { kind: 'mushaf' };

/** The id is `surah:<number>`, `juz:<number>` or `mushaf`. */
export interface ReadingPosition extends SyncedRecord, VerseKey {
  reader: ReaderKind;
  /** True if the last verse was in view. A finished surah or juz reopens at its start. */
  finished: boolean;
}

export function getPositionId(scope: ReaderScope): string {
  return scope.kind === 'mushaf' ? scope.kind : `${scope.kind}:${scope.number}`;
}

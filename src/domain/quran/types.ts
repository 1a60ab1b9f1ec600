import type { LocalizedText } from '../language';

export interface Surah {
  number: number;
  name: LocalizedText;
  verseCount: number;
  revelation: 'meccan' | 'medinan';
}

/** `vird` marks a model-translated meaning written for this app. */
export type MeaningEdition = 'elmalili' | 'rowwad' | 'vird';

export interface VerseKey {
  surah: number;
  ayah: number;
}

/** Inclusive, 1-based. Word indexes skip pause marks and apply to the first and last verse. */
export interface VerseRange {
  surah: number;
  fromAyah: number;
  toAyah: number;
  fromWord?: number;
  toWord?: number;
}

/** The editions that a user can choose. */
export type SelectableEdition = Exclude<MeaningEdition, 'vird'>;

/** `fromAyah` differs from `toAyah` where the edition translates two verses as one text. */
export interface VerseMeaning {
  text: string;
  edition: MeaningEdition;
  fromAyah: number;
  toAyah: number;
}

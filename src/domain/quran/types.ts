import type { LocalizedText } from '../language';

export interface Surah {
  number: number;
  name: LocalizedText;
  /** The vocalised Arabic name, for display in the Quran font. */
  arabicTitle: string;
  /** The Turkish meaning of the name. */
  nameMeaning: string;
  verseCount: number;
  revelation: 'meccan' | 'medinan';
  firstPage: number;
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

export type MarkKind = 'pause' | 'sajdah' | 'hizb';

export interface Verse extends VerseKey {
  juz: number;
  page: number;
  arabic: string;
  reading: string;
  /** The default edition's text. Screens read it through `getVerseMeaning`. */
  meaning: string;
  edition: MeaningEdition;
  /** Present if `meaning` covers two verses. */
  mergedAyahs?: [fromAyah: number, toAyah: number];
  /** Rowwad's text or its replacement. Present only if `meaning` is Elmalılı's. */
  alternative?: Pick<VerseMeaning, 'text' | 'edition'>;
  marks: MarkKind[];
}

/** One range for each surah in a juz or on a page. */
export type Segments = [VerseRange, ...VerseRange[]];

export interface Juz {
  number: number;
  firstPage: number;
  segments: Segments;
}

/** `juz` and `hizb` (1-60) are those of the page's first verse. */
export interface MushafPage {
  number: number;
  juz: number;
  hizb: number;
  segments: Segments;
}

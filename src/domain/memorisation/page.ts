import type { MeaningEdition } from '../quran/types';

export interface MemoLine {
  text: string;
  /** `reading` transliterates the Arabic above it; `latin` is a custom text in Latin letters. */
  kind: 'arabic' | 'reading' | 'latin';
  /** If set, a verse end with this number is drawn after the text. */
  ayah?: number;
}

/** A verse, a dua or a custom text. `meaning` is never hidden. */
export interface MemoParagraph<Line = MemoLine> {
  lines: Line[];
  meaning: string;
  /** Within a juz: the surah that begins with this verse. */
  startedSurah?: number;
}

export interface MemoPage {
  paragraphs: MemoParagraph[];
  /** The editions to credit for the meanings. */
  editions: MeaningEdition[];
}

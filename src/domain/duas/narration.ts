import type { LocalizedText } from '../language';

export type HadithCollection = 'bukhari' | 'muslim' | 'abudawud' | 'tirmidhi' | 'nasai' | 'ibnmajah';
export type Grade = 'sahih' | 'hasan' | 'weak';

export interface Narration {
  collection: HadithCollection;
  number: number;
  book: number;
  /** Null where the chapter cannot be confirmed; the citation then omits it. */
  chapter: number | null;
  grade: Grade;
}

/** A narrated text with its citation: a daily hadith, a surah virtue or a voluntary prayer's source. */
export interface NarratedText {
  arabic: string;
  meaning: string;
  narration: Narration;
  citation: LocalizedText;
}

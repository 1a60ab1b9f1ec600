import type { Narration } from '../duas/narration';
import type { LocalizedText } from '../language';

/** One of the 99 Beautiful Names. */
export interface Name {
  /** 1 to 99, in the order of Tirmidhi 3507. */
  index: number;
  arabic: string;
  reading: string;
  meaning: LocalizedText;
  /** The customary dhikr count: the name's abjad value. */
  count: number;
}

export interface NamesSource {
  narration: Narration;
  citation: LocalizedText;
  /** States that the counts rest on custom. */
  note: LocalizedText;
}

import type { NarratedText } from '../duas/narration';
import type { LocalizedText } from '../language';

export interface Virtue extends NarratedText {
  /** A merit praises the surah; a recitation reports when the Prophet recited it. */
  kind: 'merit' | 'recitation';
  /** Every surah that the narration is about, in ascending order. */
  surahs: number[];
  /** Context for the wording or the grade, shown under the narration. */
  notes: LocalizedText[];
}

import type { LocalizedText } from '../language';
import type { MeaningEdition, VerseKey } from '../quran/types';

export interface DailyVerse extends VerseKey {
  arabic: string;
  meaning: string;
  /** The edition to credit for `meaning`. */
  edition: MeaningEdition;
  reference: LocalizedText;
}

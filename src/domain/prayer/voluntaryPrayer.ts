import type { NarratedText } from '../duas/narration';
import type { LocalizedText } from '../language';
import type { VoluntaryWindowKey } from './windows';

export type VoluntaryPrayerId =
  | 'tahajjud'
  | 'ishraq'
  | 'duha'
  | 'awwabin'
  | 'tarawih'
  | 'tasbih'
  | 'tahiyyatAlMasjid'
  | 'afterWudu'
  | 'istikhara'
  | 'tawba'
  | 'haja';

export interface VoluntaryPrayer {
  id: VoluntaryPrayerId;
  name: LocalizedText;
  /** `anyPermitted` has no window of its own: see the note of KerahatNarration. */
  window: VoluntaryWindowKey | 'anyPermitted';
  isRamadanOnly?: true;
  /** The number of rak'ahs as a phrase, because most prayers allow a range. */
  rakahs: LocalizedText;
  /** How it is prayed in the Hanafi school. */
  instructions: LocalizedText;
  /** States which details rest on custom or on a weak narration. */
  note?: LocalizedText;
  source: NarratedText;
}

export interface KerahatNarration extends NarratedText {
  /** The other times at which no voluntary prayer is offered. */
  note: LocalizedText;
}

import type { VoluntaryPrayer } from '../../src/domain/prayer/voluntaryPrayer';
import type { NarratedEntry } from '../narration/narratedEntry';

export interface VoluntaryPrayerEntry extends Omit<VoluntaryPrayer, 'source'> {
  source: NarratedEntry;
}

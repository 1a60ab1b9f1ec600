import type { LocalizedText } from '../../src/domain/language';
import type { NarratedEntry } from '../narration/narratedEntry';

export interface VirtueEntry extends NarratedEntry {
  surahs: number[];
  notes?: LocalizedText[];
}

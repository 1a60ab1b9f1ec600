import type { NarratedText } from '../../src/domain/duas/narration';
import { formatCitation } from './citation';

export type NarratedEntry = Omit<NarratedText, 'citation'>;

export function addCitation<Entry extends NarratedEntry>(entry: Entry): Entry & NarratedText {
  return { ...entry, citation: formatCitation(entry.narration) };
}

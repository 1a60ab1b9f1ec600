import type { LocalizedText } from '../language';
import type { ArabicPassage } from '../passage';
import type { MeaningEdition, VerseKey } from '../quran/types';
import type { NarratedText, Narration } from './narration';

/** The categories that also run in the counter as guided sequences. */
export const SEQUENCE_IDS = ['morning', 'evening', 'tesbihat'] as const;
export type SequenceId = (typeof SEQUENCE_IDS)[number];

export function isSequenceId(id: string): id is SequenceId {
  return SEQUENCE_IDS.some((sequenceId) => sequenceId === id);
}

export type DuaCategoryId =
  | SequenceId
  | 'dhikr'
  | 'salawat'
  | 'protection'
  | 'healing'
  | 'prophets'
  | 'friday'
  | 'sleep'
  | 'meals'
  | 'home'
  | 'worship'
  | 'travel'
  | 'distress'
  | 'forgiveness'
  | 'guidance'
  | 'nature'
  | 'bereavement';

export type NarrationSource = Pick<NarratedText, 'narration' | 'citation'>;

export interface Dua {
  id: string;
  /** The primary category; others can list the dua too. */
  category: DuaCategoryId;
  /** `title`, `meaning` and `source` are Turkish. */
  title: string;
  arabicTitle: string;
  arabic: string;
  reading: string;
  meaning: string;
  /** The edition to credit for `meaning`; `vird` is model-translated. */
  meaningEdition: MeaningEdition;
  source: string;
  arabicSource: string;
  defaultCount?: number;
  narration?: Narration;
  /** For a Quranic text: `arabic` split by verse. `ayah` is absent where the text ends inside a verse. */
  verses?: ArabicPassage[];
  /** For a Quranic text: the verse in which it starts. */
  firstVerse?: VerseKey;
  /** When the dua is said, and whether its count or wording rests on custom. */
  note?: LocalizedText;
  /** The narration that supports `note`. */
  noteSource?: NarrationSource;
  /** A section heading within the primary category, such as a prophet's name. */
  group?: LocalizedText;
  /** Search terms that the title lacks. */
  keywords?: string[];
}

/** An entry of a category, or a step of a sequence. */
export interface DhikrItem {
  dhikrId: `dua:${string}` | `surah:${number}`;
  count: number;
}

export interface DuaCategory {
  id: DuaCategoryId;
  title: LocalizedText;
  items: DhikrItem[];
  /** What the selection, order and counts rest on, where the items' own sources do not say. */
  note?: LocalizedText;
  /** The narrations that put the items `dhikrIds` in this category, or give them their count here. */
  sources: (NarrationSource & { dhikrIds: DhikrItem['dhikrId'][] })[];
}

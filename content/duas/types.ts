import type { Narration } from '../../src/domain/duas/narration';
import type { DhikrItem, DuaCategoryId } from '../../src/domain/duas/types';
import type { LocalizedText } from '../../src/domain/language';
import type { VerseRange } from '../../src/domain/quran/types';

/** An excerpt of a hadith that says when or how often a text is recited. */
export interface Evidence {
  arabic: string;
  narration: Narration;
}

interface BaseDuaEntry {
  /** Kebab-case. Saved counters and links refer to it, so it never changes. */
  id: string;
  title: LocalizedText;
  /** Turkish, model-translated. */
  meaning: string;
  /** The counter's default target. */
  count?: number;
  /** Set when no narration states `count`. The build then says so in the note. */
  isCountCustomary?: true;
  note?: LocalizedText;
  /** Supports `note` and `count`, where the text's own source does not. */
  evidence?: Evidence;
  group?: LocalizedText;
  keywords?: string[];
}

export interface QuranicDuaEntry extends BaseDuaEntry {
  range: VerseRange;
}

export interface NarratedDuaEntry extends BaseDuaEntry {
  arabic: string;
  narration: Narration;
  /** Every difference between the recited and the narrated wording. The source line shows `description`. */
  adaptation?: { description: LocalizedText; substitutions: { recited: string; narrated: string }[] };
}

/** A wording that is recited by custom and has no narration. */
export interface CustomaryDuaEntry extends BaseDuaEntry {
  arabic: string;
  source: LocalizedText;
}

export type DuaEntry = QuranicDuaEntry | NarratedDuaEntry | CustomaryDuaEntry;

export interface ItemEntry {
  dhikrId: DhikrItem['dhikrId'];
  /** Defaults to the dua's own count, else 1. */
  count?: number;
  evidence?: Evidence;
}

export interface CategoryEntry {
  id: DuaCategoryId;
  title: LocalizedText;
  /** The duas whose primary category this is. */
  entries: DuaEntry[];
  /** Listed after `entries`. An item that names one of `entries` moves it to the item's index. */
  items?: ItemEntry[];
  note?: LocalizedText;
}

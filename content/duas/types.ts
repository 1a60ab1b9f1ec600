import type { Narration } from '../../src/domain/duas/narration';
import type { LocalizedText } from '../../src/domain/language';
import type { VerseRange } from '../../src/domain/quran/types';

interface BaseDuaEntry {
  /** Kebab-case. Saved counters and links refer to it, so it never changes. */
  id: string;
  title: LocalizedText;
  /** The counter's default target. */
  count?: number;
  note?: LocalizedText;
  group?: LocalizedText;
  keywords?: string[];
}

export interface QuranicDuaEntry extends BaseDuaEntry {
  range: VerseRange;
  /** Replaces the edition's meaning, which covers whole verses only. */
  meaning?: string;
}

export interface NarratedDuaEntry extends BaseDuaEntry {
  arabic: string;
  meaning: string;
  narration: Narration;
  /** Set when the narration does not state `count`. The build then says so in the note. */
  isCountCustomary?: true;
  /** For an evening text that the narration only implies: each evening phrase, with the narrated one. */
  eveningSubstitutions?: { evening: string; narrated: string }[];
}

/** A wording that is recited by custom and has no narration. */
export interface CustomaryDuaEntry extends BaseDuaEntry {
  arabic: string;
  meaning: string;
  source: LocalizedText;
}

export type DuaEntry = QuranicDuaEntry | NarratedDuaEntry | CustomaryDuaEntry;

import type { LocalizedText } from '../language';

/** `arabic` and `reading` are absent when `JawshanInfo.hasArabic` is false. */
export interface JawshanLine {
  arabic?: string;
  reading?: string;
  /** Turkish, model-translated. */
  meaning: string;
}

export interface JawshanChapter {
  number: number;
  /** Only the first chapter has one. */
  basmala?: JawshanLine;
  invocations: JawshanLine[];
  refrain: JawshanLine;
}

export type JawshanPage =
  { kind: 'chapters'; chapters: JawshanChapter[] } | { kind: 'closing'; lines: JawshanLine[] };

export interface JawshanInfo {
  /** False if the build lacked either pinned file; the pages then hold meanings only. */
  hasArabic: boolean;
  source: LocalizedText;
}

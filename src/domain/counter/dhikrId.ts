import { foldText } from '../text/normalize';

export const REF_TYPES = ['surah', 'dua', 'name', 'free'] as const;
export type RefType = (typeof REF_TYPES)[number];

/** Identifies a dhikr wherever it is counted: `surah:112`, `dua:subhanallah`, `name:33`, `free:<name>`. */
export type DhikrId = `${RefType}:${string}`;

/** `label` is the name that the user gave a free dhikr, and empty for every other. */
export interface DhikrRef {
  dhikrId: DhikrId;
  label: string;
}

export interface CountableDhikr extends DhikrRef {
  /** The target until the user sets one. */
  defaultTarget: number;
}

export const MAX_LABEL_LENGTH = 60;

/** Spellings of one name (case, accents, spacing) give one id. The unnamed counter is `free:`. */
export function getFreeDhikrId(label: string): DhikrId {
  return `free:${foldText(label).replaceAll(' ', '')}`;
}

export function splitDhikrId(dhikrId: DhikrId): { refType: RefType; refId: string } {
  const separatorIndex = dhikrId.indexOf(':');
  return { refType: dhikrId.slice(0, separatorIndex) as RefType, refId: dhikrId.slice(separatorIndex + 1) };
}

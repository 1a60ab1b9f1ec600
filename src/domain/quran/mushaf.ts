import type { VerseKey } from './types';

export const SURAH_COUNT = 114;
export const JUZ_COUNT = 30;
export const PAGE_COUNT = 604;

const AL_FATIHA = 1;
const AT_TAWBA = 9;

/** The basmala is verse 1 of al-Fatiha and is absent from at-Tawba. */
export function hasBasmalaLine(surah: number): boolean {
  return surah !== AL_FATIHA && surah !== AT_TAWBA;
}

/** What precedes a verse in flowing text. The basmala of al-Fatiha keeps a line of its own. */
export function getVerseSeparator({ surah, ayah }: VerseKey): string {
  return surah === AL_FATIHA && ayah === 2 ? '\n' : ' ';
}

export function isPageNumber(page: number): boolean {
  return Number.isInteger(page) && page >= 1 && page <= PAGE_COUNT;
}

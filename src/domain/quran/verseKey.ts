import type { VerseKey, VerseRange } from './types';

export function formatVerseKey({ surah, ayah }: VerseKey): string {
  return `${surah}:${ayah}`;
}

/** Orders verses as the mushaf does. */
export function compareVerseKeys(first: VerseKey, second: VerseKey): number {
  return first.surah - second.surah || first.ayah - second.ayah;
}

export function isInRange({ surah, ayah }: VerseKey, range: VerseRange): boolean {
  return surah === range.surah && ayah >= range.fromAyah && ayah <= range.toAyah;
}

/** `5` for a single number, `5–9` otherwise. */
export function formatNumberRange(first: number, last: number): string {
  return first === last ? `${first}` : `${first}–${last}`;
}

import { toAsciiDigits } from '../../text/digits';
import type { Surah, VerseKey } from '../types';
import { createNameKeys, findSurahsByName, findVerseByName } from './names';
import { foldWords } from './searchKey';

export type SearchError =
  | { kind: 'surahOutOfRange'; surahNumber: number }
  | { kind: 'ayahOutOfRange'; surah: Surah; ayah: number }
  | { kind: 'queryTooLong'; maxLength: number };

export interface ReferenceResult {
  /** Best match first. */
  surahs: Surah[];
  /** The verse that the query names, as in "2:255", "bakara 255" or "ayetel kürsi". */
  reference: VerseKey | null;
  error: SearchError | null;
}

// The "-286" of "2:285-286" or "bakara 285-286". In "2-255" the hyphen separates surah and verse.
const RANGE_END = /([^\d\s]\s*\d+)\s*[-–]\s*\d+/;

function resolveAyah(surahs: Surah[], ayah: number | undefined): ReferenceResult {
  const [surah] = surahs;
  if (!surah || ayah === undefined) return { surahs, reference: null, error: null };
  if (ayah < 1 || ayah > surah.verseCount) {
    return { surahs, reference: null, error: { kind: 'ayahOutOfRange', surah, ayah } };
  }
  return { surahs, reference: { surah: surah.number, ayah }, error: null };
}

/** A range such as "2:285-286" resolves to its first verse. */
export function resolveReference(query: string, surahs: Surah[], surahNameKeys: string[][]): ReferenceResult {
  const text = foldWords(toAsciiDigits(query).replace(RANGE_END, '$1'));
  const [firstNumber, secondNumber] = (text.match(/\d+/g) ?? []).map(Number);
  const queryKeys = createNameKeys(text.replace(/\d+/g, ' '));

  if (firstNumber !== undefined && queryKeys.length === 0) {
    const surah = surahs[firstNumber - 1];
    if (surah) return resolveAyah([surah], secondNumber);
    return { surahs: [], reference: null, error: { kind: 'surahOutOfRange', surahNumber: firstNumber } };
  }

  const matches = findSurahsByName(queryKeys, surahs, surahNameKeys);
  if (firstNumber === undefined)
    return { surahs: matches, reference: findVerseByName(queryKeys), error: null };

  // "36 Yâsîn" and "Bakara 2/255" repeat the surah's number; "Yâsîn 36" names a verse.
  const repeatsSurahNumber =
    firstNumber === matches[0]?.number && (/^\d/.test(text) || secondNumber !== undefined);
  return resolveAyah(matches, repeatsSurahNumber ? secondNumber : firstNumber);
}

import type { SelectableEdition, Surah, VerseKey } from '../types';
import { findArabicMatches, findMeaningMatches } from './fullText';
import { resolveReference, type ReferenceResult } from './reference';
import { foldWords } from './searchKey';

interface SearchSources {
  surahs: Surah[];
  surahNameKeys: string[][];
  /** In order of preference. */
  editions: SelectableEdition[];
  /** One folded entry for each verse, in mushaf order. */
  loadIndex(name: SelectableEdition | 'arabic'): string[];
}

export interface VerseHit extends VerseKey {
  matchedIn: SelectableEdition | 'arabic';
}

export interface SearchResult extends ReferenceResult {
  /** At most MAX_HIT_COUNT. */
  hits: VerseHit[];
  totalHitCount: number;
}

export const MAX_HIT_COUNT = 100;
// Fits the longest verse, 2:282, pasted with its vowel marks.
const MAX_QUERY_LENGTH = 1_500;

/** Maps each matching verse's index to the text that matched, best match first. */
function findMatches(query: string, sources: SearchSources): Map<number, VerseHit['matchedIn']> {
  const matches = new Map<number, VerseHit['matchedIn']>();
  const addMatches = (indexes: number[], matchedIn: VerseHit['matchedIn']) => {
    for (const index of indexes) if (!matches.has(index)) matches.set(index, matchedIn);
  };
  const text = foldWords(query);
  if (/[\u0621-\u064A]{2}/.test(text)) {
    addMatches(findArabicMatches(query, sources.loadIndex('arabic')), 'arabic');
  } else if (/[a-z]{2}/.test(text)) {
    // Every edition is searched, because Elmalılı's spelling ("iyman", "kitab") is not what people type.
    const results = sources.editions.map((edition) => ({
      edition,
      ...findMeaningMatches(query, sources.loadIndex(edition)),
    }));
    for (const { edition, phrase } of results) addMatches(phrase, edition);
    for (const { edition, allTerms } of results) addMatches(allTerms, edition);
  }
  return matches;
}

function getVerseKey(verseIndex: number, surahs: Surah[]): VerseKey {
  let offset = verseIndex;
  for (const surah of surahs) {
    if (offset < surah.verseCount) return { surah: surah.number, ayah: offset + 1 };
    offset -= surah.verseCount;
  }
  throw new RangeError(`verseIndex=${verseIndex} is beyond the last verse.`);
}

export function runSearch(query: string, sources: SearchSources): SearchResult {
  if (query.length > MAX_QUERY_LENGTH) {
    const error = { kind: 'queryTooLong', maxLength: MAX_QUERY_LENGTH } as const;
    return { surahs: [], reference: null, error, hits: [], totalHitCount: 0 };
  }
  const matches = findMatches(query, sources);
  return {
    ...resolveReference(query, sources.surahs, sources.surahNameKeys),
    hits: [...matches]
      .slice(0, MAX_HIT_COUNT)
      .map(([verseIndex, matchedIn]) => ({ ...getVerseKey(verseIndex, sources.surahs), matchedIn })),
    totalHitCount: matches.size,
  };
}

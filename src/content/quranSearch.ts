import { findArabicHighlights, findHighlights, type TextRange } from '../domain/quran/search/fullText';
import { runSearch, type SearchResult, type VerseHit } from '../domain/quran/search/search';
import type { SelectableEdition, Verse, VerseMeaning } from '../domain/quran/types';
import { getVerse, getVerseMeaning, getVerses, listEditions, listSurahNameKeys, listSurahs } from './quran';

interface HitDetails {
  verse: Verse;
  /** From the edition that matched, which can differ from the preferred one. */
  meaning: VerseMeaning;
  /** Offsets into the text that matched: `verse.arabic` or `meaning.text`. */
  highlights: TextRange[];
}

const INDEX_LOADERS: Record<VerseHit['matchedIn'], () => string[]> = {
  arabic: () => require('../../assets/content/quran-search/arabic.json'),
  elmalili: () => require('../../assets/content/quran-search/elmalili.json'),
  rowwad: () => require('../../assets/content/quran-search/rowwad.json'),
};

/** Parses the indexes ahead of the first keystroke, while the keyboard opens. */
export function preloadSearchIndexes(): void {
  for (const loadIndex of Object.values(INDEX_LOADERS)) loadIndex();
  // Hits are in mushaf order, so the first rows nearly always come from al-Baqara, the largest file.
  getVerses(2);
}

/** Reads only the indexes. No surah file is parsed. */
export function searchQuran(query: string, preferredEdition: SelectableEdition): SearchResult {
  return runSearch(query, {
    surahs: listSurahs(),
    surahNameKeys: listSurahNameKeys(),
    editions: [...new Set([preferredEdition, ...listEditions()])],
    loadIndex: (name) => INDEX_LOADERS[name](),
  });
}

/** Parses the hit's surah, so call it only for rendered rows. */
export function getHitDetails(hit: VerseHit, query: string, preferredEdition: SelectableEdition): HitDetails {
  const verse = getVerse(hit);
  const meaning = getVerseMeaning(verse, hit.matchedIn === 'arabic' ? preferredEdition : hit.matchedIn);
  const highlights =
    hit.matchedIn === 'arabic'
      ? findArabicHighlights(verse.arabic, query)
      : findHighlights(meaning.text, query);
  return { verse, meaning, highlights };
}

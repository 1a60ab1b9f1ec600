import { createIndexEntry } from '../../src/domain/quran/search/fullText';
import { createNameKeys } from '../../src/domain/quran/search/names';
import { foldArabicWords, foldWords } from '../../src/domain/quran/search/searchKey';
import type { BuildContext } from '../context';
import { getElmaliliMeaning, getRowwadMeaning } from './meanings';
import { SURAH_NAMES } from './surahNames';
import { loadTanzilVerses, type TanzilVerse } from './tanzil';

export function buildSearchIndexes(context: BuildContext): void {
  const writeIndex = (name: string, foldVerse: (verse: TanzilVerse) => string) =>
    context.writeJson(`quran-search/${name}.json`, loadTanzilVerses().map(foldVerse).map(createIndexEntry));

  writeIndex('arabic', (verse) => foldArabicWords(verse.text));
  writeIndex('rowwad', (verse) => foldWords(getRowwadMeaning(verse).text));
  writeIndex('elmalili', (verse) => {
    const meaning = getElmaliliMeaning(context, verse);
    // A merged pair is indexed once, at its first verse.
    return meaning?.fromAyah === verse.ayah ? foldWords(meaning.text) : '';
  });
  const surahNameKeys = SURAH_NAMES.map(([turkishName, arabicTitle, , ...aliases]) => [
    ...new Set([turkishName, arabicTitle, ...aliases].flatMap(createNameKeys)),
  ]);
  context.writeJson('quran-search/surah-names.json', surahNameKeys);
}

import type { Surah as SurahNumber } from 'quran-meta/hafs';

import type { MarkKind, Surah, Verse } from '../../src/domain/quran/types';
import { generateReading } from '../../src/domain/reading';
import type { BuildContext } from '../context';
import { createJuzList, createPages, createSurahs, type VerseLocation } from './divisions';
import { getElmaliliMeaning, getRowwadMeaning, listAvailableEditions } from './meanings';
import { loadTanzilVerses, type TanzilVerse } from './tanzil';

const MARK_PATTERNS: [MarkKind, RegExp][] = [
  ['hizb', /\u06DE/],
  ['pause', / [\u06D6-\u06DC]/],
  ['sajdah', /\u06E9/],
];

function createVerse(context: BuildContext, source: TanzilVerse & VerseLocation): Verse {
  const rowwad = getRowwadMeaning(source);
  const elmalili = getElmaliliMeaning(context, source);
  const meaning = elmalili ?? rowwad;
  return {
    surah: source.surah,
    ayah: source.ayah,
    juz: source.juz,
    page: source.page,
    arabic: source.text,
    reading: generateReading(source.text),
    meaning: meaning.text,
    edition: meaning.edition,
    mergedAyahs: meaning.fromAyah === meaning.toAyah ? undefined : [meaning.fromAyah, meaning.toAyah],
    alternative: elmalili ? { text: rowwad.text, edition: rowwad.edition } : undefined,
    marks: MARK_PATTERNS.filter(([, pattern]) => pattern.test(source.text)).map(([kind]) => kind),
  };
}

/** Metro resolves only literal paths, so each surah needs its own `require` call. */
function createLoaderModule(surahs: Surah[]): string {
  const loaders = surahs.map((surah) => `  () => require('../quran/${surah.number}.json'),\n`);
  return `module.exports = [\n${loaders.join('')}];\n`;
}

export async function buildQuran(context: BuildContext): Promise<void> {
  // This entry point is ESM-only, and tsx runs the build as CommonJS.
  const { getAyahMeta, getSurahMeta } = await import('quran-meta/hafs');
  const sources = loadTanzilVerses().map((verse, index) => {
    const { juz, hizbId, page } = getAyahMeta(index + 1);
    return { ...verse, juz, hizb: hizbId, page };
  });
  const verses = sources.map((source) => createVerse(context, source));
  const surahs = createSurahs(sources, (surah) => getSurahMeta(surah as SurahNumber).isMeccan);

  for (const surah of surahs) {
    const surahVerses = verses.filter((verse) => verse.surah === surah.number);
    context.writeJson(`quran/${surah.number}.json`, surahVerses);
  }
  context.writeFile('quran-metadata/loaders.js', createLoaderModule(surahs));
  context.writeJson('quran-metadata/surahs.json', surahs);
  context.writeJson('quran-metadata/juz.json', createJuzList(sources));
  context.writeJson('quran-metadata/pages.json', createPages(sources));
  context.writeJson('quran-metadata/editions.json', listAvailableEditions(context));
}

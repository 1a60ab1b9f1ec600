import { hasBasmalaLine } from '../domain/quran/mushaf';
import type {
  Juz,
  MushafPage,
  SelectableEdition,
  Surah,
  Verse,
  VerseKey,
  VerseRange,
} from '../domain/quran/types';
import { formatVerseKey, isInRange } from '../domain/quran/verseKey';

export { getVerseMeaning } from '../domain/quran/meaning';

function getByNumber<Item>(items: Item[], number: number, parameterName: string): Item {
  const item = items[number - 1];
  if (!item) throw new RangeError(`${parameterName}=${number} is outside the range 1-${items.length}.`);
  return item;
}

export function listSurahs(): Surah[] {
  return require('../../assets/content/quran-metadata/surahs.json');
}

/** The search keys of each surah's names, in the order of `listSurahs`. */
export function listSurahNameKeys(): string[][] {
  return require('../../assets/content/quran-search/surah-names.json');
}

export function getSurah(surah: number): Surah {
  return getByNumber(listSurahs(), surah, 'surah');
}

export function listJuz(): Juz[] {
  return require('../../assets/content/quran-metadata/juz.json');
}

export function getJuz(juz: number): Juz {
  return getByNumber(listJuz(), juz, 'juz');
}

function listPages(): MushafPage[] {
  return require('../../assets/content/quran-metadata/pages.json');
}

export function getPage(page: number): MushafPage {
  return getByNumber(listPages(), page, 'page');
}

export function hasVerse({ surah, ayah }: VerseKey): boolean {
  const verseCount = listSurahs()[surah - 1]?.verseCount ?? 0;
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= verseCount;
}

function getContainingNumber(divisions: (Juz | MushafPage)[], verse: VerseKey): number {
  const division = divisions.find(({ segments }) => segments.some((range) => isInRange(verse, range)));
  if (!division) throw new RangeError(`verse=${formatVerseKey(verse)} does not exist.`);
  return division.number;
}

/** Reads only metadata. No surah file is parsed. */
export function locateVerse(verse: VerseKey): Pick<Verse, 'juz' | 'page'> {
  return { juz: getContainingNumber(listJuz(), verse), page: getContainingNumber(listPages(), verse) };
}

/** The editions in this build, the default first. */
export function listEditions(): SelectableEdition[] {
  return require('../../assets/content/quran-metadata/editions.json');
}

/** Parses the surah's file on first use. */
export function getVerses(surah: number): Verse[] {
  const loaders: (() => Verse[])[] = require('../../assets/content/quran-metadata/loaders');
  const loadVerses = getByNumber(loaders, surah, 'surah');
  return loadVerses();
}

export function getVerse({ surah, ayah }: VerseKey): Verse {
  return getByNumber(getVerses(surah), ayah, 'ayah');
}

/** Whole verses: word indexes in `range` are ignored. */
export function getRangeVerses(range: VerseRange): Verse[] {
  return getVerses(range.surah).filter((verse) => isInRange(verse, range));
}

export function getJuzVerses(juz: number): Verse[] {
  return getJuz(juz).segments.flatMap(getRangeVerses);
}

export function getPageVerses(page: number): Verse[] {
  return getPage(page).segments.flatMap(getRangeVerses);
}

/** The unnumbered line above verse 1 of `surah`, or null if it has none. */
export function getBasmala(surah: number): Verse | null {
  return hasBasmalaLine(surah) ? getVerse({ surah: 1, ayah: 1 }) : null;
}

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

export { getVerseMeaning, listMeanings } from '../domain/quran/meaning';

function getByNumber<Item>(items: Item[], number: number, parameterName: string): Item {
  const item = items[number - 1];
  if (!item) throw new RangeError(`${parameterName}=${number} is outside the range 1-${items.length}.`);
  return item;
}

export function listSurahs(): Surah[] {
  return require('../../assets/content/quran-metadata/surahs.json');
}

export function getSurah(surah: number): Surah {
  return getByNumber(listSurahs(), surah, 'surah');
}

export function listJuz(): Juz[] {
  return require('../../assets/content/quran-metadata/juz.json');
}

export function getPage(page: number): MushafPage {
  const pages: MushafPage[] = require('../../assets/content/quran-metadata/pages.json');
  return getByNumber(pages, page, 'page');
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
  return getVerses(range.surah).filter(({ ayah }) => ayah >= range.fromAyah && ayah <= range.toAyah);
}

export function getJuzVerses(juz: number): Verse[] {
  return getByNumber(listJuz(), juz, 'juz').segments.flatMap(getRangeVerses);
}

export function getPageVerses(page: number): Verse[] {
  return getPage(page).segments.flatMap(getRangeVerses);
}

/** The unnumbered line above verse 1 of `surah`, or null if it has none. */
export function getBasmala(surah: number): Verse | null {
  return hasBasmalaLine(surah) ? getVerse({ surah: 1, ayah: 1 }) : null;
}

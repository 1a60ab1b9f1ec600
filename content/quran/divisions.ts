import { JUZ_COUNT, PAGE_COUNT } from '../../src/domain/quran/mushaf';
import type { Juz, MushafPage, Segments, Surah, VerseKey } from '../../src/domain/quran/types';
import { SURAH_NAMES } from './surahNames';

export interface VerseLocation extends VerseKey {
  juz: number;
  hizb: number;
  page: number;
}

const VOWEL_MARKS = /[\u064B-\u0652\u0670]/g;

function findDivision(locations: VerseLocation[], kind: 'surah' | 'juz' | 'page', number: number) {
  const verses = locations.filter((location) => location[kind] === number);
  const [firstVerse] = verses;
  if (!firstVerse) throw new RangeError(`No verse has ${kind}=${number}.`);
  return { verses, firstVerse };
}

function groupIntoSegments(firstVerse: VerseKey, verses: VerseKey[]): Segments {
  const segments: Segments = [
    { surah: firstVerse.surah, fromAyah: firstVerse.ayah, toAyah: firstVerse.ayah },
  ];
  for (const { surah, ayah } of verses) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.surah === surah) lastSegment.toAyah = ayah;
    else segments.push({ surah, fromAyah: ayah, toAyah: ayah });
  }
  return segments;
}

export function createSurahs(locations: VerseLocation[], isMeccan: (surah: number) => boolean): Surah[] {
  return SURAH_NAMES.map(([turkishName, arabicTitle, nameMeaning], index) => {
    const number = index + 1;
    const { verses, firstVerse } = findDivision(locations, 'surah', number);
    return {
      number,
      name: { tr: turkishName, ar: arabicTitle.replace(VOWEL_MARKS, '') },
      arabicTitle,
      nameMeaning,
      verseCount: verses.length,
      revelation: isMeccan(number) ? 'meccan' : 'medinan',
      firstPage: firstVerse.page,
    };
  });
}

export function createJuzList(locations: VerseLocation[]): Juz[] {
  return Array.from({ length: JUZ_COUNT }, (_, index) => {
    const number = index + 1;
    const { verses, firstVerse } = findDivision(locations, 'juz', number);
    return { number, firstPage: firstVerse.page, segments: groupIntoSegments(firstVerse, verses) };
  });
}

export function createPages(locations: VerseLocation[]): MushafPage[] {
  return Array.from({ length: PAGE_COUNT }, (_, index) => {
    const number = index + 1;
    const { verses, firstVerse } = findDivision(locations, 'page', number);
    return {
      number,
      juz: firstVerse.juz,
      hizb: firstVerse.hizb,
      segments: groupIntoSegments(firstVerse, verses),
    };
  });
}

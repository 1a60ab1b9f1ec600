import { execFileSync } from 'node:child_process';

import { JUZ_COUNT, PAGE_COUNT, SURAH_COUNT } from '../domain/quran/mushaf';
import { formatVerseKey } from '../domain/quran/verseKey';
import {
  getBasmala,
  getJuzVerses,
  getPage,
  getPageVerses,
  getRangeVerses,
  getSurah,
  getVerse,
  getVerses,
  hasVerse,
  listJuz,
  listSurahs,
  locateVerse,
} from './quran';

const listNumbers = (count) => Array.from({ length: count }, (_, index) => index + 1);
const allVerseKeys = listSurahs().flatMap((surah) =>
  listNumbers(surah.verseCount).map((ayah) => `${surah.number}:${ayah}`),
);

test('has 114 surahs and 6,236 verses', () => {
  expect(listSurahs()).toHaveLength(114);
  expect(allVerseKeys).toHaveLength(6_236);
});

test.each([
  [1, 'Fâtiha', 'الفاتحة', 7, 'meccan', 1],
  [3, 'Âl-i İmrân', 'آل عمران', 200, 'medinan', 50],
  [36, 'Yâsîn', 'يس', 83, 'meccan', 440],
  [67, 'Mülk', 'الملك', 30, 'meccan', 562],
  [114, 'Nâs', 'الناس', 6, 'meccan', 604],
])('surah %i is %s', (number, tr, ar, verseCount, revelation, firstPage) => {
  expect(getSurah(number)).toMatchObject({ name: { tr, ar }, verseCount, revelation, firstPage });
});

test.each([
  ['surahs', SURAH_COUNT, getVerses],
  ['juz', JUZ_COUNT, getJuzVerses],
  ['pages', PAGE_COUNT, getPageVerses],
])('the %s contain every verse once, in order', (_, count, getDivisionVerses) => {
  expect(listNumbers(count).flatMap(getDivisionVerses).map(formatVerseKey)).toEqual(allVerseKeys);
});

test('a juz has one segment for each of its surahs', () => {
  expect(listJuz()[2].segments).toEqual([
    { surah: 2, fromAyah: 253, toAyah: 286 },
    { surah: 3, fromAyah: 1, toAyah: 92 },
  ]);
});

test.each([
  [1, 1, 1],
  [42, 3, 5],
  [604, 30, 60],
])('page %i is in juz %i and hizb %i', (page, juz, hizb) => {
  expect(getPage(page)).toMatchObject({ juz, hizb });
});

test('locateVerse agrees with the first and last verse of every page', () => {
  const boundaryVerses = listNumbers(PAGE_COUNT)
    .map(getPageVerses)
    .flatMap((verses) => [verses[0], verses.at(-1)]);
  expect(boundaryVerses.map(locateVerse)).toEqual(boundaryVerses.map(({ juz, page }) => ({ juz, page })));
});

test.each([
  [2, 286, true],
  [2, 287, false],
  [2, 0, false],
  [2, 1.5, false],
  [115, 1, false],
  [NaN, 1, false],
])('hasVerse for %d:%d is %s', (surah, ayah, expected) => {
  expect(hasVerse({ surah, ayah })).toBe(expected);
});

test('a range includes both bounds', () => {
  expect(getRangeVerses({ surah: 2, fromAyah: 285, toAyah: 286 }).map(formatVerseKey)).toEqual([
    '2:285',
    '2:286',
  ]);
});

test('only al-Fatiha and at-Tawba have no basmala line', () => {
  expect(listNumbers(SURAH_COUNT).filter((surah) => getBasmala(surah) === null)).toEqual([1, 9]);
});

test.each([
  ['surah=115', () => getVerses(115)],
  ['surah=1.5', () => getSurah(1.5)],
  ['ayah=8', () => getVerse({ surah: 1, ayah: 8 })],
  ['juz=0', () => getJuzVerses(0)],
  ['page=605', () => getPageVerses(605)],
])('rejects %s', (expectedMessage, callGetter) => {
  expect(callGetter).toThrow(expectedMessage);
});

test('metadata access and search load no surah file', () => {
  // Jest does not expose its module cache, so the check runs in a child process.
  const script = `
    const quran = require('./quran.ts');
    quran.listSurahs(); quran.listJuz(); quran.getPage(1);
    require('./quranSearch.ts').searchQuran('allah', 'elmalili');
    console.log(Object.keys(require.cache).join('\\n'));`;
  const modulePaths = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    encoding: 'utf8',
  });
  expect(modulePaths).toContain('surahs.json');
  expect(modulePaths).not.toMatch(/\d\.json/);
});

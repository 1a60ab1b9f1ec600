import { getVerse, getVerseMeaning, getVerses, listEditions, listSurahs } from '../../src/content/quran';
import { formatVerseKey } from '../../src/domain/quran/verseKey';
import { computeSha256 } from '../files';
import { FAULTY_ELMALILI_VERSES, TEXT_CORRECTIONS } from './faults';

const verses = listSurahs().flatMap((surah) => getVerses(surah.number));
const hasElmalili = listEditions().includes('elmalili');

function listVerseKeys(preferredEdition, shownEdition) {
  return verses
    .filter((verse) => getVerseMeaning(verse, preferredEdition).edition === shownEdition)
    .map(formatVerseKey);
}

test('the Arabic is byte-identical to Tanzil Uthmani 1.1', () => {
  expect(computeSha256(verses.map((verse) => verse.arabic).join('\n'))).toBe(
    '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  );
});

test('every verse has a reading', () => {
  expect(verses.filter((verse) => !verse.reading)).toEqual([]);
});

test.each(['elmalili', 'rowwad'])('no %s meaning is empty or contains markup', (edition) => {
  const texts = verses.map((verse) => getVerseMeaning(verse, edition).text);
  expect(texts.filter((text) => /^$|''|\n|\s\s|^\s|\s$|\d/.test(text))).toEqual([]);
});

test.each(['elmalili', 'rowwad'])('no %s meaning contains a known typo', (edition) => {
  const texts = verses.map((verse) => getVerseMeaning(verse, edition).text);
  expect(texts.filter((text) => TEXT_CORRECTIONS.some(([incorrect]) => text.includes(incorrect)))).toEqual(
    [],
  );
});

test.each([
  [2, 255, /şefaat/],
  [2, 286, /hesaba çekme/],
  [36, 26, /kavm[ıi]m/],
  [36, 56, /gölge/],
  [56, 65, /Dileseydik/],
  [98, 8, /Adn/],
  [113, 5, /hasidin|hasetçinin/i],
])('the default meaning of %i:%i matches %s', (surah, ayah, expectedPattern) => {
  expect(getVerse({ surah, ayah }).meaning).toMatch(expectedPattern);
});

test('no faulty verse is shown from Elmalılı', () => {
  expect(listVerseKeys('elmalili', 'elmalili').filter((key) => FAULTY_ELMALILI_VERSES.has(key))).toEqual([]);
});

test('every other verse is shown from Elmalılı if the build has it', () => {
  // 15:92 shares its text with the faulty 15:93.
  const expectedCount = hasElmalili ? verses.length - FAULTY_ELMALILI_VERSES.size - 1 : 0;
  expect(listVerseKeys('elmalili', 'elmalili')).toHaveLength(expectedCount);
});

test('the eight faulty Rowwad verses are replaced', () => {
  expect(listVerseKeys('rowwad', 'vird').join(' ')).toBe('5:69 5:104 7:160 10:73 60:6 67:6 74:4 87:14');
});

test.each([
  ['sajdah', 15],
  ['hizb', 199],
])('the %s mark is on %i verses', (kind, expectedCount) => {
  expect(verses.filter((verse) => verse.marks.includes(kind))).toHaveLength(expectedCount);
});

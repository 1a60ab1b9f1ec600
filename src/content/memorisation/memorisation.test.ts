import { NAMED_ASHIRS } from '../../domain/memorisation/ashir';
import { splitIntoWords } from '../../domain/memorisation/masking';
import { getMemoRecordId } from '../../domain/memorisation/record';
import { findDua } from '../duas';
import { getJuzVerses, getRangeVerses, getVerses, listJuz, listSurahs } from '../quran';
import { countMemoPages, getMemoPage } from './pages';
import { listMemoChoices } from './search';
import { findMemoText } from './texts';

const ALL_LAYERS = { edition: 'elmalili', includesReading: true, includesMeaning: true };

function listParagraphs(source, ref) {
  const text = findMemoText({ source, ref: String(ref) });
  return Array.from(
    { length: countMemoPages(text) },
    (_, pageIndex) => getMemoPage(text, pageIndex, ALL_LAYERS).paragraphs,
  ).flat();
}

function listArabicTexts(source, ref) {
  return listParagraphs(source, ref).map(({ lines }) => lines[0].text);
}

test('the pages of each juz hold its verses once, in order', () => {
  for (const { number } of listJuz()) {
    expect(listArabicTexts('juz', number)).toEqual(getJuzVerses(number).map(({ arabic }) => arabic));
  }
});

test('the pages of each surah hold its verses once, in order', () => {
  for (const { number } of listSurahs()) {
    expect(listArabicTexts('surah', number)).toEqual(getVerses(number).map(({ arabic }) => arabic));
  }
});

test('every verse is shown with a meaning', () => {
  const paragraphs = listJuz().flatMap(({ number }) => listParagraphs('juz', number));
  expect(paragraphs.filter(({ meaning }) => meaning === '')).toEqual([]);
});

test('splitting a verse into words changes no character', () => {
  const verses = listSurahs().flatMap(({ number }) => getVerses(number));
  expect(verses.filter(({ arabic }) => splitIntoWords(arabic).join(' ') !== arabic)).toEqual([]);
});

test('no mark of the Quran becomes a word of its own', () => {
  const words = listSurahs().flatMap(({ number }) =>
    getVerses(number).flatMap(({ arabic }) => splitIntoWords(arabic)),
  );
  expect(words.filter((word) => !/[\u0621-\u064A]/.test(word))).toEqual([]);
});

test.each(NAMED_ASHIRS)('the ashir $ref exists under its name', ({ ref, title }) => {
  expect(findMemoText({ source: 'ashir', ref })).toMatchObject({ ref, title });
});

test.each(['ayetel-kursi', 'amenerrasulu'])(
  'the dua %s resolves to the ashir with the same verses',
  (ref) => {
    const verses = findMemoText({ source: 'dua', ref }).ranges.flatMap(getRangeVerses);
    expect(verses.map(({ arabic }) => arabic)).toEqual(findDua(ref).verses.map(({ arabic }) => arabic));
  },
);

test.each([
  ['surah', ' ١١٢ ', '112'],
  ['juz', '030', '30'],
  ['ashir', '2:255-255', '2:255'],
  ['ashir', '٢ : ٢٨٥ – ٢٨٦', '2:285-286'],
])('the %s ref "%s" is read as %s', (source, ref, expected) => {
  expect(findMemoText({ source, ref }).ref).toBe(expected);
});

test.each([
  ['surah', '115'],
  ['juz', '0'],
  ['ashir', '1:8'],
  ['ashir', '2:5-3'],
  ['ashir', '2:0'],
  ['dua', 'unknown'],
  ['custom', 'without-text'],
  ['page', '1'],
])('there is no %s with ref "%s"', (source, ref) => {
  expect(findMemoText({ source, ref })).toBeUndefined();
});

test.each([
  ['surah', ' IHLAS ', 'surah:112'],
  ['surah', 'الملك', 'surah:67'],
  ['surah', '36', 'surah:36'],
  ['surah', 'ayetel kursi', 'ashir:2:255'],
  ['surah', '30. cüz', 'juz:30'],
  ['juz', '٢٩', 'juz:29'],
  ['ashir', 'huvallahullezi', 'ashir:59:22-24'],
  ['ashir', 'bakara 152', 'ashir:2:152'],
  ['ashir', 'bakara 152-157', 'ashir:2:152-157'],
  ['ashir', 'kehf 28', 'ashir:18:28'],
  ['ashir', '2:285-286', 'ashir:2:285-286'],
  ['dua', 'rabbena atina', 'dua:rabbena-atina'],
])('searching the %s list for "%s" finds %s first', (source, query, expectedId) => {
  expect(getMemoRecordId(listMemoChoices(source, query)[0].text)).toBe(expectedId);
});

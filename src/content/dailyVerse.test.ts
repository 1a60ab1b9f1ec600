import { listDates } from '../domain/dates';
import { getDailyVerse } from './dailyVerse';
import { getVerse, getVerseMeaning } from './quran';

const EDITIONS = ['elmalili', 'rowwad'];

function listVerses(edition) {
  return [...new Set(listDates('2027-01-01', 365).map((date) => getDailyVerse(date, edition)))];
}

const verses = EDITIONS.flatMap(listVerses);

test('repeats no verse within 120 days', () => {
  const references = listDates('2027-11-01', 120).map((date) => getDailyVerse(date, 'elmalili').reference.tr);
  expect(new Set(references).size).toBe(120);
});

test("has the reader's Arabic text, without a hizb mark", () => {
  for (const { surah, ayah, arabic } of verses) {
    expect(arabic).toBe(getVerse({ surah, ayah }).arabic.replace('۞ ', ''));
  }
});

test.each(EDITIONS)("has the reader's meaning for %s, with a capital first letter", (preferredEdition) => {
  for (const { surah, ayah, meaning, edition } of listVerses(preferredEdition)) {
    const expected = getVerseMeaning(getVerse({ surah, ayah }), preferredEdition);
    const text = expected.text[0].toLocaleUpperCase('tr') + expected.text.slice(1);
    expect({ text: meaning, edition, fromAyah: ayah, toAyah: ayah }).toEqual({ ...expected, text });
  }
});

test('keeps each text within 170 characters, for notifications and widgets', () => {
  expect(verses.filter(({ arabic, meaning }) => arabic.length > 170 || meaning.length > 170)).toEqual([]);
});

test('includes no sajdah verse', () => {
  expect(verses.filter(({ arabic }) => arabic.includes('۩'))).toEqual([]);
});

test('localizes the reference', () => {
  expect(verses.find(({ surah, ayah }) => surah === 2 && ayah === 152).reference).toEqual({
    tr: 'Bakara sûresi, 152',
    ar: 'سورة البقرة، ١٥٢',
  });
});

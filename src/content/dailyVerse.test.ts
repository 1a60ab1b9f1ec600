import { listDates } from '../domain/dates';
import { getDailyVerse } from './dailyVerse';
import { getVerse, getVerseMeaning } from './quran';

const verses = [...new Set(listDates('2027-01-01', 365).map(getDailyVerse))];

test('repeats no verse within 120 days', () => {
  const references = listDates('2027-11-01', 120).map((date) => getDailyVerse(date).reference.tr);
  expect(new Set(references).size).toBe(120);
});

test("has the reader's Arabic text, without a hizb mark", () => {
  for (const { surah, ayah, arabic } of verses) {
    expect(arabic).toBe(getVerse({ surah, ayah }).arabic.replace('۞ ', ''));
  }
});

test("has the reader's default meaning and edition", () => {
  for (const { surah, ayah, meaning, edition } of verses) {
    const expected = getVerseMeaning(getVerse({ surah, ayah }), 'elmalili');
    expect({ text: meaning, edition, fromAyah: ayah, toAyah: ayah }).toEqual(expected);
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

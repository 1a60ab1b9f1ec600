import fc from 'fast-check';

import { addDays } from '../domain/dates';
import { generateReading } from '../domain/reading';
import { getDailyHadith, listDailyHadith } from './dailyHadith';

const MAX_MEANING_LENGTH = 200;

test('shows 120 different hadith in any 120 consecutive days', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3650 }), (startOffset) => {
      const dates = Array.from({ length: 120 }, (_, index) => addDays('2025-01-01', startOffset + index));
      expect(new Set(dates.map((date) => getDailyHadith(date).arabic)).size).toBe(120);
    }),
    { numRuns: 20 },
  );
});

test('contains only sahih and hasan hadith', () => {
  const grades = listDailyHadith().map(({ narration }) => narration.grade);
  expect(new Set(grades)).toEqual(new Set(['sahih', 'hasan']));
});

test('keeps every meaning short enough for a notification', () => {
  expect(listDailyHadith().filter(({ meaning }) => meaning.length > MAX_MEANING_LENGTH)).toEqual([]);
});

test('vocalises every Arabic word', () => {
  for (const { arabic } of listDailyHadith()) expect(() => generateReading(arabic)).not.toThrow();
});

test('cites a hadith by book, chapter and number', () => {
  const hadith = listDailyHadith().find(({ meaning }) => meaning === 'Her iyilik bir sadakadır.');
  expect(hadith.citation.tr).toBe('Buhârî, Edeb, bab 33 (no. 6021)');
});

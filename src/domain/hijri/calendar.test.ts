import fc from 'fast-check';

import { addDays } from '../dates';
import { addHijriMonths, getCurrentOrNextRamadan, listHijriMonthDates, toHijri } from './calendar';

// Source: Diyanet's calendar. Umm al-Qura starts this month a day earlier.
it('starts Ramadan 1447 on 2026-02-19', () => {
  expect(toHijri('2026-02-19')).toEqual({ year: 1447, month: 9, day: 1 });
});

it('has only months of 29 or 30 days, across both ends of the table', () => {
  const months = Array.from({ length: 1200 }, (_, index) => addHijriMonths({ year: 1420, month: 1 }, index));
  expect(new Set(months.map((month) => listHijriMonthDates(month).length))).toEqual(new Set([29, 30]));
});

it('maps any civil date to its position in a Hijri month', () => {
  fc.assert(
    fc.property(fc.integer({ min: -15_000, max: 15_000 }), (dayOffset) => {
      const date = addDays('2028-01-01', dayOffset);
      const hijri = toHijri(date);
      expect(listHijriMonthDates(hijri)[hijri.day - 1]).toBe(date);
    }),
  );
});

it.each([
  ['2026-03-19', 1447],
  ['2026-03-20', 1448],
])('on %s selects Ramadan %i', (date, year) => {
  expect(getCurrentOrNextRamadan(date)).toEqual({ year, month: 9 });
});

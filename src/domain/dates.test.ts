import fc from 'fast-check';
import { addDays, countDaysBetween, getMonthStart, getWeekStart, isIsoDate, listMonthDates } from './dates';

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test('the month before 31 March starts on 1 February', () => {
  expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
});

test('February of a leap year has 29 dates', () => {
  expect(listMonthDates('2028-02-10')).toHaveLength(29);
});

test.each(['2027-02-30', '2027-1-7', 'today', '', undefined])('%j is not an ISO date', (text) => {
  expect(isIsoDate(text)).toBe(false);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-28', addDays('2027-03-28', dayCount))).toBe(dayCount);
    }),
  );
});

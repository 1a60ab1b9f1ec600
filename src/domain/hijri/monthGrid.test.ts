import fc from 'fast-check';
import { getWeekday } from '../dates';
import { isMonthEstimated, listHijriMonthDates } from './calendar';
import { listHijriMonthWeeks } from './monthGrid';

const anyMonth = fc.record({
  year: fc.integer({ min: 1430, max: 1470 }),
  month: fc.integer({ min: 1, max: 12 }),
});

it('holds each date of the month once, in order', () => {
  fc.assert(
    fc.property(anyMonth, (month) => {
      expect(listHijriMonthWeeks(month).flat().filter(Boolean)).toEqual(listHijriMonthDates(month));
    }),
  );
});

it('puts each date in the column of its weekday, from Monday', () => {
  fc.assert(
    fc.property(anyMonth, (month) => {
      const cells = listHijriMonthWeeks(month).flat();
      expect(cells.filter((date, index) => date && getWeekday(date) !== (index + 1) % 7)).toEqual([]);
    }),
  );
});

it.each([
  [1441, 5, true],
  [1448, 9, false],
  [1458, 1, true],
])('reports whether %i-%i is estimated: %s', (year, month, expected) => {
  expect(isMonthEstimated({ year, month })).toBe(expected);
});

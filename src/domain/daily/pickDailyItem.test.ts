import fc from 'fast-check';
import { addDays, listDates } from '../dates';
import { pickDailyItem } from './pickDailyItem';

test('advances by one item across a year boundary', () => {
  const items = Array.from({ length: 120 }, (_, index) => index);
  expect(pickDailyItem(items, '2027-01-01')).toBe(pickDailyItem(items, '2026-12-31') + 1);
});

test('returns every item once in any period of items.length days', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(), { minLength: 1 }), fc.nat(40_000), (items, dayOffset) => {
      const dates = listDates(addDays('1960-01-01', dayOffset), items.length);
      expect(new Set(dates.map((date) => pickDailyItem(items, date)))).toEqual(new Set(items));
    }),
  );
});

test('rejects an empty list', () => {
  expect(() => pickDailyItem([], '2027-01-01')).toThrow('items must not be empty');
});

import fc from 'fast-check';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/dates';
import { getNextFetchTime, QUOTA_WINDOW_MS } from './backoff';

test('allows the first fetch at once', () => {
  expect(getNextFetchTime([])).toBe(0);
});

test('waits longer after each fetch', () => {
  expect([[0], [0, 0], [0, 0, 0]].map((times) => getNextFetchTime(times) / MS_PER_MINUTE)).toEqual([
    2, 10, 60,
  ]);
});

test('after ten fetches, waits until the first leaves the quota window', () => {
  expect(getNextFetchTime([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])).toBe(1 + 31 * MS_PER_DAY);
});

test('never allows more than ten fetches in 31 days', () => {
  const requestIntervals = fc.array(fc.nat(MS_PER_DAY), { minLength: 200, maxLength: 400 });
  fc.assert(
    fc.property(requestIntervals, (intervals) => {
      const fetchTimes = [];
      let now = 0;
      for (const interval of intervals) {
        now += interval;
        const recentTimes = fetchTimes.filter((time) => time > now - QUOTA_WINDOW_MS);
        if (now >= getNextFetchTime(recentTimes)) fetchTimes.push(now);
      }
      return fetchTimes.slice(10).every((time, index) => time - fetchTimes[index] >= 31 * MS_PER_DAY);
    }),
  );
});

import fc from 'fast-check';
import { createMemoRecord } from '../../../test/support/memoSeed';
import { createTally } from '../../../test/support/seedData';
import { sumCounts } from '../counter/report';
import { addDays } from '../dates';
import { createIntensityScale } from './intensity';
import { countYearReviews } from './memorisation';
import { createYearStatistics, listMonthWeeks, listStatisticsYears, listWeekCounts } from './year';

function createDayTally(date, count = 33, fields = {}) {
  return createTally({ dhikrId: 'dua:subhanallah', date, count, ...fields });
}

test('a year excludes other years and deleted tallies', () => {
  const tallies = [
    createDayTally('2025-12-31', 1),
    createDayTally('2026-01-01', 10),
    createDayTally('2026-06-01', 100, { deleted: true }),
    createDayTally('2026-12-31', 1000),
    createDayTally('2027-01-01', 10_000),
  ];
  expect(createYearStatistics(tallies, 2026)).toMatchObject({
    totalCount: 1010,
    activeDayCount: 2,
    activeDayAverage: 505,
  });
});

test('an empty year has an average of 0', () => {
  expect(createYearStatistics([], 2026).activeDayAverage).toBe(0);
});

test('the longest streak continues across a leap day and a month boundary', () => {
  const dates = ['2028-01-01', '2028-01-02', '2028-02-28', '2028-02-29', '2028-03-01', '2028-03-03'];
  expect(
    createYearStatistics(
      dates.map((date) => createDayTally(date)),
      2028,
    ).longestStreak,
  ).toBe(3);
});

test('a run that two devices completed is one session', () => {
  const tallies = ['first', 'second'].map((deviceId) =>
    createDayTally('2026-05-01', 33, { deviceId, completedAt: 1 }),
  );
  expect(createYearStatistics(tallies, 2026).sessionCount).toBe(1);
});

test('months, weeks and dhikrs each add up to the sum of the tallies', () => {
  const dayCounts = fc.array(fc.tuple(fc.nat(365), fc.nat(5000)));
  fc.assert(
    fc.property(dayCounts, (entries) => {
      const tallies = entries.map(([dayIndex, count]) =>
        createDayTally(addDays('2028-01-01', dayIndex), count),
      );
      const statistics = createYearStatistics(tallies, 2028);
      const weeks = listWeekCounts(statistics).map((count) => ({ count }));
      expect([statistics.months, weeks, statistics.dhikrTotals].map(sumCounts)).toEqual(
        Array(3).fill(sumCounts(tallies)),
      );
    }),
  );
});

test('a month that starts on a Sunday starts in the last column', () => {
  const [firstWeek] = listMonthWeeks(createYearStatistics([], 2026).months[2]);
  expect(firstWeek).toEqual([...Array(6).fill(undefined), { date: '2026-03-01', count: 0 }]);
});

test('the year choice has the years with counts or reviews, and the current year', () => {
  const records = [createMemoRecord('surah', '1', { reviewCounts: { 2025: 2 } })];
  expect(listStatisticsYears([createDayTally('2021-04-01')], records, '2027-01-07')).toEqual([
    2021, 2025, 2027,
  ]);
});

test('reviews are counted by year', () => {
  const records = [
    createMemoRecord('surah', '1', { reviewCounts: { 2025: 2, 2026: 5 } }),
    createMemoRecord('surah', '2', { reviewCounts: { 2026: 1 } }),
  ];
  expect(countYearReviews(records, 2026)).toBe(6);
});

test('one very large count does not flatten the intensity of the others', () => {
  const counts = [0, 33, 99, 4444];
  expect(counts.map(createIntensityScale(counts))).toEqual([0, 1, 2, 3]);
});

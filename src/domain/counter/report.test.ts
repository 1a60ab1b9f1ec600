import fc from 'fast-check';
import { createTally } from '../../../test/support/seedData';
import { dateArbitrary, talliesArbitrary } from '../../../test/support/tallyArbitrary';
import { createReport, getPeriodRange, sumByDhikr, sumCounts } from './report';

const THURSDAY = '2027-01-07';
const dhikrId = 'dua:salat-i-tefriciye';

/** One element per tap. */
function listTaps(tallies) {
  return tallies.filter(({ deleted }) => !deleted).flatMap((tally) => Array(tally.count).fill(tally));
}

test('4,444 over three days shows on three days', () => {
  const run = { dhikrId, runKey: '2027-01-05' };
  const tallies = [
    createTally({ ...run, date: '2027-01-05', count: 1500 }),
    createTally({ ...run, date: '2027-01-06', count: 1500 }),
    createTally({ ...run, date: THURSDAY, count: 1444, completedAt: 1 }),
  ];
  const counts = createReport(tallies, THURSDAY).weekDays.map(({ count }) => count);
  expect(counts).toEqual([0, 1500, 1500, 1444, 0, 0, 0]);
});

test.each([
  ['week', '2027-01-03', { from: '2026-12-28', to: '2027-01-03' }],
  ['week', '2027-01-04', { from: '2027-01-04', to: '2027-01-10' }],
  ['month', '2028-02-10', { from: '2028-02-01', to: '2028-02-29' }],
  ['month', '2026-12-31', { from: '2026-12-01', to: '2026-12-31' }],
])('the %s of %s is %j', (period, today, expected) => {
  expect(getPeriodRange(period, today)).toEqual(expected);
});

test('a dhikr counted alone and in a sequence is one bar', () => {
  const tallies = [
    createTally({ dhikrId, date: THURSDAY, count: 10 }),
    createTally({ dhikrId, date: THURSDAY, runKey: `${THURSDAY}/morning/0/0`, count: 3 }),
  ];
  expect(sumByDhikr(tallies)).toEqual([{ dhikrId, label: '', count: 13 }]);
});

test('the total equals the number of taps', () => {
  fc.assert(
    fc.property(talliesArbitrary, dateArbitrary, (tallies, today) => {
      expect(createReport(tallies, today).totalCount).toBe(listTaps(tallies).length);
    }),
  );
});

test('each day of the week has the taps made on that day', () => {
  fc.assert(
    fc.property(talliesArbitrary, dateArbitrary, (tallies, today) => {
      const taps = listTaps(tallies);
      for (const { date, count } of createReport(tallies, today).weekDays)
        expect(count).toBe(taps.filter((tap) => tap.date === date).length);
    }),
  );
});

test.each([
  ['today', 'todayCount'],
  ['week', 'weekCount'],
  ['all', 'totalCount'],
])('the bars of period %s add up to %s', (period, figureName) => {
  fc.assert(
    fc.property(talliesArbitrary, dateArbitrary, (tallies, today) => {
      const totals = sumByDhikr(tallies, getPeriodRange(period, today));
      expect(sumCounts(totals)).toBe(createReport(tallies, today)[figureName]);
    }),
  );
});

test('bars are in descending order', () => {
  fc.assert(
    fc.property(talliesArbitrary, (tallies) => {
      const counts = sumByDhikr(tallies).map(({ count }) => count);
      expect(counts).toEqual([...counts].sort((a, b) => b - a));
    }),
  );
});

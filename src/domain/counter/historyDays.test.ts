import fc from 'fast-check';
import { createTally } from '../../../test/support/seedData';
import { talliesArbitrary } from '../../../test/support/tallyArbitrary';
import { listHistoryDays } from './historyDays';
import { createReport, sumCounts } from './report';

const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';
const RUN = { dhikrId: 'dua:salavat', label: '', runKey: YESTERDAY, target: 100 };

const createRunTally = (fields) =>
  createTally({ dhikrId: RUN.dhikrId, runKey: RUN.runKey, date: TODAY, ...fields });
const listEntries = (tallies, currentRuns = []) =>
  listHistoryDays(tallies, currentRuns).flatMap(({ entries }) => entries);

describe('a run that spans two days', () => {
  const tallies = [
    createRunTally({ count: 60, completedAt: 5 }),
    createRunTally({ date: YESTERDAY, count: 40 }),
  ];

  test('is one session, on its last day', () => {
    expect(listEntries(tallies, [RUN])).toMatchObject([
      { count: 100, isFinished: true, firstDate: YESTERDAY, lastDate: TODAY, completedAt: 5 },
    ]);
  });

  test('counts on both days', () => {
    expect(listHistoryDays(tallies, [RUN])).toMatchObject([
      { date: TODAY, count: 60, ongoingCount: 0 },
      { date: YESTERDAY, count: 40, ongoingCount: 40 },
    ]);
  });
});

test('the current unfinished run is not an entry', () => {
  expect(listHistoryDays([createRunTally({ count: 20 })], [RUN])).toEqual([
    { date: TODAY, count: 20, ongoingCount: 20, entries: [] },
  ]);
});

test('an abandoned run is an unfinished entry', () => {
  expect(listEntries([createRunTally({ count: 20 })])).toMatchObject([{ count: 20, isFinished: false }]);
});

test('a current run is finished when two devices reach its target together', () => {
  const tallies = [createRunTally({ count: 50 }), createRunTally({ count: 50, deviceId: '4e5f6a7b' })];
  expect(listEntries(tallies, [RUN])).toMatchObject([{ count: 100, isFinished: true }]);
});

test.each([
  ['a skipped step', { count: 0, completedAt: 5 }],
  ['a deleted run', { count: 100, completedAt: 5, deleted: true }],
])('%s is not listed', (_description, fields) => {
  expect(listHistoryDays([createRunTally(fields)], [])).toEqual([]);
});

test('the latest session of a day comes first', () => {
  const tallies = [2, 3, 1].map((completedAt) =>
    createRunTally({ runKey: `${TODAY}.${completedAt}`, count: 1, completedAt }),
  );
  expect(listEntries(tallies).map(({ completedAt }) => completedAt)).toEqual([3, 2, 1]);
});

test('without current runs, the entries add up to the total of the report', () => {
  fc.assert(
    fc.property(talliesArbitrary, (tallies) => {
      expect(sumCounts(listEntries(tallies))).toBe(createReport(tallies, TODAY).totalCount);
    }),
  );
});

test('each day has the count that the report gives it', () => {
  fc.assert(
    fc.property(talliesArbitrary, (tallies) => {
      for (const { date, count } of listHistoryDays(tallies, []))
        expect(count).toBe(createReport(tallies, date).todayCount);
    }),
  );
});

test('a limited history is the start of the full history', () => {
  fc.assert(
    fc.property(talliesArbitrary, fc.integer({ min: 1, max: 25 }), (tallies, maxDayCount) => {
      const limitedDays = listHistoryDays(tallies, [], maxDayCount).slice(0, maxDayCount);
      expect(limitedDays).toEqual(listHistoryDays(tallies, []).slice(0, maxDayCount));
    }),
  );
});

import fc from 'fast-check';
import { loadCounterStore } from '../../../test/support/counterStore';
import { createCounterSlices } from '../../../test/support/dhikrSeed';
import { listHistoryDays } from '../../domain/counter/historyDays';
import { sumByDate } from '../../domain/counter/report';
import { addDays } from '../../domain/dates';
import { continueCounter, incrementCounter, resetCounter } from './counterActions';
import { selectCurrentRuns } from './currentRuns';
import { deleteGoal, moveGoal, saveGoal, selectOrderedGoals } from './goalActions';
import { selectAllTallies } from './tallySelectors';

const DHIKR = { dhikrId: 'dua:subhanallah', label: '', defaultTarget: 33 };
const DAILY = { target: 33, daily: true };
const ONE_OFF = { target: 33, daily: false };
const [FIRST_DAY, SECOND_DAY, THIRD_DAY] = ['2027-01-07', '2027-01-08', '2027-01-09'];

let store;

beforeEach(async () => {
  store = await loadCounterStore(DHIKR);
});

const listGoalIds = () => selectOrderedGoals(store.getState()).map(({ id }) => id);
const getCountsByDate = () => Object.fromEntries(sumByDate(selectAllTallies(store.getState())));
const listEntries = () =>
  listHistoryDays(selectAllTallies(store.getState()), selectCurrentRuns(store.getState())).flatMap(
    ({ entries }) => entries,
  );

test.each([
  ['a daily goal', DAILY, 0],
  ['a one-off goal', ONE_OFF, 20],
])('%s at 20 has the expected count on the next day', (_description, settings, expectedCount) => {
  store.dispatch(saveGoal(DHIKR, settings));
  store.countTaps(20);
  store.reopenOn(SECOND_DAY);
  expect(store.getCount()).toBe(expectedCount);
});

describe('making a counter a daily goal', () => {
  test('keeps a run that began today', () => {
    store.countTaps(12);
    store.dispatch(saveGoal(DHIKR, DAILY));
    expect(store.getCount()).toBe(12);
  });

  test('keeps the taps of today from a run that began earlier', () => {
    store.countTaps(10);
    store.reopenOn(SECOND_DAY);
    store.countTaps(7);
    store.dispatch(saveGoal(DHIKR, DAILY));
    expect(store.getCount()).toBe(7);
  });

  test('keeps one session for a run that was reset yesterday and completed today', () => {
    store.dispatch(resetCounter(DHIKR));
    store.reopenOn(SECOND_DAY);
    store.countTaps(33);
    store.dispatch(saveGoal(DHIKR, DAILY));
    expect(listEntries()).toMatchObject([{ runKey: SECOND_DAY, count: 33, isFinished: true }]);
  });
});

describe('a daily goal at 7 on its second day', () => {
  beforeEach(() => {
    store.dispatch(saveGoal(DHIKR, DAILY));
    store.countTaps(20);
    store.reopenOn(SECOND_DAY);
    store.countTaps(7);
  });

  test.each([
    ['made one-off', saveGoal(DHIKR, ONE_OFF)],
    ['deleted', deleteGoal(DHIKR)],
  ])('stays at 7 after it is %s', (_description, action) => {
    store.dispatch(action);
    store.reopenOn(THIRD_DAY);
    expect(store.getCount()).toBe(7);
  });

  test('is completed by lowering its target to 5', () => {
    store.dispatch(saveGoal(DHIKR, { target: 5, daily: true }));
    expect(listEntries()[0]).toMatchObject({ count: 7, isFinished: true });
  });
});

test('a new one-off goal starts at 0 if the counter was completed on an earlier day', () => {
  store.countTaps(33);
  store.reopenOn(SECOND_DAY);
  store.dispatch(saveGoal(DHIKR, { target: 1000, daily: false }));
  expect(store.getCount()).toBe(0);
});

test('pinning a counter that was continued past its target does not stop it', () => {
  store.countTaps(33);
  store.dispatch(continueCounter(DHIKR));
  store.dispatch(saveGoal(DHIKR, DAILY));
  store.countTaps(1);
  expect(store.getCount()).toBe(34);
});

describe('the order of goals', () => {
  beforeEach(async () => {
    const seeds = ['surah:36', 'name:31', 'surah:112'].map((id) => ({
      id,
      target: 1,
      runKey: FIRST_DAY,
      goal: 'daily',
    }));
    store = await loadCounterStore(DHIKR, { slices: createCounterSlices(seeds) });
  });

  test('ends with a new goal', () => {
    store.dispatch(saveGoal(DHIKR, DAILY));
    expect(listGoalIds()).toEqual(['surah:36', 'name:31', 'surah:112', DHIKR.dhikrId]);
  });

  test('changes when a goal is moved', () => {
    store.dispatch(moveGoal(2, 1));
    expect(listGoalIds()).toEqual(['surah:36', 'surah:112', 'name:31']);
  });

  test('is restored by undoing a deletion', () => {
    const undo = store.dispatch(deleteGoal({ ...DHIKR, dhikrId: 'name:31' }));
    store.dispatch(undo);
    expect(listGoalIds()).toEqual(['surah:36', 'name:31', 'surah:112']);
  });
});

test('no sequence of goal changes alters the count of any day', async () => {
  const goalSettings = fc.record({ target: fc.integer({ min: 1, max: 6 }), daily: fc.boolean() });
  const operation = fc.oneof(
    { arbitrary: fc.constant('tap'), weight: 4 },
    fc.constant('nextDay'),
    fc.constantFrom(resetCounter(DHIKR), continueCounter(DHIKR), deleteGoal(DHIKR)),
    goalSettings.map((settings) => saveGoal(DHIKR, settings)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 40, size: 'max' }), async (operations) => {
      store = await loadCounterStore(DHIKR);
      const expectedCounts = {};
      let today = FIRST_DAY;
      for (const step of operations) {
        if (step === 'nextDay') {
          today = addDays(today, 1);
          store.reopenOn(today);
        } else if (step === 'tap') {
          const isCounted = store.dispatch(incrementCounter(DHIKR)) !== null;
          if (isCounted) expectedCounts[today] = (expectedCounts[today] ?? 0) + 1;
        } else store.dispatch(step);
      }
      expect(getCountsByDate()).toEqual(expectedCounts);
    }),
  );
});

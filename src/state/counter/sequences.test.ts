import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { createPrayerSequence, estimatePrayerPeriod } from '../../domain/counter/prayerSequence';
import { loadStore } from '../store';
import { selectCounterRun } from './counterSelectors';
import {
  incrementSequence,
  restartSequence,
  selectSequenceRuns,
  selectStepIndex,
  skipSequenceStep,
} from './sequences';
import { selectDayCount, selectRunProgress } from './tallySelectors';

const DATE = '2027-01-07';
const ITEMS = ['dua:subhanallah', 'dua:elhamdulillah', 'dua:subhanallah'].map((dhikrId) => ({
  dhikrId,
  count: 33,
}));
const DHUHR = createPrayerSequence('tesbihat', ITEMS, { date: DATE, prayer: 'dhuhr' });

let services;
let store;

beforeEach(async () => {
  services = createFakeServices();
  store = await loadStore(services);
});

const countTaps = (tapCount) =>
  Array.from({ length: tapCount }, () => store.dispatch(incrementSequence(DHUHR)));
const listStepCounts = (sequence = DHUHR) =>
  selectSequenceRuns(store.getState(), sequence).map((run) => selectRunProgress(store.getState(), run).count);

test('no tap is lost or doubled at the edge of a step', () => {
  countTaps(67);
  expect(listStepCounts()).toEqual([33, 33, 1]);
});

test('each step ends with a step event, and the last with the target event', () => {
  const events = countTaps(100).map((result) => result?.event);
  expect(events.filter((event) => event !== 'tap')).toEqual(['step', 'step', 'target', undefined]);
});

test('undo crosses steps', () => {
  countTaps(34)
    .slice(-2)
    .reverse()
    .forEach(({ undo }) => store.dispatch(undo));
  expect([selectStepIndex(store.getState(), DHUHR), listStepCounts()]).toEqual([0, [32, 0, 0]]);
});

test('a relaunch resumes after a skipped step', async () => {
  store.dispatch(skipSequenceStep(DHUHR));
  countTaps(12);
  store = await relaunchStore(store, services);
  countTaps(1);
  expect(listStepCounts()).toEqual([0, 13, 0]);
});

test('an unfinished tesbihat does not carry over to the next prayer', () => {
  countTaps(12);
  expect(listStepCounts(createPrayerSequence('tesbihat', ITEMS, { date: DATE, prayer: 'asr' }))).toEqual([
    0, 0, 0,
  ]);
});

test('a step is reported under its dhikr and leaves that counter alone', () => {
  countTaps(12);
  const ownRun = selectCounterRun(store.getState(), {
    dhikrId: 'dua:subhanallah',
    label: '',
    defaultTarget: 33,
  });
  expect(selectDayCount(store.getState(), 'dua:subhanallah', DATE)).toBe(12);
  expect(selectRunProgress(store.getState(), ownRun).count).toBe(0);
});

test('a restart begins at 0 and keeps what was recited', () => {
  countTaps(12);
  store.dispatch(restartSequence(DHUHR));
  expect([listStepCounts(), selectDayCount(store.getState(), 'dua:subhanallah', DATE)]).toEqual([
    [0, 0, 0],
    12,
  ]);
});

test('without prayer times, 02:00 belongs to the previous isha', () => {
  expect(estimatePrayerPeriod(Date.parse('2027-01-08T02:00'))).toEqual({ date: DATE, prayer: 'isha' });
});

import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { MS_PER_DAY } from '../../domain/dates';
import { loadStore } from '../store';
import {
  continueCounter,
  finishCounter,
  incrementCounter,
  openCounterWithTarget,
  resetCounter,
  setCounterTarget,
} from './counterActions';
import { selectCounterRun } from './counterSelectors';
import { deleteRun } from './history';
import { goals } from './records';
import { selectAllTallies, selectDayCount, selectRunProgress } from './tallySelectors';

const DHIKR = { dhikrId: 'dua:subhanallah', label: '', defaultTarget: 33 };
const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

let services;
let store;

beforeEach(async () => {
  services = createFakeServices();
  store = await loadStore(services);
});

const countTaps = (tapCount) =>
  Array.from({ length: tapCount }, () => store.dispatch(incrementCounter(DHIKR)));
const getRun = () => selectCounterRun(store.getState(), DHIKR);
const getCount = () => selectRunProgress(store.getState(), getRun()).count;
const getDayCount = (date) => selectDayCount(store.getState(), DHIKR.dhikrId, date);
const getSessionCount = () =>
  selectAllTallies(store.getState()).filter((tally) => tally.completedAt !== null).length;

test('36 taps at a target of 33 give 33 and one session', () => {
  countTaps(36);
  expect([getCount(), getSessionCount()]).toEqual([33, 1]);
});

test('continuing counts on in the same session', () => {
  countTaps(33);
  store.dispatch(continueCounter(DHIKR));
  countTaps(40);
  expect([getCount(), getDayCount(TODAY), getSessionCount()]).toEqual([73, 73, 1]);
});

test('undoing the last tap takes back the session', () => {
  store.dispatch(countTaps(33).at(-1).undo);
  expect([getCount(), getSessionCount()]).toEqual([32, 0]);
});

test('a continued run that is undone below its target stops there again', () => {
  const { undo } = countTaps(33).at(-1);
  store.dispatch(continueCounter(DHIKR));
  store.dispatch(undo);
  countTaps(5);
  expect(getCount()).toBe(33);
});

test('a reset leaves the recited count in the day total', () => {
  countTaps(12);
  store.dispatch(resetCounter(DHIKR));
  expect([getCount(), getDayCount(TODAY)]).toEqual([0, 12]);
});

test('undoing a reset restores the count', () => {
  countTaps(12);
  store.dispatch(store.dispatch(resetCounter(DHIKR)));
  expect(getCount()).toBe(12);
});

test('finishing early saves a session and starts a new run', () => {
  countTaps(12);
  store.dispatch(finishCounter(DHIKR));
  expect([getCount(), getSessionCount()]).toEqual([0, 1]);
});

test('lowering the target below the count completes the run', () => {
  countTaps(20);
  store.dispatch(setCounterTarget(DHIKR, 11));
  countTaps(1);
  expect([getCount(), getSessionCount()]).toEqual([20, 1]);
});

test.each([
  [33, 20],
  [99, 20],
  [11, 0],
])('opening a count of 20 with target %d shows %d', (target, expected) => {
  countTaps(20);
  store.dispatch(openCounterWithTarget(DHIKR, target));
  expect([getRun().target, getCount()]).toEqual([target, expected]);
});

test('counting in a deleted run starts from 1', () => {
  countTaps(12);
  store.dispatch(deleteRun(getRun()));
  countTaps(1);
  expect(getDayCount(TODAY)).toBe(1);
});

test('each tap of a run is reported on the day it was made', () => {
  countTaps(20);
  services.clock.timestamp += MS_PER_DAY;
  countTaps(5);
  expect([getCount(), getDayCount(TODAY), getDayCount(TOMORROW)]).toEqual([25, 20, 5]);
});

describe('a daily goal at 20', () => {
  beforeEach(() => {
    store.dispatch(goals.saveRecord({ id: DHIKR.dhikrId, daily: true, order: 0 }));
    countTaps(20);
  });

  test('is 0 after a relaunch on the next day, and yesterday keeps its 20', async () => {
    services.clock.timestamp += MS_PER_DAY;
    store = await relaunchStore(store, services);
    expect([getCount(), getDayCount(TODAY)]).toEqual([0, 20]);
  });

  test('is 0 on returning from the background on the next day', () => {
    services.clock.timestamp += MS_PER_DAY;
    services.lifecycle.setForeground(true);
    expect(getCount()).toBe(0);
  });

  test('counts on through midnight', () => {
    services.clock.timestamp += MS_PER_DAY;
    countTaps(1);
    expect(getCount()).toBe(21);
  });

  test('stays at 20 when the clock moves back a day', async () => {
    services.clock.timestamp -= MS_PER_DAY;
    store = await relaunchStore(store, services);
    expect(getCount()).toBe(20);
  });
});

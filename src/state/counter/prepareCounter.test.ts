import { loadCounterStore } from '../../../test/support/counterStore';
import { createCounterSlices } from '../../../test/support/dhikrSeed';
import { createTally } from '../../../test/support/seedData';
import { continueCounter } from './counterActions';
import { saveGoal } from './goalActions';
import { prepareCounter } from './prepareCounter';

const DHIKR = { dhikrId: 'free:', label: '', defaultTarget: 11 };

const SCENARIOS = {
  unfinished: (store) => store.countTaps(5),
  completed: (store) => store.countTaps(11),
  continued(store) {
    store.countTaps(11);
    store.dispatch(continueCounter(DHIKR));
    store.countTaps(1);
  },
  completedGoal(store) {
    store.dispatch(saveGoal(DHIKR, { target: 11, daily: true }));
    store.countTaps(11);
  },
};

test.each([
  ['unfinished', true, 5],
  ['unfinished', false, 5],
  ['completed', true, 0],
  ['completed', false, 0],
  ['continued', true, 0],
  ['continued', false, 12],
  ['completedGoal', true, 0],
  ['completedGoal', false, 11],
])(
  'a run that is %s, with hasChosenTarget=%s, opens at %i',
  async (scenarioName, hasChosenTarget, expectedCount) => {
    const store = await loadCounterStore(DHIKR);
    SCENARIOS[scenarioName](store);
    await store.dispatch(prepareCounter(DHIKR, { hasChosenTarget }));
    expect(store.getCount()).toBe(expectedCount);
  },
);

test('a run that was completed in a month that is not loaded starts again', async () => {
  const date = '2026-03-01';
  const store = await loadCounterStore(DHIKR, {
    slices: createCounterSlices([{ id: DHIKR.dhikrId, target: 11, runKey: date }]),
    tallies: [createTally({ dhikrId: DHIKR.dhikrId, date, count: 11, completedAt: 1 })],
  });
  await store.dispatch(prepareCounter(DHIKR, { hasChosenTarget: true }));
  expect(store.getRun().runKey).toMatch(/^2027-01-07\./);
});

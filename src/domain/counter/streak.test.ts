import fc from 'fast-check';
import { createStreakTallies } from '../../../test/support/dhikrSeed';
import { createTally } from '../../../test/support/seedData';
import { talliesArbitrary } from '../../../test/support/tallyArbitrary';
import { addDays } from '../dates';
import { getStreak, isGoalMetOn } from './streak';

const TODAY = '2027-01-07';
const GOAL = { dhikrId: 'dua:salavat', target: 100 };
const { dhikrId } = GOAL;

const DAY_TALLY_FIELDS = {
  met: [{ count: 100, completedAt: 1 }],
  metOnTwoDevices: [{ count: 50 }, { count: 50, deviceId: '4e5f6a7b' }],
  belowTarget: [{ count: 99 }],
  deleted: [{ count: 100, completedAt: 1, deleted: true }],
  notCounted: [],
};
const metDay = fc.constantFrom('met', 'metOnTwoDevices');
const missedDay = fc.constantFrom('belowTarget', 'deleted', 'notCounted');

/** `dayKinds` starts today and goes back one day per element. */
function createDays(dayKinds) {
  return dayKinds.flatMap((kind, dayIndex) =>
    DAY_TALLY_FIELDS[kind].map((fields) =>
      createTally({ dhikrId, date: addDays(TODAY, -dayIndex), ...fields }),
    ),
  );
}

test('the streak is the number of met days since the last missed day', () => {
  const earlierDays = fc.array(fc.oneof(metDay, missedDay));
  fc.assert(
    fc.property(fc.array(metDay, { minLength: 1 }), missedDay, earlierDays, (metDays, missed, earlier) => {
      expect(getStreak(createDays([...metDays, missed, ...earlier]), GOAL, TODAY)).toBe(metDays.length);
    }),
  );
});

test('an unfinished today does not end the streak', () => {
  fc.assert(
    fc.property(missedDay, fc.array(metDay), (today, metDays) => {
      expect(getStreak(createDays([today, ...metDays]), GOAL, TODAY)).toBe(metDays.length);
    }),
  );
});

test('other dhikrs do not change the streak', () => {
  fc.assert(
    fc.property(talliesArbitrary, (otherTallies) => {
      expect(getStreak([...otherTallies, ...createDays(['met', 'met'])], GOAL, TODAY)).toBe(2);
    }),
  );
});

test('raising the target keeps the days that met the previous target', () => {
  expect(getStreak(createStreakTallies(dhikrId, 33, 5, TODAY), GOAL, TODAY)).toBe(5);
});

test('a step of a sequence does not meet the goal', () => {
  const step = createTally({
    dhikrId,
    date: TODAY,
    runKey: `${TODAY}/morning/0/0`,
    count: 100,
    completedAt: 1,
  });
  expect(getStreak([step], GOAL, TODAY)).toBe(0);
});

describe('isGoalMetOn', () => {
  test('stays true after a restart on the same day', () => {
    const restartedRun = createTally({ dhikrId, date: TODAY, runKey: `${TODAY}.a`, count: 3 });
    expect(isGoalMetOn([...createDays(['met']), restartedRun], GOAL, TODAY)).toBe(true);
  });

  test('is false when only yesterday was met', () => {
    expect(isGoalMetOn(createDays(['belowTarget', 'met']), GOAL, TODAY)).toBe(false);
  });

  test('is false for a run that was finished early', () => {
    expect(isGoalMetOn(createStreakTallies(dhikrId, 5, 1, TODAY), GOAL, TODAY)).toBe(false);
  });
});

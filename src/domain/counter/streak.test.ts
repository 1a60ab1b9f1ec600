import fc from 'fast-check';
import { createStreakTallies } from '../../../test/support/dhikrSeed';
import { createTally } from '../../../test/support/seedData';
import { talliesArbitrary } from '../../../test/support/tallyArbitrary';
import { addDays } from '../dates';
import { getStreak } from './streak';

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

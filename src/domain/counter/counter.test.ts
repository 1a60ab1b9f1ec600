import { getCountedBeadCount, getCountEvent } from './beads';
import { advanceGoalDay } from './counter';

function observeDates(dates) {
  return dates.reduce((goalDay, date) => advanceGoalDay(goalDay, date), { goalDate: '', observedDate: '' })
    .goalDate;
}

describe('the goal date', () => {
  test('advances after midnight', () => {
    expect(observeDates(['2027-01-07', '2027-01-08'])).toBe('2027-01-08');
  });

  test('stays when the clock moves backwards', () => {
    expect(observeDates(['2027-01-08', '2027-01-03'])).toBe('2027-01-08');
  });

  test('recovers at the first midnight after a clock that was a year ahead', () => {
    expect(observeDates(['2028-01-07', '2027-01-07', '2027-01-08'])).toBe('2027-01-08');
  });
});

test.each([
  [0, 0],
  [1, 1],
  [33, 33],
  [34, 1],
  [4444, 22],
])('count %d fills %d of 33 beads', (count, expected) => {
  expect(getCountedBeadCount(count, 33)).toBe(expected);
});

test.each([
  [32, 99, 'tap'],
  [33, 99, 'lap'],
  [99, 99, 'target'],
  [100, 99, 'tap'],
  [22, 11, 'lap'],
])('count %d of target %d is a %s event', (count, target, expected) => {
  expect(getCountEvent(count, target)).toBe(expected);
});

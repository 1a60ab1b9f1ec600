import fc from 'fast-check';
import { createSchedule, getLevelProgress, getNextSchedule, GRADES } from './schedule';

const TODAY = '2027-01-07';

function applyGrades(grades, fields = {}) {
  return grades.reduce((schedule, grade) => getNextSchedule(schedule, grade, TODAY), {
    ...createSchedule(TODAY),
    ...fields,
  });
}

test('a new record is due today, with interval 0 and ease 2.5', () => {
  expect(createSchedule(TODAY)).toEqual({
    level: 0,
    intervalDays: 0,
    ease: 2.5,
    dueDate: TODAY,
    goodStreak: 0,
  });
});

test.each([
  [1, { intervalDays: 1, ease: 2.6, level: 0 }],
  [2, { intervalDays: 3, ease: 2.7, level: 0 }],
  [3, { intervalDays: 8, ease: 2.8, level: 1, dueDate: '2027-01-15' }],
  [6, { intervalDays: 192, ease: 3, level: 2 }],
  [9, { intervalDays: 365, ease: 3, level: 3 }],
  [12, { intervalDays: 365, ease: 3, level: 3 }],
])('%i Good grades give %j', (gradeCount, expected) => {
  expect(applyGrades(Array(gradeCount).fill('good'))).toMatchObject(expected);
});

test('Good rounds an exact half up, despite floating-point error', () => {
  expect(applyGrades(['good'], { intervalDays: 25, ease: 2.3 }).intervalDays).toBe(58);
});

test.each([
  [0, 1],
  [3, 4],
  [10, 12],
  [350, 365],
])('Hard turns an interval of %i days into %i', (intervalDays, expectedDays) => {
  expect(applyGrades(['hard'], { intervalDays })).toMatchObject({ intervalDays: expectedDays, ease: 2.35 });
});

test('Again resets the interval, lowers the ease and keeps the level', () => {
  expect(applyGrades(['again'], { intervalDays: 60, level: 2 })).toMatchObject({
    intervalDays: 1,
    ease: 2.3,
    level: 2,
  });
});

test.each(['hard', 'again'])('%s ends the run of Good grades', (grade) => {
  expect(applyGrades(['good', 'good', grade, 'good', 'good']).level).toBe(0);
});

test.each(['hard', 'again'])('%s never lowers the ease below 1.3', (grade) => {
  expect(applyGrades([grade], { ease: 1.4 }).ease).toBe(1.3);
});

test('the level progress is complete exactly at the last level', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('good', 'good', ...GRADES), { size: 'medium' }), (grades) => {
      const schedule = applyGrades(grades);
      expect(getLevelProgress(schedule) === 1).toBe(schedule.level === 3);
    }),
  );
});

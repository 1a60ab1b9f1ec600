import { createReminder, MONDAY_ROUTINE } from '../../../test/support/reminderSeed';
import { validateReminder } from './reminderRules';

test('a complete routine is valid', () => {
  expect(validateReminder(MONDAY_ROUTINE)).toEqual([]);
});

test.each([
  ['titleMissing', { title: ' \u200F ' }],
  ['titleTooLong', { title: 'a'.repeat(61) }],
  ['daysMissing', { days: [] }],
  ['stepsMissing', { kind: 'routine' }],
])('reports %s', (expectedError, fields) => {
  expect(validateReminder(createReminder(1, fields))).toEqual([expectedError]);
});

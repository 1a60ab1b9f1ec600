import { MS_PER_MINUTE } from '../domain/dates';
import { formatDuration, formatWeekdays } from './scheduleFormat';

test.each([
  [0.2, 'tr', '1 dakika'],
  [59.5, 'tr', '1 saat'],
  [125, 'tr', '2 saat 5 dakika'],
  [3 * 1440 + 70, 'tr', '3 gün 1 saat'],
  [125, 'ar', 'ساعتين و٥ دقائق'],
])('%d minutes in %s are "%s"', (minutes, language, expected) => {
  expect(formatDuration(minutes * MS_PER_MINUTE, language)).toBe(expected);
});

test.each([
  [[4, 1], 'Pazartesi, Perşembe'],
  [[0, 1, 3], 'Pzt, Çar, Paz'],
  [[1, 2, 3, 4, 5], 'Hafta içi'],
])('days %j are "%s"', (days, expected) => {
  expect(formatWeekdays(days, 'tr')).toBe(expected);
});

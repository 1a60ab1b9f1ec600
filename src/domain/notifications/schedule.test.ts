import { findDayPreset, getNextOccurrence } from './schedule';

test.each([
  ['later today', '2027-01-11T06:29+03:00', '2027-01-11T06:30+03:00'],
  ['next week once its minute has started', '2027-01-11T06:30+03:00', '2027-01-18T06:30+03:00'],
  ['on the zone’s Monday while UTC is on Sunday', '2027-01-11T01:00+03:00', '2027-01-11T06:30+03:00'],
])('a Monday 06:30 schedule fires %s', (_name, now, expected) => {
  const timestamp = getNextOccurrence({ days: [1], time: '06:30' }, 'Europe/Istanbul', Date.parse(now));
  expect(timestamp).toBe(Date.parse(expected));
});

test('a schedule keeps its wall-clock time across a daylight saving change', () => {
  const now = Date.parse('2027-03-27T12:00+01:00');
  const timestamp = getNextOccurrence({ days: [0], time: '06:30' }, 'Europe/Berlin', now);
  expect(timestamp).toBe(Date.parse('2027-03-28T06:30+02:00'));
});

test.each([
  [[0, 6], 'weekend'],
  [[0, 1, 2, 3, 4, 5, 6], 'everyDay'],
  [[1, 2], undefined],
])('days %j match the preset %s', (days, expected) => {
  expect(findDayPreset(days)).toBe(expected);
});

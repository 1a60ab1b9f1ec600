import { prayerDaySchema } from './calendarSchema';
import { TIME_NAMES } from './types';

const validDay = {
  regionId: '9541',
  date: '2025-03-01',
  imsak: '06:08',
  sunrise: '07:32',
  dhuhr: '13:21',
  asr: '16:30',
  maghrib: '19:01',
  isha: '20:20',
  source: 'official',
};

test('accepts a valid row', () => {
  expect(prayerDaySchema.parse(validDay)).toEqual(validDay);
});

test.each([
  ['a minute above 59', { maghrib: '18:62' }],
  ['an hour above 23', { isha: '24:10' }],
  ['a malformed time', { maghrib: '1.00:' }],
  ['a time with seconds', { asr: '16:30:00' }],
  ['all zeros', Object.fromEntries(TIME_NAMES.map((name) => [name, '00:00']))],
  ['a zero imsak', { imsak: '00:00' }],
  ['times out of order', { asr: '13:00' }],
  ['a missing time', { isha: undefined }],
  ['a date that does not exist', { date: '2025-02-30' }],
])('rejects %s', (_description, overrides) => {
  expect(prayerDaySchema.safeParse({ ...validDay, ...overrides }).success).toBe(false);
});

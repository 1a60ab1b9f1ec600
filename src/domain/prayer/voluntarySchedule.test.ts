import { listDates } from '../dates';
import { getTodayWindow } from './voluntarySchedule';

const TIMES = {
  imsak: '06:00',
  sunrise: '07:30',
  dhuhr: '13:00',
  asr: '16:00',
  maghrib: '18:00',
  isha: '19:30',
};
const DAYS = listDates('2027-02-01', 45).map((date) => ({ date, ...TIMES }));
const TAHAJJUD = { window: 'lastThirdOfNight' };
const TARAWIH = { window: 'ishaToImsak', isRamadanOnly: true };

const parseTime = (dateTime) => Date.parse(`2027-${dateTime}+03:00`);
const getWindowAt = (prayer, dateTime) =>
  getTodayWindow(prayer, DAYS, 'Europe/Istanbul', parseTime(dateTime));

it('gives the night in progress after midnight', () => {
  expect(getWindowAt(TAHAJJUD, '02-03T01:00')).toEqual({
    start: parseTime('02-03T02:00'),
    end: parseTime('02-03T06:00'),
  });
});

it('gives the coming night from imsak on', () => {
  expect(getWindowAt(TAHAJJUD, '02-03T06:00').start).toBe(parseTime('02-04T02:00'));
});

it("keeps today's daytime window after it has ended", () => {
  expect(getWindowAt({ window: 'duha' }, '02-03T20:00').start).toBe(parseTime('02-03T08:15'));
});

// The fasts of 1448 run from 8 February to 8 March 2027.
it.each([
  ['02-06', false],
  ['02-07', true],
  ['03-07', true],
  ['03-08', false],
])('has a tarawih window on the evening of %s: %s', (date, expected) => {
  expect(getWindowAt(TARAWIH, `${date}T12:00`) !== null).toBe(expected);
});

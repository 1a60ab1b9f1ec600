import { listDates } from '../dates';
import { getCurrentHijriDate, getCurrentOccasion } from './current';

const TZ = 'Europe/Istanbul';
const TIMES = {
  imsak: '05:45',
  sunrise: '07:10',
  dhuhr: '13:20',
  asr: '16:40',
  maghrib: '19:15',
  isha: '20:35',
};
const DAYS = listDates('2026-03-15', 7).map((date) => ({ date, ...TIMES }));
const parseMarchTime = (dayAndTime) => Date.parse(`2026-03-${dayAndTime}+03:00`);

describe('getCurrentHijriDate', () => {
  it.each([
    ['16T19:14', 26],
    ['16T19:15', 27],
    ['17T00:30', 27],
    ['17T12:00', 27],
  ])('at %s is %i Ramadan', (time, day) => {
    expect(getCurrentHijriDate(DAYS, TZ, parseMarchTime(time))).toEqual({ year: 1447, month: 9, day });
  });

  it('does not advance before a maghrib that falls after midnight', () => {
    const days = DAYS.map((day) => ({ ...day, maghrib: '00:30', isha: '01:30' }));
    expect(getCurrentHijriDate(days, TZ, parseMarchTime('17T00:15')).day).toBe(26);
  });

  it('follows the civil date without prayer times', () => {
    expect(getCurrentHijriDate([], TZ, parseMarchTime('16T22:00')).day).toBe(26);
  });
});

describe('getCurrentOccasion', () => {
  it.each([
    ['16T12:00', 'qadr', false],
    ['16T19:15', 'qadr', true],
    ['17T05:44', 'qadr', true],
    ['19T22:00', 'fitrEve', true],
    ['20T00:30', 'fitr1', true],
  ])('at %s is %s with hasStarted %s', (time, id, hasStarted) => {
    expect(getCurrentOccasion(DAYS, TZ, parseMarchTime(time))).toMatchObject({ id, hasStarted });
  });

  it('ends a holy night at imsak', () => {
    expect(getCurrentOccasion(DAYS, TZ, parseMarchTime('17T05:45'))).toBeNull();
  });
});

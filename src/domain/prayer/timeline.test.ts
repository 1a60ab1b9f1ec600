import fc from 'fast-check';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../dates';
import { getDayTimestamps, getPrayerEnd, getPrayerPeriod, getTimelinePosition } from './timeline';

const TZ = 'Europe/Berlin';
const TIMES = {
  imsak: '04:00',
  sunrise: '06:00',
  dhuhr: '13:00',
  asr: '17:00',
  maghrib: '20:00',
  isha: '22:00',
};
const createDay = (date, overrides = {}) => ({
  regionId: 'test',
  date,
  source: 'computed',
  ...TIMES,
  ...overrides,
});
const parseJuneTime = (dayAndTime) => Date.parse(`2026-06-${dayAndTime}+02:00`);
const DAYS = [createDay('2026-06-10'), createDay('2026-06-11')];

describe('getDayTimestamps', () => {
  it('puts a maghrib after midnight on the next date', () => {
    const day = createDay('2026-06-10', { maghrib: '00:20', isha: '01:10' });
    expect(getDayTimestamps(day, TZ).maghrib).toBe(parseJuneTime('11T00:20'));
  });

  it('puts an imsak before midnight on the previous date', () => {
    expect(getDayTimestamps(createDay('2026-06-10', { imsak: '23:50' }), TZ).imsak).toBe(
      parseJuneTime('09T23:50'),
    );
  });
});

describe('getTimelinePosition', () => {
  it('makes a time current at its exact minute', () => {
    expect(getTimelinePosition(DAYS, TZ, parseJuneTime('10T13:00'))).toMatchObject({
      current: { name: 'dhuhr' },
      next: { name: 'asr' },
    });
  });

  it("continues to tomorrow's imsak after isha", () => {
    expect(getTimelinePosition(DAYS, TZ, parseJuneTime('10T23:00')).next).toMatchObject({
      date: '2026-06-11',
      name: 'imsak',
    });
  });

  it('leaves 15 minutes at 00:45 when isha is at 01:00', () => {
    const days = [createDay('2026-06-10', { isha: '01:00' }), createDay('2026-06-11', { isha: '01:00' })];
    const now = parseJuneTime('11T00:45');
    expect(getTimelinePosition(days, TZ, now).next).toMatchObject({
      name: 'isha',
      timestamp: now + 15 * MS_PER_MINUTE,
    });
  });

  it.each([
    ['2026-03-28', '2026-03-29', '+01:00', 4],
    ['2026-10-24', '2026-10-25', '+02:00', 6],
  ])('counts elapsed time across the clock change after %s', (date, nextDate, offset, expectedHours) => {
    const now = Date.parse(`${date}T23:00${offset}`);
    const { next } = getTimelinePosition([createDay(date), createDay(nextDate)], TZ, now);
    expect(next.timestamp - now).toBe(expectedHours * MS_PER_HOUR);
  });

  it.each(['10T23:00', '11T12:00'])('has no next time across a missing day at %s', (time) => {
    const days = [createDay('2026-06-10'), createDay('2026-06-12')];
    expect(getTimelinePosition(days, TZ, parseJuneTime(time)).next).toBeNull();
  });

  it('makes asr current when it equals dhuhr', () => {
    const days = [createDay('2026-06-10', { asr: '13:00' })];
    expect(getTimelinePosition(days, TZ, parseJuneTime('10T13:00')).current.name).toBe('asr');
  });

  it('brackets any instant within consecutive days', () => {
    fc.assert(
      fc.property(fc.nat(MS_PER_DAY), (elapsedMs) => {
        const now = parseJuneTime('10T04:00') + elapsedMs;
        const { current, next } = getTimelinePosition(DAYS, TZ, now);
        expect(current.timestamp).toBeLessThanOrEqual(now);
        expect(next.timestamp).toBeGreaterThan(now);
      }),
    );
  });
});

describe('getPrayerPeriod', () => {
  it.each([
    ['10T03:00', { date: '2026-06-09', prayer: 'isha' }],
    ['10T09:00', { date: '2026-06-10', prayer: 'imsak' }],
    ['11T03:59', { date: '2026-06-10', prayer: 'isha' }],
    ['11T04:00', { date: '2026-06-11', prayer: 'imsak' }],
    ['12T12:00', null],
  ])('at %s is %j', (time, expected) => {
    expect(getPrayerPeriod(DAYS, TZ, parseJuneTime(time))).toEqual(expected);
  });
});

describe('getPrayerEnd', () => {
  it.each([
    ['imsak', '10T06:00'],
    ['dhuhr', '10T17:00'],
    ['asr', '10T20:00'],
    ['maghrib', '10T22:00'],
    ['isha', '11T04:00'],
  ])('ends %s at %s', (prayer, expected) => {
    expect(getPrayerEnd(DAYS, TZ, { date: '2026-06-10', prayer })).toBe(parseJuneTime(expected));
  });

  it('is null for the last stored isha', () => {
    expect(getPrayerEnd(DAYS, TZ, { date: '2026-06-11', prayer: 'isha' })).toBeNull();
  });
});

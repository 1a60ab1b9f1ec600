import fc from 'fast-check';
import { addDays, listDates, MS_PER_DAY, MS_PER_MINUTE } from '../dates';
import { getDayOverview, splitDuration } from './countdown';

const TIMES = {
  imsak: '06:00',
  sunrise: '07:30',
  dhuhr: '13:00',
  asr: '16:00',
  maghrib: '18:30',
  isha: '20:00',
};

function createDays(from, dayCount, overrides = {}) {
  return listDates(from, dayCount).map((date) => ({
    regionId: '9541',
    date,
    ...TIMES,
    ...overrides,
    source: 'official',
  }));
}

function getOverviewAt(localTime, days = createDays(addDays(localTime.slice(0, 10), -1), 3)) {
  return getDayOverview(days, 'Europe/Istanbul', Date.parse(`${localTime}+03:00`));
}

describe('getDayOverview', () => {
  test("after isha it shows today's times and counts to tomorrow's imsak", () => {
    expect(getOverviewAt('2027-01-07T22:00')).toMatchObject({
      day: { date: '2027-01-07' },
      currentName: 'isha',
      next: { date: '2027-01-08', name: 'imsak' },
    });
  });

  test("it keeps yesterday's times while an isha after midnight is ahead", () => {
    const days = createDays('2027-06-20', 3, { isha: '01:00' });
    expect(getOverviewAt('2027-06-21T00:45', days)).toMatchObject({
      day: { date: '2027-06-20' },
      currentName: 'maghrib',
      next: { name: 'isha', timestamp: Date.parse('2027-06-21T00:45+03:00') + 15 * MS_PER_MINUTE },
    });
  });

  test('before imsak it needs no row for yesterday', () => {
    expect(getOverviewAt('2027-01-01T03:00', createDays('2027-01-01', 2))).toMatchObject({
      currentName: 'isha',
      next: { name: 'imsak' },
    });
  });

  test('there is no next time after isha on the last stored day', () => {
    expect(getOverviewAt('2027-01-07T22:00', createDays('2027-01-06', 2)).next).toBeNull();
  });

  test("it never shows another day's times for a missing day", () => {
    expect(getOverviewAt('2027-01-08T12:00', createDays('2027-01-06', 2))).toBeNull();
  });

  // Ramadan 1447 runs from 2026-02-19 to 2026-03-19.
  test.each([
    ['2026-02-18T18:29', undefined, undefined],
    ['2026-02-18T18:30', 'suhoor', '2026-02-19'],
    ['2026-02-19T05:59', 'suhoor', '2026-02-19'],
    ['2026-02-19T06:00', 'iftar', '2026-02-19'],
    ['2026-02-19T18:30', 'suhoor', '2026-02-20'],
    ['2026-03-19T18:29', 'iftar', '2026-03-19'],
    ['2026-03-19T18:30', undefined, undefined],
  ])('at %s the fasting time is %s of %s', (localTime, expectedKind, expectedDate) => {
    const { fastingTime } = getOverviewAt(localTime);
    expect([fastingTime?.kind, fastingTime?.day.date]).toEqual([expectedKind, expectedDate]);
  });

  test.each([
    ['07:29', false],
    ['07:30', true],
    ['12:55', true],
    ['13:00', false],
    ['18:00', true],
  ])('at %s isKerahat is %s', (time, expected) => {
    expect(getOverviewAt(`2027-01-07T${time}`).isKerahat).toBe(expected);
  });
});

describe('splitDuration', () => {
  test('its parts add up to the duration, rounded up to a second', () => {
    fc.assert(
      fc.property(fc.nat(MS_PER_DAY), (durationMs) => {
        const { hours, minutes, seconds } = splitDuration(durationMs);
        expect(Math.max(minutes, seconds)).toBeLessThan(60);
        expect(hours * 3600 + minutes * 60 + seconds).toBe(Math.ceil(durationMs / 1000));
      }),
    );
  });

  test('a time that has passed is zero', () => {
    expect(splitDuration(-1500)).toEqual({ hours: 0, minutes: 0, seconds: 0 });
  });
});

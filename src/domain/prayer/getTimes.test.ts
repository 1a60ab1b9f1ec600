import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { addDays, listDates, MS_PER_MINUTE } from '../dates';
import { getTimes } from '.';
import { getDayTimestamps } from './timeline';
import { ASR_RULES, METHOD_IDS, TIME_NAMES } from './types';

const createRegion = (id, country, lat, lon, tz) => ({ id, country, lat, lon, tz, method: 'diyanet' });
const ADANA = createRegion('Adana', 'TR', 36.9862, 35.3253, 'Europe/Istanbul');
const BERLIN = createRegion('Berlin', 'DE', 52.5244, 13.4105, 'Europe/Berlin');
const INUVIK = createRegion('Inuvik', 'CA', 68.3617, -133.7282, 'America/Inuvik');
const TROMSO = createRegion('Tromsø', 'NO', 69.6489, 18.9551, 'Europe/Oslo');
const LONGYEARBYEN = createRegion('Longyearbyen', 'SJ', 78.22, 15.65, 'Arctic/Longyearbyen');
const USHUAIA = createRegion('Ushuaia', 'AR', -54.8, -68.3, 'America/Argentina/Ushuaia');
const APIA = createRegion('Apia', 'WS', -13.83, -171.77, 'Pacific/Apia');
const MECCA = { ...createRegion('Mecca', 'SA', 21.42, 39.83, 'Asia/Riyadh'), method: 'ummAlQura' };

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Lists each time that does not follow its predecessor. Diyanet's asr may equal dhuhr. */
function listOrderViolations(region, dates) {
  const times = dates.flatMap((date) => {
    const timestamps = getDayTimestamps(getTimes(region, date), region.tz);
    return TIME_NAMES.map((name) => ({ date, name, timestamp: timestamps[name] }));
  });
  return times.slice(1).filter(({ name, timestamp }, index) => {
    const minGap = region.method === 'diyanet' && name === 'asr' ? 0 : MS_PER_MINUTE;
    return timestamp - times[index].timestamp < minGap;
  });
}

describe("Diyanet's method", () => {
  // Source: Diyanet's published calendars. Tolerance: one minute, because its coordinates are not public.
  it.each([
    ['imsak', '2026-01-01', '06:19', ADANA],
    ['sunrise', '2026-01-01', '07:45', ADANA],
    ['asr', '2026-01-01', '15:18', ADANA],
    ['maghrib', '2026-01-01', '17:39', ADANA],
    ['isha', '2026-01-01', '19:00', ADANA],
    ['dhuhr', '2026-03-29', '13:16', BERLIN],
    ['imsak', '2026-06-21', '03:10', BERLIN],
    ['isha', '2026-06-21', '22:57', BERLIN],
    ['sunrise', '2026-05-01', '03:21', TROMSO],
    ['isha', '2026-06-21', '01:28', INUVIK],
  ])('gives %s on %s at %s', (name, date, expected, region) => {
    expect(Math.abs(toMinutes(getTimes(region, date)[name]) - toMinutes(expected))).toBeLessThanOrEqual(1);
  });

  it('sets asr to dhuhr in polar night', () => {
    const day = getTimes(TROMSO, '2026-12-21');
    expect(day.asr).toBe(day.dhuhr);
  });

  it('has no discontinuity at New Year in the southern summer', () => {
    const change =
      toMinutes(getTimes(USHUAIA, '2027-01-01').imsak) - toMinutes(getTimes(USHUAIA, '2026-12-31').imsak);
    expect(Math.abs(change)).toBeLessThanOrEqual(2);
  });
});

describe('getTimes', () => {
  it('labels its result as computed', () => {
    expect(getTimes(ADANA, '2026-01-01')).toMatchObject({
      regionId: 'Adana',
      date: '2026-01-01',
      source: 'computed',
    });
  });

  it.each([
    ['2026-03-01', 120],
    ['2026-04-01', 90],
  ])("puts Umm al-Qura's isha on %s %i minutes after maghrib", (date, expected) => {
    const { maghrib, isha } = getTimes(MECCA, date);
    expect(toMinutes(isha) - toMinutes(maghrib)).toBe(expected);
  });

  it.each(METHOD_IDS)('delays asr under the Hanafi rule: %s', (method) => {
    const standard = getTimes({ ...ADANA, method }, '2026-05-01');
    const hanafi = getTimes({ ...ADANA, method, asr: 'hanafi' }, '2026-05-01');
    expect(toMinutes(hanafi.asr) - toMinutes(standard.asr)).toBeGreaterThan(50);
  });

  it.each(['diyanet', 'muslimWorldLeague'])(
    'uses the previous solar day across the date line: %s',
    (method) => {
      const expected = getTimes({ ...APIA, method, tz: 'Pacific/Pago_Pago' }, '2026-03-20');
      expect(getTimes({ ...APIA, method }, '2026-03-21')).toEqual({ ...expected, date: '2026-03-21' });
    },
  );

  // Jest cannot change the time zone of a running process.
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'gives the same times on a device in %s',
    (deviceZone) => {
      const regions = [BERLIN, { ...BERLIN, method: 'moonsightingCommittee' }];
      const script = `JSON.stringify(${JSON.stringify(regions)}.map((region) => require('./getTimes.ts').getTimes(region, '2026-03-29')))`;
      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
        cwd: __dirname,
        env: { ...process.env, TZ: deviceZone },
        encoding: 'utf8',
      });
      expect(JSON.parse(output)).toEqual(regions.map((region) => getTimes(region, '2026-03-29')));
    },
  );

  it.each([
    ['Unsupported time zone: tz="Europe/Unknown"', { tz: 'Europe/Unknown' }, '2026-01-01'],
    ['Invalid coordinates: lat=NaN', { lat: NaN }, '2026-01-01'],
    ['Invalid date "2026-02-30"', {}, '2026-02-30'],
  ])('throws %s', (message, overrides, date) => {
    expect(() => getTimes({ ...ADANA, ...overrides }, date)).toThrow(message);
  });
});

describe.each(METHOD_IDS)('order of times: %s', (method) => {
  it.each([INUVIK, LONGYEARBYEN, USHUAIA])('holds for a year in $id', (region) => {
    expect(listOrderViolations({ ...region, method }, listDates('2028-01-01', 367))).toEqual([]);
  });

  it('holds for any coordinates and date', () => {
    const regionArbitrary = fc.record({
      country: fc.constantFrom('TR', 'NO', 'RU'),
      lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
      lon: fc.integer({ min: -180, max: 180 }),
      asr: fc.constantFrom(...ASR_RULES),
    });
    fc.assert(
      fc.property(regionArbitrary, fc.nat(10_000), (region, dayOffset) => {
        // Etc zone names invert the sign of the offset.
        const tz = `Etc/GMT${region.lon > 0 ? '-' : '+'}${Math.round(Math.abs(region.lon) / 15)}`;
        const dates = listDates(addDays('2020-01-01', dayOffset), 3);
        expect(listOrderViolations({ ...region, id: 'any', tz, method }, dates)).toEqual([]);
      }),
    );
  });
});

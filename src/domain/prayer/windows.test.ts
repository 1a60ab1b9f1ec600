import { getKerahatWindows, getVoluntaryWindow } from './windows';

const DAY = {
  date: '2026-03-10',
  imsak: '04:30',
  sunrise: '06:00',
  dhuhr: '12:05',
  asr: '15:30',
  maghrib: '18:00',
  isha: '19:20',
};
const DAYS = [DAY, { ...DAY, date: '2026-03-11' }];
const parseWindow = (start, end) => ({
  start: Date.parse(`2026-03-${start}Z`),
  end: Date.parse(`2026-03-${end}Z`),
});

it('gives the three kerahat windows', () => {
  expect(getKerahatWindows(DAY, 'UTC')).toEqual({
    sunrise: parseWindow('10T06:00', '10T06:45'),
    noon: parseWindow('10T11:55', '10T12:05'),
    sunset: parseWindow('10T17:15', '10T18:00'),
  });
});

it.each([
  ['ishraq', '10T06:45', '10T09:00'],
  ['duha', '10T06:45', '10T11:55'],
  ['maghribToIsha', '10T18:00', '10T19:20'],
  ['ishaToImsak', '10T19:20', '11T04:30'],
  ['lastThirdOfNight', '11T01:00', '11T04:30'],
])('gives %s from %s to %s', (key, start, end) => {
  expect(getVoluntaryWindow(DAYS, 'UTC', DAY.date, key)).toEqual(parseWindow(start, end));
});

it('has no night window without the next day', () => {
  expect(getVoluntaryWindow([DAY], 'UTC', DAY.date, 'lastThirdOfNight')).toBeNull();
});

it('has no duha window when kerahat covers the morning', () => {
  expect(getVoluntaryWindow([{ ...DAY, sunrise: '11:30' }], 'UTC', DAY.date, 'duha')).toBeNull();
});

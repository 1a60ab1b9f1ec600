import { MS_PER_MINUTE } from '../dates';
import { getQiblaClock } from './clock';
import { getKaabaDistanceKm, getQiblaBearing } from './direction';

const BERLIN = { lat: 52.5244, lon: 13.4105, tz: 'Europe/Berlin' };
const LOS_ANGELES = { lat: 34.0522, lon: -118.2437, tz: 'America/Los_Angeles' };
const LONDON = { lat: 51.5085, lon: -0.1257, tz: 'Europe/London' };

it('gives the great-circle bearing', () => {
  expect(getQiblaBearing(LONDON)).toBeCloseTo(119, 0);
});

it.each([
  [4790, LONDON],
  [0, { lat: 21.4225, lon: 39.8262 }],
])('gives a distance of %i km, to the nearest 10', (expected, coordinates) => {
  expect(getKaabaDistanceKm(coordinates)).toBeCloseTo(expected, -1);
});

// Source: Diyanet's published calendars. Tolerance: one minute.
it.each([
  ['sun', '2026-03-29', '10:50+02:00', BERLIN],
  ['shadow', '2026-01-01', '13:27-08:00', LOS_ANGELES],
])('finds the %s aligned with the qibla on %s at %s', (indicator, date, time, region) => {
  const clock = getQiblaClock(region, date);
  expect(clock.indicator).toBe(indicator);
  expect(Math.abs(clock.timestamp - Date.parse(`${date}T${time}`))).toBeLessThanOrEqual(MS_PER_MINUTE);
});

it('has no qibla clock when the alignment precedes sunrise', () => {
  expect(getQiblaClock(LONDON, '2026-12-21')).toBeNull();
});

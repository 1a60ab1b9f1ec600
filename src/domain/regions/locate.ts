import { toPortableTimeZone } from '../prayer/portableTimeZone';
import type { Coordinates } from '../prayer/types';
import { findNearestPoint, getDistanceKm } from './distance';
import type { BorderTable, NamedRegion } from './types';

/** A position farther than this from every district centre is outside Turkey. */
export const MAX_DISTRICT_DISTANCE_KM = 60;
/** A city is nearby when it is at most this much farther away than the nearest city. */
const NEARBY_MARGIN_KM = 200;
const NEIGHBOURING_TIME_ZONES = [
  'Asia/Baghdad',
  'Asia/Baku',
  'Asia/Damascus',
  'Asia/Tbilisi',
  'Asia/Tehran',
  'Asia/Yerevan',
  'Europe/Athens',
  'Europe/Sofia',
];

/**
 * The largest ratio of the distances to the nearest Turkish and foreign settlements that counts as Turkey.
 * The border can lie anywhere between the two, so the device's zone shifts the threshold.
 */
function getMaxDistanceRatio(deviceTimeZone: string): number {
  if (deviceTimeZone === 'Europe/Istanbul') return 1.5;
  return NEIGHBOURING_TIME_ZONES.includes(deviceTimeZone) ? 0.25 : 1;
}

/** The nearest district, or null if `position` is outside Turkey. */
export function locateDistrict(
  position: Coordinates,
  districts: NamedRegion[],
  border: BorderTable,
  deviceTimeZone: string,
): NamedRegion | null {
  const { point: district, distanceKm } = findNearestPoint(districts, position);
  if (distanceKm > MAX_DISTRICT_DISTANCE_KM) return null;

  const insideDistanceKm = Math.min(distanceKm, findNearestPoint(border.inside, position).distanceKm);
  const outsideDistanceKm = findNearestPoint(border.outside, position).distanceKm;
  return insideDistanceKm <= outsideDistanceKm * getMaxDistanceRatio(deviceTimeZone) ? district : null;
}

/** A region at `position`, named after the nearest city. */
export function createDeviceRegion(
  position: Coordinates,
  cities: NamedRegion[],
  deviceTimeZone: string,
): NamedRegion {
  const { point: nearestCity, distanceKm } = findNearestPoint(cities, position);

  // The nearest city may be across a time zone boundary.
  const timeZone = toPortableTimeZone(deviceTimeZone);
  const isDeviceZoneNearby = cities.some(
    (city) => city.tz === timeZone && getDistanceKm(position, city) <= distanceKm + NEARBY_MARGIN_KM,
  );

  return {
    ...nearestCity,
    ...position,
    id: `device-${nearestCity.id}`,
    kind: 'device',
    tz: isDeviceZoneNearby ? timeZone : nearestCity.tz,
  };
}

import { MS_PER_DAY, type IsoDate } from '../dates';
import { acos, asin, atan2, cos, sin, toSignedAngle } from './degrees';
import type { Coordinates } from './types';

export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_DEGREE = MINUTES_PER_DAY / 360;
/** The altitude of the sun's centre at sunrise and sunset, with refraction. */
export const HORIZON_ALTITUDE = -0.833;

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;

export interface SolarDay {
  lat: number;
  declination: number;
  /** Solar noon, in minutes after 0h UT. */
  noon: number;
}

/**
 * Meeus, Astronomical Algorithms, chapters 25 (low accuracy) and 28.
 * The position is evaluated once, at 0h UT: iterating to each event departs from Diyanet's calendars.
 */
export function getSolarDay({ lat, lon }: Coordinates, date: IsoDate): SolarDay {
  const centuries = (Date.parse(date) - J2000_TIMESTAMP) / MS_PER_DAY / DAYS_PER_CENTURY;
  const meanLongitude = 280.46646 + 36000.76983 * centuries;
  const meanAnomaly = 357.52911 + 35999.05029 * centuries;
  const equationOfCenter =
    (1.914602 - 0.004817 * centuries) * sin(meanAnomaly) +
    0.019993 * sin(2 * meanAnomaly) +
    0.000289 * sin(3 * meanAnomaly);
  const lunarNode = 125.04 - 1934.136 * centuries;
  const nutation = -0.00478 * sin(lunarNode);
  const apparentLongitude = meanLongitude + equationOfCenter - 0.00569 + nutation;
  const obliquity = 23.439291 - 0.0130042 * centuries + 0.00256 * cos(lunarNode);
  const rightAscension = atan2(cos(obliquity) * sin(apparentLongitude), cos(apparentLongitude));
  const equationOfTime = toSignedAngle(
    meanLongitude - 0.0057183 - rightAscension + nutation * cos(obliquity),
  );
  return {
    lat,
    declination: asin(sin(obliquity) * sin(apparentLongitude)),
    noon: (180 - lon - equationOfTime) * MINUTES_PER_DEGREE,
  };
}

/** Minutes between noon and the sun at `altitude`: 0 if it stays below all day, 720 if it stays above. */
export function getMinutesFromNoon({ lat, declination }: SolarDay, altitude: number): number {
  const cosine = (sin(altitude) - sin(lat) * sin(declination)) / (cos(lat) * cos(declination));
  return acos(Math.min(1, Math.max(-1, cosine))) * MINUTES_PER_DEGREE;
}

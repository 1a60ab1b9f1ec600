import { MS_PER_MINUTE, type IsoDate } from '../dates';
import { acos, atan2, cos, sin, tan, toSignedAngle } from '../prayer/degrees';
import { computeDaylight } from '../prayer/diyanetDay';
import { getSolarDay, MINUTES_PER_DEGREE, type SolarDay } from '../prayer/sun';
import { toSolarDate, toZonedTime } from '../prayer/timeZone';
import type { Region } from '../prayer/types';
import { getQiblaBearing } from './direction';

interface QiblaClock {
  /** `sun`: the sun stands over the qibla. `shadow`: a vertical object's shadow points to the qibla. */
  indicator: 'sun' | 'shadow';
  /** HH:mm in the region's time zone. */
  time: string;
  timestamp: number;
}

function getSunAzimuth({ lat, declination }: SolarDay, hourAngle: number): number {
  return atan2(-sin(hourAngle), tan(declination) * cos(lat) - cos(hourAngle) * sin(lat));
}

/** The hour angle nearest to noon at which the sun's azimuth is `bearing` or its opposite. */
function findAlignedHourAngle({ lat, declination }: SolarDay, bearing: number): number | null {
  // The azimuth formula, rearranged to amplitude * cos(hourAngle - phase) = constant.
  const amplitude = Math.hypot(cos(bearing), sin(lat) * sin(bearing));
  const phase = atan2(-cos(bearing), sin(lat) * sin(bearing));
  const constant = tan(declination) * cos(lat) * sin(bearing);
  if (Math.abs(constant) > amplitude) return null;
  const offset = acos(constant / amplitude);
  const first = toSignedAngle(phase - offset);
  const second = toSignedAngle(phase + offset);
  return Math.abs(first) < Math.abs(second) ? first : second;
}

/** Null if the sun does not align with the qibla between sunrise and maghrib on `date`. */
export function getQiblaClock(region: Pick<Region, 'lat' | 'lon' | 'tz'>, date: IsoDate): QiblaClock | null {
  const solarDate = toSolarDate(region, date);
  const sun = getSolarDay(region, solarDate);
  const bearing = getQiblaBearing(region);
  const hourAngle = findAlignedHourAngle(sun, bearing);
  if (hourAngle === null) return null;

  const utcMinutes = sun.noon + hourAngle * MINUTES_PER_DEGREE;
  const { sunrise, maghrib } = computeDaylight(sun);
  if (utcMinutes < sunrise || utcMinutes > maghrib) return null;

  const isSunOverQibla = Math.abs(toSignedAngle(getSunAzimuth(sun, hourAngle) - bearing)) < 90;
  const timestamp = Date.parse(solarDate) + Math.round(utcMinutes) * MS_PER_MINUTE;
  return { indicator: isSunOverQibla ? 'sun' : 'shadow', time: toZonedTime(timestamp, region.tz), timestamp };
}

import type { IsoDate } from '../dates';
import { atan2, tan } from './degrees';
import { getMinutesFromNoon, getSolarDay, HORIZON_ALTITUDE, MINUTES_PER_DAY, type SolarDay } from './sun';
import type { AsrRule, Coordinates, TimeName } from './types';

export const IMSAK_ANGLE = 18;

/** Diyanet's safety margins (temkin), in minutes. */
const TEMKIN = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };
// Day and night each last at least five hours.
const MIN_HALF_DAY_MINUTES = 150;
const MAX_HALF_DAY_MINUTES = 570;
const SHADOW_FACTORS: Record<AsrRule, number> = { standard: 1, hanafi: 2 };

export interface DiyanetParameters extends Coordinates {
  asr: AsrRule;
  ishaAngle: number;
}

/** Times are unrounded minutes after 0h UT. */
export interface DiyanetDay extends Record<TimeName, number> {
  /** False if the sun never sinks to IMSAK_ANGLE below the horizon. */
  hasDawn: boolean;
}

function clampHalfDay(minutes: number): number {
  return Math.min(MAX_HALF_DAY_MINUTES, Math.max(MIN_HALF_DAY_MINUTES, minutes));
}

function getAsrMinutesFromNoon(sun: SolarDay, rule: AsrRule): number {
  const noonZenithAngle = Math.abs(sun.lat - sun.declination);
  if (noonZenithAngle >= 90) return 0;
  return getMinutesFromNoon(sun, atan2(1, SHADOW_FACTORS[rule] + tan(noonZenithAngle)));
}

/** Sunrise, dhuhr and maghrib with temkin. */
export function computeDaylight(sun: SolarDay): Pick<DiyanetDay, 'sunrise' | 'dhuhr' | 'maghrib'> {
  const halfDay = getMinutesFromNoon(sun, HORIZON_ALTITUDE);
  const sunrise = sun.noon - halfDay + TEMKIN.sunrise;
  const dhuhr = sun.noon + TEMKIN.dhuhr;
  const maghrib = sun.noon + halfDay + TEMKIN.maghrib;
  return {
    sunrise: dhuhr - clampHalfDay(dhuhr - sunrise),
    dhuhr,
    maghrib: dhuhr + clampHalfDay(maghrib - dhuhr),
  };
}

/** The times of one day with temkin, before takdir. */
export function computeDiyanetDay(parameters: DiyanetParameters, date: IsoDate): DiyanetDay {
  const sun = getSolarDay(parameters, date);
  const daylight = computeDaylight(sun);
  const dawnToNoon = getMinutesFromNoon(sun, -IMSAK_ANGLE);
  return {
    ...daylight,
    imsak: sun.noon - dawnToNoon,
    asr: Math.max(daylight.dhuhr, sun.noon + getAsrMinutesFromNoon(sun, parameters.asr) + TEMKIN.asr),
    isha: sun.noon + getMinutesFromNoon(sun, -parameters.ishaAngle),
    hasDawn: dawnToNoon < MINUTES_PER_DAY / 2,
  };
}

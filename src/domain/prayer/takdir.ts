// Takdir is Diyanet's estimate of imsak and isha for short summer nights. See docs/prayer-times.md.
import { IMSAK_ANGLE, type DiyanetDay } from './diyanetDay';
import { MINUTES_PER_DAY } from './sun';

export const TAKDIR_ISHA_ANGLE = 16;

const TRANSITION_MINUTES = 20;
const MONOTONIC_MIN_LATITUDE = 60;
const MONOTONIC_DAYS_BEFORE_SOLSTICE = 92;
const MONOTONIC_DAYS_AFTER_SOLSTICE = 94;
/** The sign of each time's change as the summer solstice approaches. */
const SUMMER_DIRECTION = { imsak: -1, sunrise: -1, maghrib: 1, isha: 1 };

function getNightMinutes(day: DiyanetDay): number {
  return day.sunrise + MINUTES_PER_DAY - day.maghrib;
}

/** One third of the span from maghrib to dawn, as a fraction of the night. */
function getNightRatio(day: DiyanetDay): number {
  return (day.imsak + MINUTES_PER_DAY - day.maghrib) / 3 / getNightMinutes(day);
}

function estimateTwilight(day: DiyanetDay, nightRatio: number): Pick<DiyanetDay, 'imsak' | 'isha'> {
  const duskMinutes = nightRatio * getNightMinutes(day);
  return {
    imsak: day.sunrise - (duskMinutes * IMSAK_ANGLE) / TAKDIR_ISHA_ANGLE,
    isha: day.maghrib + duskMinutes,
  };
}

/** Interpolates from the real times to those of `coreDay`. `days` run from winter to the day next to it. */
function applyTransition(days: DiyanetDay[], coreDay: DiyanetDay): void {
  for (const name of ['imsak', 'isha'] as const) {
    const direction = SUMMER_DIRECTION[name];
    const threshold = coreDay[name] - direction * TRANSITION_MINUTES;
    const startIndex = days.findIndex((day) => direction * (day[name] - threshold) > 0);
    if (startIndex === -1) continue;
    const transitionDays = days.slice(startIndex);
    const step = (direction * TRANSITION_MINUTES) / transitionDays.length;
    transitionDays.forEach((day, index) => {
      day[name] = threshold + step * index;
    });
  }
}

/** Holds each time constant where it would reverse. `days` run away from the summer solstice. */
function enforceMonotonicTimes(days: DiyanetDay[]): void {
  for (const name of ['imsak', 'sunrise', 'maghrib', 'isha'] as const) {
    days.forEach((day, index) => {
      const previous = days[index - 1];
      if (previous && SUMMER_DIRECTION[name] * (day[name] - previous[name]) > 0) day[name] = previous[name];
    });
  }
}

export function getDayAt(days: readonly DiyanetDay[], index: number): DiyanetDay {
  const day = days[index];
  if (!day) throw new RangeError(`index ${index} is outside a year of ${days.length} days`);
  return day;
}

/** `realDays` cover one year, from winter to winter, with the summer solstice at `solsticeIndex`. */
export function applyTakdir(realDays: DiyanetDay[], solsticeIndex: number, lat: number): DiyanetDay[] {
  const solstice = getDayAt(realDays, solsticeIndex);
  const dawnFlags = realDays.map((day) => day.hasDawn);
  const firstCoreIndex = solstice.hasDawn ? solsticeIndex : dawnFlags.indexOf(false);
  const lastCoreIndex = solstice.hasDawn ? solsticeIndex : dawnFlags.lastIndexOf(false);
  const nightRatio = getNightRatio(solstice.hasDawn ? solstice : getDayAt(realDays, firstCoreIndex - 1));
  if (solstice.hasDawn && solstice.isha <= estimateTwilight(solstice, nightRatio).isha) return realDays;

  const days = realDays.map((day) => ({ ...day }));
  for (const day of days.slice(firstCoreIndex, lastCoreIndex + 1)) {
    Object.assign(day, estimateTwilight(day, nightRatio));
  }
  applyTransition(days.slice(0, firstCoreIndex), getDayAt(days, firstCoreIndex));
  applyTransition(days.slice(lastCoreIndex + 1).reverse(), getDayAt(days, lastCoreIndex));
  if (Math.abs(lat) > MONOTONIC_MIN_LATITUDE) {
    const springDays = days.slice(solsticeIndex - MONOTONIC_DAYS_BEFORE_SOLSTICE, solsticeIndex + 1);
    const summerDays = days.slice(solsticeIndex, solsticeIndex + MONOTONIC_DAYS_AFTER_SOLSTICE + 1);
    enforceMonotonicTimes(springDays.reverse());
    enforceMonotonicTimes(summerDays);
  }
  return days;
}

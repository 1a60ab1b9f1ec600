import { countDaysBetween, getMonthStart, listDates, MS_PER_MINUTE, type IsoDate } from '../dates';
import { computeDiyanetDay, type DiyanetDay, type DiyanetParameters } from './diyanetDay';
import { mapTimes } from './mapTimes';
import { applyTakdir, getDayAt, TAKDIR_ISHA_ANGLE } from './takdir';
import type { DayTimestamps, Region } from './types';

const STANDARD_ISHA_ANGLE = 17;
/** Countries whose recorded calendars use takdir and its isha angle at every latitude. */
const TAKDIR_COUNTRIES =
  'AT BE CA CH CZ DE DK FI FR GB HU IE IT LI LT LU LV NL NO PL RO SE SI SK UA US'.split(' ');
/** In other countries, takdir applies from this latitude, where summer nights become too short. */
const TAKDIR_MIN_LATITUDE = 45;

const MAX_CACHED_YEARS = 16;
const takdirYearCache = new Map<string, DiyanetDay[]>();

/** The winter-to-winter year that contains `date`: July to June in the southern hemisphere. */
function getSeasonalYear(lat: number, date: IsoDate): { start: IsoDate; solstice: IsoDate } {
  if (lat >= 0) {
    const year = date.slice(0, 4);
    return { start: `${year}-01-01`, solstice: `${year}-06-21` };
  }
  const year = getMonthStart(date, -6).slice(0, 4);
  return { start: `${year}-07-01`, solstice: `${year}-12-21` };
}

function getTakdirDay(parameters: DiyanetParameters, date: IsoDate): DiyanetDay {
  const { start, solstice } = getSeasonalYear(parameters.lat, date);
  const key = JSON.stringify([parameters, start]);
  let days = takdirYearCache.get(key);
  if (!days) {
    if (takdirYearCache.size >= MAX_CACHED_YEARS) takdirYearCache.clear();
    const yearDates = listDates(start, countDaysBetween(start, getMonthStart(start, 12)));
    const realDays = yearDates.map((yearDate) => computeDiyanetDay(parameters, yearDate));
    days = applyTakdir(realDays, countDaysBetween(start, solstice), parameters.lat);
    takdirYearCache.set(key, days);
  }
  return getDayAt(days, countDaysBetween(start, date));
}

export function computeDiyanetTimes(region: Region, date: IsoDate): DayTimestamps {
  const { country, lat, lon, asr = 'standard' } = region;
  const usesTakdir = TAKDIR_COUNTRIES.includes(country) || Math.abs(lat) >= TAKDIR_MIN_LATITUDE;
  const day = usesTakdir
    ? getTakdirDay({ lat, lon, asr, ishaAngle: TAKDIR_ISHA_ANGLE }, date)
    : computeDiyanetDay({ lat, lon, asr, ishaAngle: STANDARD_ISHA_ANGLE }, date);
  const utcMidnight = Date.parse(date);
  return mapTimes((name) => utcMidnight + Math.round(day[name]) * MS_PER_MINUTE);
}

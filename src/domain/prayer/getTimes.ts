import { toUtcDate, type IsoDate } from '../dates';
import { computeAdhanTimes } from './adhanMethods';
import { computeDiyanetTimes } from './diyanet';
import { mapTimes } from './mapTimes';
import { toSolarDate, toZonedTime } from './timeZone';
import type { PrayerDay, Region } from './types';

/** Beyond this latitude the sun's altitude varies too little in a day to separate six times. */
const MAX_LATITUDE = 80;

function validateArguments({ lat, lon }: Region, date: IsoDate): void {
  const areCoordinatesValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!areCoordinatesValid) throw new RangeError(`Invalid coordinates: lat=${lat}, lon=${lon}`);
  const timestamp = Date.parse(date);
  if (Number.isNaN(timestamp) || toUtcDate(timestamp) !== date) {
    throw new RangeError(`Invalid date "${date}": expected YYYY-MM-DD`);
  }
}

/** Throws a RangeError for invalid coordinates, an invalid date or an unsupported time zone. */
export function getTimes(region: Region, date: IsoDate): PrayerDay {
  validateArguments(region, date);
  const clampedRegion = { ...region, lat: Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, region.lat)) };
  const solarDate = toSolarDate(region, date);
  const timestamps =
    region.method === 'diyanet'
      ? computeDiyanetTimes(clampedRegion, solarDate)
      : computeAdhanTimes(region.method, clampedRegion, solarDate);
  return {
    regionId: region.id,
    date,
    ...mapTimes((name) => toZonedTime(timestamps[name], region.tz)),
    source: 'computed',
  };
}

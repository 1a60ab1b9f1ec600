import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
  type CalculationParameters,
} from 'adhan';
import { parseISO } from 'date-fns/parseISO';

import { MS_PER_DAY, MS_PER_MINUTE, type IsoDate } from '../dates';
import { isRamadanNight } from '../hijri/calendar';
import { mapTimes } from './mapTimes';
import type { AsrRule, DayTimestamps, MethodId, Region } from './types';

type AdhanMethodId = Exclude<MethodId, 'diyanet'>;

const PARAMETER_FACTORIES: Record<AdhanMethodId, () => CalculationParameters> = {
  muslimWorldLeague: CalculationMethod.MuslimWorldLeague,
  ummAlQura: CalculationMethod.UmmAlQura,
  egyptian: CalculationMethod.Egyptian,
  karachi: CalculationMethod.Karachi,
  northAmerica: CalculationMethod.NorthAmerica,
  moonsightingCommittee: CalculationMethod.MoonsightingCommittee,
  dubai: CalculationMethod.Dubai,
  kuwait: CalculationMethod.Kuwait,
  qatar: CalculationMethod.Qatar,
  singapore: CalculationMethod.Singapore,
  tehran: CalculationMethod.Tehran,
};
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;
const LATITUDE_STEP = 0.5;
/** Exceeds imsak's largest change between two days, so isha also precedes the next day's imsak. */
const MIN_ISHA_DURATION_MS = 30 * MS_PER_MINUTE;
const MAX_HALF_DAY_DIFFERENCE_MS = 30 * MS_PER_MINUTE;

function createParameters(
  method: AdhanMethodId,
  asr: AsrRule | undefined,
  date: IsoDate,
): CalculationParameters {
  const parameters = PARAMETER_FACTORIES[method]();
  parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  // The library's default rule makes isha and imsak coincide on short nights.
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  if (method === 'ummAlQura' && isRamadanNight(date)) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  return parameters;
}

function toTimestamps(result: PrayerTimes): DayTimestamps {
  return mapTimes((name) => {
    const timestamp = result[name === 'imsak' ? 'fajr' : name].getTime();
    // adhan rounds the seconds but keeps the milliseconds.
    return Math.floor(timestamp / MS_PER_MINUTE) * MS_PER_MINUTE;
  });
}

/** adhan's interpolation can miss sunrise or sunset by hours when the sun barely sets. */
function isDaylightSymmetric({ sunrise, dhuhr, sunset }: PrayerTimes): boolean {
  const morningMs = dhuhr.getTime() - sunrise.getTime();
  const afternoonMs = sunset.getTime() - dhuhr.getTime();
  return Math.abs(morningMs - afternoonMs) <= MAX_HALF_DAY_DIFFERENCE_MS;
}

/** Also false if a time is NaN, which is how adhan reports a missing sunrise or sunset. */
function areTimesOrdered({ imsak, sunrise, dhuhr, asr, maghrib, isha }: DayTimestamps): boolean {
  return (
    imsak < sunrise &&
    sunrise < dhuhr &&
    dhuhr < asr &&
    asr < maghrib &&
    maghrib < isha &&
    isha + MIN_ISHA_DURATION_MS <= imsak + MS_PER_DAY
  );
}

/**
 * In and around polar day and night, returns the times of the nearest latitude that has six in order.
 * adhan's own PolarCircleResolution guarantees only sunrise and sunset.
 */
export function computeAdhanTimes(method: AdhanMethodId, region: Region, date: IsoDate): DayTimestamps {
  const parameters = createParameters(method, region.asr, date);
  // adhan reads the year, month and day in the device's time zone.
  const deviceNoon = parseISO(`${date}T12:00`);
  for (let absoluteLat = Math.abs(region.lat); absoluteLat >= 0; absoluteLat -= LATITUDE_STEP) {
    const coordinates = new Coordinates(Math.sign(region.lat) * absoluteLat, region.lon);
    const result = new PrayerTimes(coordinates, deviceNoon, parameters);
    const timestamps = toTimestamps(result);
    if (isDaylightSymmetric(result) && areTimesOrdered(timestamps)) return timestamps;
  }
  throw new RangeError(`No ${method} times for lat=${region.lat}, lon=${region.lon}, date=${date}`);
}

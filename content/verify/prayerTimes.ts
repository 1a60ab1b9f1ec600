import { getTimes } from '../../src/domain/prayer/getTimes';
import { type Region, TIME_NAMES } from '../../src/domain/prayer/types';
import {
  getErrorMinutes,
  getPercentWithin,
  readCalendarRows,
  type CalendarGroup,
  type CalendarRow,
} from './prayerTimesReference';
import type { VerificationResult } from './result';

/** The minimum percentage of rows, for each of the six times. */
const THRESHOLDS = {
  turkey: { exact: 93, withinMinute: 99.8 },
  abroad: { exact: 0, withinMinute: 98 },
};

/** The recorded calendars have no country column. */
const COUNTRY_BY_ZONE: Record<string, string> = {
  'America/Chicago': 'US',
  'America/Edmonton': 'CA',
  'America/Inuvik': 'CA',
  'America/Los_Angeles': 'US',
  'America/New_York': 'US',
  'Europe/Amsterdam': 'NL',
  'Europe/Athens': 'GR',
  'Europe/Berlin': 'DE',
  'Europe/Brussels': 'BE',
  'Europe/Copenhagen': 'DK',
  'Europe/Dublin': 'IE',
  'Europe/Helsinki': 'FI',
  'Europe/Istanbul': 'TR',
  'Europe/Lisbon': 'PT',
  'Europe/London': 'GB',
  'Europe/Madrid': 'ES',
  'Europe/Oslo': 'NO',
  'Europe/Paris': 'FR',
  'Europe/Riga': 'LV',
  'Europe/Rome': 'IT',
  'Europe/Sofia': 'BG',
  'Europe/Stockholm': 'SE',
  'Europe/Vienna': 'AT',
  'Pacific/Honolulu': 'US',
};

// Unlike their 2026 rows, these places' 2027 rows were recorded without daylight saving time.
const STANDARD_TIME_ROWS = { places: ['Amsterdam', 'Berlin', 'Paris', 'Vienna'], year: '2027', tz: '+01:00' };

function toRegion({ place, lat, lon, tz, date }: CalendarRow): Region {
  const country = COUNTRY_BY_ZONE[tz];
  if (!country) throw new Error(`COUNTRY_BY_ZONE has no entry for tz="${tz}"`);
  const isStandardTime =
    STANDARD_TIME_ROWS.places.includes(place) && date.startsWith(STANDARD_TIME_ROWS.year);
  const recordedZone = isStandardTime ? STANDARD_TIME_ROWS.tz : tz;
  return { id: place, country, lat: Number(lat), lon: Number(lon), tz: recordedZone, method: 'diyanet' };
}

function verifyGroup(referenceDirectory: string, group: CalendarGroup) {
  const pairs = readCalendarRows(referenceDirectory, group).map((expected) => ({
    expected,
    actual: getTimes(toRegion(expected), expected.date),
  }));
  const threshold = THRESHOLDS[group];
  const failures: string[] = [];
  const figures: string[] = [];
  for (const name of TIME_NAMES) {
    // A maghrib after midnight is blank in the recorded calendars.
    const errors = pairs
      .filter(({ expected }) => expected[name] !== '')
      .map(({ actual, expected }) => getErrorMinutes(actual[name], expected[name]));
    const exact = getPercentWithin(errors, 0);
    const withinMinute = getPercentWithin(errors, 1);
    const figure = `${name} ${exact.toFixed(1)}/${withinMinute.toFixed(2)}`;
    figures.push(figure);
    if (exact < threshold.exact || withinMinute < threshold.withinMinute) {
      failures.push(`${group}: ${figure} is below ${threshold.exact}/${threshold.withinMinute}`);
    }
  }
  return { summary: `${group}, ${pairs.length} days: ${figures.join(', ')}`, failures };
}

export function verifyPrayerTimes(referenceDirectory: string): VerificationResult {
  const turkey = verifyGroup(referenceDirectory, 'turkey');
  const abroad = verifyGroup(referenceDirectory, 'abroad');
  return {
    summary: `% exact/within a minute; ${turkey.summary}; ${abroad.summary}`,
    failures: [...turkey.failures, ...abroad.failures],
  };
}

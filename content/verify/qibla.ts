import { getQiblaClock } from '../../src/domain/qibla/clock';
import {
  getErrorMinutes,
  getPercentWithin,
  readCalendarRows,
  type CalendarRow,
} from './prayerTimesReference';
import type { VerificationResult } from './result';

/** What Diyanet prints for a day without a qibla time. */
const NO_QIBLA_TIME = '00:00';
const MIN_PERCENT_WITHIN_MINUTE = 99;

function measureError({ lat, lon, tz, date, qibla_time: expected }: CalendarRow): number {
  const clock = getQiblaClock({ lat: Number(lat), lon: Number(lon), tz }, date);
  return getErrorMinutes(clock?.time ?? NO_QIBLA_TIME, expected);
}

export function verifyQibla(referenceDirectory: string): VerificationResult {
  const rows = [
    ...readCalendarRows(referenceDirectory, 'turkey'),
    ...readCalendarRows(referenceDirectory, 'abroad'),
  ];
  const errors = rows.filter((row) => row.qibla_time !== '').map(measureError);
  const percent = getPercentWithin(errors, 1);
  const summary = `${percent.toFixed(2)}% of ${errors.length} qibla times within a minute`;
  const failures =
    percent < MIN_PERCENT_WITHIN_MINUTE
      ? [`${summary}, expected at least ${MIN_PERCENT_WITHIN_MINUTE}%`]
      : [];
  return { summary, failures };
}

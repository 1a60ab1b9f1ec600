import { MS_PER_DAY } from '../../src/domain/dates';
import { toCivilDate, toMonthIndex } from '../../src/domain/hijri/calendar';
import { estimateStartEpochDay } from '../../src/domain/hijri/monthStarts';
import { listReligiousDaysBetween, type ReligiousDayId } from '../../src/domain/hijri/religiousDays';
import { readTimesCsv } from './prayerTimesReference';
import type { VerificationResult } from './result';

const REFERENCE_EVENT_NAMES: Record<ReligiousDayId, string> = {
  newYear: 'hicri_yilbasi',
  ashura: 'asure',
  mawlid: 'mevlid',
  threeMonthsStart: 'uc_aylar',
  raghaib: 'regaib',
  miraj: 'mirac',
  baraat: 'berat',
  ramadanStart: 'ramazan_baslangici',
  qadr: 'kadir',
  fitrEve: 'ramazan_arefe',
  fitr1: 'ramazan_bayrami_1',
  fitr2: 'ramazan_bayrami_2',
  fitr3: 'ramazan_bayrami_3',
  adhaEve: 'kurban_arefe',
  adha1: 'kurban_bayrami_1',
  adha2: 'kurban_bayrami_2',
  adha3: 'kurban_bayrami_3',
  adha4: 'kurban_bayrami_4',
};

function verifyMonthStarts(referenceDirectory: string) {
  const rows = readTimesCsv<'hijri_year' | 'hijri_month' | 'diyanet_start'>(
    referenceDirectory,
    'hijri/month-starts.csv',
  );
  const failures: string[] = [];
  let estimateMatchCount = 0;
  for (const row of rows) {
    const month = { year: Number(row.hijri_year), month: Number(row.hijri_month) };
    const expected = row.diyanet_start;
    const actual = toCivilDate({ ...month, day: 1 });
    if (actual !== expected)
      failures.push(`${month.year}-${month.month} starts on ${actual}, expected ${expected}`);
    if (estimateStartEpochDay(toMonthIndex(month)) * MS_PER_DAY === Date.parse(expected))
      estimateMatchCount++;
  }
  return {
    summary: `${rows.length} month starts (the fallback alone matches ${estimateMatchCount})`,
    failures,
  };
}

function verifyReligiousDays(referenceDirectory: string) {
  const rows = readTimesCsv<'date' | 'event' | 'evidence'>(referenceDirectory, 'hijri/religious-days.csv');
  const failures: string[] = [];
  for (const { date, event } of rows) {
    const actual = listReligiousDaysBetween(date, date).map(({ id }) => REFERENCE_EVENT_NAMES[id]);
    if (!actual.includes(event)) failures.push(`${date} has [${actual.join(', ')}], expected ${event}`);
  }
  const recordedCount = rows.filter(({ evidence }) => evidence !== 'derived').length;
  return { summary: `${rows.length} religious days (${recordedCount} recorded, the rest derived)`, failures };
}

export function verifyHijri(referenceDirectory: string): VerificationResult {
  const months = verifyMonthStarts(referenceDirectory);
  const days = verifyReligiousDays(referenceDirectory);
  return { summary: `${months.summary}, ${days.summary}`, failures: [...months.failures, ...days.failures] };
}

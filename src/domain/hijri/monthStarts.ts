// A month index is 12 * year + (month - 1). An epoch day counts days from 1970-01-01.
import { MS_PER_DAY } from '../dates';
import { sin } from '../prayer/degrees';

/** Diyanet's month lengths from 1441-06 to 1457-10, one digit per month: 0 is 29 days and 1 is 30. */
const MONTH_LENGTH_FLAGS = [
  '1011010', // 1441
  '010101011010', // 1442
  '101010101011', // 1443
  '011001010101', // 1444
  '011010101001', // 1445
  '011101100100', // 1446
  '101101110010', // 1447
  '010101110101', // 1448
  '001010110110', // 1449
  '100101010110', // 1450
  '110010101010', // 1451
  '111001010011', // 1452
  '011010101010', // 1453
  '101011010101', // 1454
  '010011011010', // 1455
  '100101011101', // 1456
  '0100101011', // 1457
].join('');
const TABLE_START_MONTH_INDEX = 12 * 1441 + 5;
const TABLE_START_EPOCH_DAY = Date.UTC(2020, 0, 26) / MS_PER_DAY;

const SYNODIC_MONTH_DAYS = 29.530588861;
// Lunation 0 is the mean new moon of 2000-01-06, which precedes Shawwal 1420.
const LUNATION_ZERO_EPOCH_DAY = 10962.59766;
const LUNATION_ZERO_MONTH_INDEX = 12 * 1420 + 9;
/** Fitted to the table: after a later conjunction, the crescent is rarely visible on the same date. */
const CONJUNCTION_CUTOFF_UTC_HOUR = 12;

/** The new moon as a fractional epoch day. Meeus, Astronomical Algorithms, chapter 49, four largest terms. */
function computeConjunction(monthIndex: number): number {
  const lunation = monthIndex - LUNATION_ZERO_MONTH_INDEX;
  const sunAnomaly = 2.5534 + 29.1053567 * lunation;
  const moonAnomaly = 201.5643 + 385.81693528 * lunation;
  const argumentOfLatitude = 160.7108 + 390.67050284 * lunation;
  const correction =
    -0.4072 * sin(moonAnomaly) +
    0.17241 * sin(sunAnomaly) +
    0.01608 * sin(2 * moonAnomaly) +
    0.01039 * sin(2 * argumentOfLatitude);
  return LUNATION_ZERO_EPOCH_DAY + SYNODIC_MONTH_DAYS * lunation + correction;
}

/** Lunations last 29.3 to 29.8 days and the cutoff is constant, so each month has 29 or 30 days. */
export function estimateStartEpochDay(monthIndex: number): number {
  const conjunction = computeConjunction(monthIndex);
  const conjunctionDay = Math.floor(conjunction);
  const conjunctionHour = (conjunction - conjunctionDay) * 24;
  return conjunctionDay + (conjunctionHour < CONJUNCTION_CUTOFF_UTC_HOUR ? 1 : 2);
}

export function isStartInTable(monthIndex: number): boolean {
  const elapsedMonthCount = monthIndex - TABLE_START_MONTH_INDEX;
  return elapsedMonthCount >= 0 && elapsedMonthCount <= MONTH_LENGTH_FLAGS.length;
}

export function getStartEpochDay(monthIndex: number): number {
  if (!isStartInTable(monthIndex)) return estimateStartEpochDay(monthIndex);
  const elapsedMonthCount = monthIndex - TABLE_START_MONTH_INDEX;
  const longMonthCount = MONTH_LENGTH_FLAGS.slice(0, elapsedMonthCount).replace(/0/g, '').length;
  return TABLE_START_EPOCH_DAY + 29 * elapsedMonthCount + longMonthCount;
}

/** The index of the month that contains `epochDay`. */
export function findMonthIndex(epochDay: number): number {
  const nearestLunation = Math.round((epochDay - LUNATION_ZERO_EPOCH_DAY) / SYNODIC_MONTH_DAYS);
  const monthIndex = LUNATION_ZERO_MONTH_INDEX + nearestLunation;
  return getStartEpochDay(monthIndex) <= epochDay ? monthIndex : monthIndex - 1;
}

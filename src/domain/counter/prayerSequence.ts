import { addDays, toLocalDate } from '../dates';
import type { DhikrItem, SequenceId } from '../duas/types';
import type { PrayerPeriod } from '../prayer/timeline';
import type { PrayerName } from '../prayer/types';
import type { Sequence } from './sequence';

const ESTIMATED_START_HOURS: [PrayerName, number][] = [
  ['isha', 20],
  ['maghrib', 18],
  ['asr', 15],
  ['dhuhr', 12],
  ['imsak', 4],
];

/** Separates one prayer's tesbihat from the next when the app has no times. Never shown to the user. */
export function estimatePrayerPeriod(now: number): PrayerPeriod {
  const hour = new Date(now).getHours();
  const prayer = ESTIMATED_START_HOURS.find(([, startHour]) => hour >= startHour)?.[0];
  return prayer
    ? { date: toLocalDate(now), prayer }
    : { date: addDays(toLocalDate(now), -1), prayer: 'isha' };
}

/** A tesbihat belongs to its prayer; the morning and evening lists belong to their day. */
export function createPrayerSequence(
  id: SequenceId,
  items: readonly DhikrItem[],
  { date, prayer }: PrayerPeriod,
): Sequence {
  return {
    id: id === 'tesbihat' ? `${id}-${prayer}` : id,
    date,
    steps: items.map(({ dhikrId, count }) => ({ dhikrId, label: '', count })),
  };
}

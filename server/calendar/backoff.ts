import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/dates';

/** A sliding window this long contains any calendar month. */
export const QUOTA_WINDOW_MS = 31 * MS_PER_DAY;

// Diyanet allows ten calls a month per place. These are the nine delays between them.
const DELAYS_MS = [
  2 * MS_PER_MINUTE,
  10 * MS_PER_MINUTE,
  MS_PER_HOUR,
  4 * MS_PER_HOUR,
  12 * MS_PER_HOUR,
  MS_PER_DAY,
  3 * MS_PER_DAY,
  7 * MS_PER_DAY,
  10 * MS_PER_DAY,
];

/**
 * The earliest time of a place's next fetch. `fetchTimes` holds, in ascending order, the start of each fetch
 * in the quota window. Successful fetches count too, because they use the same quota.
 */
export function getNextFetchTime(fetchTimes: number[]): number {
  const firstTime = fetchTimes[0];
  const lastTime = fetchTimes.at(-1);
  if (firstTime === undefined || lastTime === undefined) return 0;

  const delayMs = DELAYS_MS[fetchTimes.length - 1];
  return delayMs === undefined ? firstTime + QUOTA_WINDOW_MS : lastTime + delayMs;
}

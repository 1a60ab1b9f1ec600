import type { DhikrId } from '../../src/domain/counter/dhikrId';
import type { Tally } from '../../src/domain/counter/tally';
import { addDays, type IsoDate, listDates } from '../../src/domain/dates';
import { createRecordTable, createTally } from './seedData';

export interface CounterSeed {
  id: DhikrId;
  target: number;
  runKey: string;
  label?: string;
  /** Makes the counter a goal. */
  goal?: 'daily' | 'once';
}

/** The `counters` and `goals` slices. Goals keep the order of `seeds`. */
export function createCounterSlices(seeds: readonly CounterSeed[]) {
  return {
    counters: createRecordTable(
      seeds.map(({ id, target, runKey, label = '' }) => ({
        id,
        target,
        runKey,
        label,
        continuedRunKey: null,
      })),
    ),
    goals: createRecordTable(
      seeds.filter(({ goal }) => goal).map(({ id, goal }, order) => ({ id, daily: goal === 'daily', order })),
    ),
  };
}

/** One completed run on each of the `dayCount` days that end with `lastDate`. */
export function createStreakTallies(
  dhikrId: DhikrId,
  count: number,
  dayCount: number,
  lastDate: IsoDate,
): Tally[] {
  return listDates(addDays(lastDate, 1 - dayCount), dayCount).map((date) =>
    createTally({ dhikrId, date, count, completedAt: Date.parse(`${date}T04:20Z`) }),
  );
}

import { countDaysBetween, type IsoDate } from '../dates';
import type { SyncedRecord } from '../records';
import type { DhikrId } from './dhikrId';
import { getRunStartDate } from './tally';

/** A dhikr's own target and current run. Its count is derived from that run's tallies. */
export interface Counter extends SyncedRecord {
  id: DhikrId;
  label: string;
  target: number;
  runKey: string;
  /** The run that the user chose to continue past its target. */
  continuedRunKey: string | null;
}

/** Pins the counter with the same id to the Zikir tab. */
export interface Goal extends SyncedRecord {
  id: DhikrId;
  daily: boolean;
  order: number;
}

export interface GoalDay {
  /** The date whose runs daily goals show. */
  goalDate: IsoDate;
  /** The device's date when `goalDate` was last checked. */
  observedDate: IsoDate;
}

/**
 * A daily goal's first run of a day is keyed by the date alone. The daily reset therefore writes nothing,
 * and two offline devices count into the same run.
 */
export function getCurrentRunKey(counter: Counter | undefined, isDaily: boolean, goalDate: IsoDate): string {
  if (!counter) return goalDate;
  return isDaily && getRunStartDate(counter.runKey) !== goalDate ? goalDate : counter.runKey;
}

/** Only a midnight crossed forwards changes `goalDate`; a clock that moves backwards never does. */
export function advanceGoalDay({ goalDate, observedDate }: GoalDay, today: IsoDate): GoalDay {
  // A goalDate more than a day ahead came from a wrong clock, and must not suspend resets until that date.
  const isNewDay = today > observedDate && (today > goalDate || countDaysBetween(today, goalDate) > 1);
  return { goalDate: isNewDay ? today : goalDate, observedDate: today };
}

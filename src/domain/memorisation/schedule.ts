import { addDays, type IsoDate } from '../dates';
import { clamp } from '../numbers';

export const GRADES = ['again', 'hard', 'good'] as const;
export type Grade = (typeof GRADES)[number];

export const LEVELS = [0, 1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];
export const MAX_LEVEL = 3;

export const GOOD_GRADES_PER_LEVEL = 3;
export const MAX_INTERVAL_DAYS = 365;
export const EASE_RANGE = { min: 1.3, max: 3 };

const INITIAL_EASE = 2.5;
const HARD_INTERVAL_FACTOR = 1.2;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0.1 };

export interface Schedule {
  level: Level;
  intervalDays: number;
  ease: number;
  dueDate: IsoDate;
  /** Consecutive Good grades towards the next level, from 0 to 2. */
  goodStreak: number;
}

export function createSchedule(today: IsoDate): Schedule {
  return { level: 0, intervalDays: 0, ease: INITIAL_EASE, dueDate: today, goodStreak: 0 };
}

/** Removes floating-point error: 25 × 2.3 evaluates to 57.49999999999999, which must round as 57.5. */
function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function getNextInterval({ intervalDays, ease }: Schedule, grade: Grade): number {
  if (grade === 'again') return 1;
  const factor = grade === 'good' ? ease : HARD_INTERVAL_FACTOR;
  return clamp(Math.round(roundToHundredths(intervalDays * factor)), 1, MAX_INTERVAL_DAYS);
}

export function getNextLevel(level: Level): Level {
  return LEVELS[level + 1] ?? MAX_LEVEL;
}

export function getNextSchedule(schedule: Schedule, grade: Grade, today: IsoDate): Schedule {
  const intervalDays = getNextInterval(schedule, grade);
  const goodStreak = grade === 'good' ? schedule.goodStreak + 1 : 0;
  const completesLevel = goodStreak >= GOOD_GRADES_PER_LEVEL;
  return {
    level: completesLevel ? getNextLevel(schedule.level) : schedule.level,
    intervalDays,
    ease: clamp(roundToHundredths(schedule.ease + EASE_CHANGES[grade]), EASE_RANGE.min, EASE_RANGE.max),
    dueDate: addDays(today, intervalDays),
    goodStreak: completesLevel ? 0 : goodStreak,
  };
}

/** The progress from a new record to the last level, from 0 to 1. */
export function getLevelProgress({ level, goodStreak }: Schedule): number {
  return Math.min(1, (level + goodStreak / GOOD_GRADES_PER_LEVEL) / MAX_LEVEL);
}

import type { IsoDate } from '../dates';
import type { SyncedRecord } from '../records';
import { getNextSchedule, type Grade, type Schedule } from './schedule';

export const MEMO_SOURCES = ['surah', 'juz', 'ashir', 'dua', 'custom'] as const;
export type MemoSource = (typeof MEMO_SOURCES)[number];

export const CUSTOM_FIELD_MAX_LENGTHS = { customTitle: 60, customText: 2000, customMeaning: 2000 };
export type CustomFields = Record<keyof typeof CUSTOM_FIELD_MAX_LENGTHS, string>;

export interface MemoTextRef {
  source: MemoSource;
  /** A surah or juz number, a verse range (`2:255`, `2:285-286`), a dua id, or the uuid of a custom text. */
  ref: string;
}

/** The custom fields are present only if `source` is `custom`. */
export interface MemoRecord extends SyncedRecord, MemoTextRef, Schedule, Partial<CustomFields> {
  active: boolean;
  /** The number of graded reviews, by four-digit year. */
  reviewCounts: Record<string, number>;
}

/** Deterministic, so that a text added on two devices merges into one record. */
export function getMemoRecordId({ source, ref }: MemoTextRef): string {
  return `${source}:${ref}`;
}

export function isDue(record: MemoRecord, today: IsoDate): boolean {
  return record.active && record.dueDate <= today;
}

export function countReviews(record: MemoRecord): number {
  return Object.values(record.reviewCounts).reduce((total, count) => total + count, 0);
}

export function applyGrade(record: MemoRecord, grade: Grade, today: IsoDate): MemoRecord {
  const year = today.slice(0, 4);
  return {
    ...record,
    ...getNextSchedule(record, grade, today),
    reviewCounts: { ...record.reviewCounts, [year]: (record.reviewCounts[year] ?? 0) + 1 },
  };
}

export type MemoStatus = 'due' | 'upcoming' | 'paused';

/** Each group is ordered by due date, earliest first. */
export function groupByStatus(
  records: readonly MemoRecord[],
  today: IsoDate,
): Record<MemoStatus, MemoRecord[]> {
  const sorted = [...records].sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
  return {
    due: sorted.filter((record) => isDue(record, today)),
    upcoming: sorted.filter((record) => record.active && !isDue(record, today)),
    paused: sorted.filter((record) => !record.active),
  };
}

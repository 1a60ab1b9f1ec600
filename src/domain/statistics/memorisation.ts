import type { MemoRecord } from '../memorisation/record';

export function countYearReviews(records: readonly MemoRecord[], year: number): number {
  return records.reduce((total, { reviewCounts }) => total + (reviewCounts[year] ?? 0), 0);
}

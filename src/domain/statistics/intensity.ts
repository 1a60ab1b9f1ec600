export const INTENSITIES = [0, 1, 2, 3] as const;
export type Intensity = (typeof INTENSITIES)[number];

/**
 * Maps a count to 0 if it is zero, and otherwise to its tertile among the nonzero `counts`.
 * On a linear scale, one day of 4,444 would make every other day look empty.
 */
export function createIntensityScale(counts: readonly number[]): (count: number) => Intensity {
  const sortedCounts = counts.filter((count) => count > 0).sort((first, second) => first - second);
  const lowerTertile = sortedCounts[Math.floor(sortedCounts.length / 3)] ?? 0;
  const upperTertile = sortedCounts[Math.floor((sortedCounts.length * 2) / 3)] ?? 0;
  return (count) => {
    if (count === 0) return 0;
    if (count >= upperTertile) return 3;
    return count >= lowerTertile ? 2 : 1;
  };
}

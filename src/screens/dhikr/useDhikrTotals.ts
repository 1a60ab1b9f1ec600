import { useMemo } from 'react';
import { type DhikrTotal, getPeriodRange, type ReportPeriod, sumByDhikr } from '../../domain/counter/report';
import { selectAllTallies } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { useToday } from '../shared/useNow';

/** Each dhikr's count in `period`, the largest first. Show it inside a HistoryGate. */
export function useDhikrTotals(period: ReportPeriod): { totals: DhikrTotal[]; maxCount: number } {
  const today = useToday();
  const tallies = useAppSelector(selectAllTallies);
  const totals = useMemo(() => sumByDhikr(tallies, getPeriodRange(period, today)), [tallies, period, today]);
  return { totals, maxCount: totals[0]?.count ?? 0 };
}

import { useEffect, useMemo } from 'react';
import { getStreak } from '../../domain/counter/streak';
import type { Run } from '../../domain/counter/tally';
import { addDays } from '../../domain/dates';
import { loadFullHistory } from '../../state/counter/history';
import { goals } from '../../state/counter/records';
import { selectAllTallies, selectIsHistoryLoaded } from '../../state/counter/tallySelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/**
 * The consecutive days on which a daily goal was met, and 0 for other counters. Older months are loaded only
 * for a streak that reaches them, which is 0 until they are.
 */
export function useStreak({ dhikrId, target }: Pick<Run, 'dhikrId' | 'target'>): number {
  const dispatch = useAppDispatch();
  const goalDate = useAppSelector((state) => state.counterStatus.goalDate);
  const tallies = useAppSelector((state) =>
    goals.selectById(state, dhikrId)?.daily ? selectAllTallies(state) : null,
  );
  const streak = useMemo(
    () => (tallies ? getStreak(tallies, { dhikrId, target }, goalDate) : 0),
    [tallies, dhikrId, target, goalDate],
  );
  const dayBeforeStreak = addDays(goalDate, -streak - 1);
  const needsOlderMonths = useAppSelector((state) => !selectIsHistoryLoaded(state, dayBeforeStreak));

  useEffect(() => {
    // The report shows a failed read and offers a retry; here the streak is only left out.
    if (needsOlderMonths) dispatch(loadFullHistory()).catch(console.warn);
  }, [dispatch, needsOlderMonths]);

  return needsOlderMonths ? 0 : streak;
}

import { useEffect, useMemo } from 'react';
import { getStreak } from '../../domain/counter/streak';
import type { Run } from '../../domain/counter/tally';
import { loadFullHistory } from '../../state/counter/history';
import { goals } from '../../state/counter/records';
import { selectAllTallies, selectIsHistoryLoaded } from '../../state/counter/tallySelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/** The consecutive days on which a daily goal was met. It is 0 for other counters, and while history loads. */
export function useStreak({ dhikrId, target }: Pick<Run, 'dhikrId' | 'target'>): number {
  const dispatch = useAppDispatch();
  const isDaily = useAppSelector((state) => goals.selectById(state, dhikrId)?.daily ?? false);
  const goalDate = useAppSelector((state) => state.counterStatus.goalDate);
  const tallies = useAppSelector((state) =>
    isDaily && selectIsHistoryLoaded(state) ? selectAllTallies(state) : null,
  );

  useEffect(() => {
    // The report shows a failed read and offers a retry; here the streak is only left out.
    if (isDaily) dispatch(loadFullHistory()).catch(console.warn);
  }, [dispatch, isDaily]);

  return useMemo(
    () => (tallies ? getStreak(tallies, { dhikrId, target }, goalDate) : 0),
    [tallies, dhikrId, target, goalDate],
  );
}

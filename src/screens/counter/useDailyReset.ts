import { useEffect, useLayoutEffect } from 'react';
import { MS_PER_MINUTE } from '../../domain/dates';
import { refreshGoalDay } from '../../state/counter/counterStatus';
import { useAppStore } from '../../state/hooks';

const IDLE_CHECK_INTERVAL_MS = 60 * MS_PER_MINUTE;

/** Applies the daily reset when the counter opens, and when it has been left on screen without a count. */
export function useDailyReset(): void {
  const store = useAppStore();
  useLayoutEffect(() => store.dispatch(refreshGoalDay()), [store]);
  useEffect(() => {
    let previousTallies = store.getState().tallies;
    const interval = setInterval(() => {
      const { tallies } = store.getState();
      if (tallies === previousTallies) store.dispatch(refreshGoalDay());
      previousTallies = tallies;
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [store]);
}

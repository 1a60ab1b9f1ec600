import { shallowEqual } from 'react-redux';
import { getDhikr } from '../../content/dhikr';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { selectCounterRun } from '../../state/counter/counterSelectors';
import { counters } from '../../state/counter/records';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';

/** A stored counter's text, run and count. Show `count` only inside a HistoryGate for the run's start date. */
export function useCounterProgress(dhikrId: DhikrId) {
  const label = useAppSelector((state) => counters.selectById(state, dhikrId)?.label);
  const dhikr = getDhikr(dhikrId, label);
  const run = useAppSelector((state) => selectCounterRun(state, dhikr), shallowEqual);
  const count = useAppSelector((state) => selectRunProgress(state, run).count);
  return { dhikr, run, count };
}

import { getRunStartDate } from '../../domain/counter/tally';
import { selectCounterRun } from '../../state/counter/counterSelectors';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { HistoryGate } from '../shared/HistoryGate';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { useLinkedDhikr } from '../shared/useLinkedDhikr';
import { CounterBackground } from './CounterBackground';
import { DhikrCounter } from './DhikrCounter';

export function CounterScreen({ route: { params } }: ScreenProps<'Counter'>) {
  const { dhikr, errorMessage } = useLinkedDhikr(params.refType, params.refId);
  const runStartDate = useAppSelector(
    (state) => dhikr && getRunStartDate(selectCounterRun(state, dhikr).runKey),
  );
  if (!dhikr) return <NotFoundScreen message={errorMessage} />;
  return (
    <CounterBackground>
      <HistoryGate sinceDate={runStartDate}>
        <DhikrCounter key={dhikr.dhikrId} dhikr={dhikr} linkTarget={params.target} />
      </HistoryGate>
    </CounterBackground>
  );
}

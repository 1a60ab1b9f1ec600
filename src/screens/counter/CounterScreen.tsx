import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Dhikr, findDhikr, resolveDhikrName } from '../../content/dhikr';
import { MAX_LABEL_LENGTH } from '../../domain/counter/dhikrId';
import { getRunStartDate } from '../../domain/counter/tally';
import { foldText } from '../../domain/text/normalize';
import { selectCounterRun } from '../../state/counter/counterSelectors';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { parseLinkId, parseLinkInteger } from '../routeTypes';
import { HistoryGate } from '../shared/HistoryGate';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { CounterBackground } from './CounterBackground';
import { DhikrCounter } from './DhikrCounter';

function findLinkedDhikr(refType: string, refId = ''): Dhikr | undefined {
  const type = foldText(refType);
  if (type === 'free') return resolveDhikrName(refId);
  if (type === 'dua') return findDhikr(`dua:${parseLinkId(refId)}`);
  if (type === 'surah' || type === 'name') return findDhikr(`${type}:${parseLinkInteger(refId)}`);
  return undefined;
}

export function CounterScreen({ route: { params } }: ScreenProps<'Counter'>) {
  const { t } = useTranslation('counter');
  const dhikr = useMemo(() => findLinkedDhikr(params.refType, params.refId), [params.refType, params.refId]);
  const runStartDate = useAppSelector(
    (state) => dhikr && getRunStartDate(selectCounterRun(state, dhikr).runKey),
  );
  if (!dhikr) return <NotFoundScreen message={t('unknownText')} />;
  if (dhikr.label.length > MAX_LABEL_LENGTH)
    return <NotFoundScreen message={t('nameTooLong', { max: MAX_LABEL_LENGTH })} />;
  return (
    <CounterBackground>
      <HistoryGate sinceDate={runStartDate}>
        <DhikrCounter key={dhikr.dhikrId} dhikr={dhikr} linkTarget={params.target} />
      </HistoryGate>
    </CounterBackground>
  );
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '../../../domain/dates';
import { listStatisticsYears } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { selectAllTallies } from '../../../state/counter/tallySelectors';
import { useAppSelector } from '../../../state/hooks';
import { memoRecords } from '../../../state/memorisation/records';
import { Pager } from '../../../ui/Pager';
import { StackScreen } from '../../../ui/StackScreen';
import { Text } from '../../../ui/Text';
import { HistoryGate } from '../../shared/HistoryGate';
import { useIsSubscriber } from '../../shared/useIsSubscriber';
import { useToday } from '../../shared/useNow';
import { LockedStatistics } from './LockedStatistics';
import { YearReport } from './YearReport';

export function StatisticsScreen() {
  return useIsSubscriber() ? <Statistics /> : <LockedStatistics />;
}

function Statistics() {
  const { t } = useTranslation('subscription');
  const { formatDigits } = useFormat();
  const today = useToday();
  const tallies = useAppSelector(selectAllTallies);
  const recordTable = useAppSelector(memoRecords.selectTable);
  const records = useMemo(() => Object.values(recordTable), [recordTable]);
  const years = useMemo(() => listStatisticsYears(tallies, records, today), [tallies, records, today]);
  const [year, setYear] = useState(getYear(today));
  return (
    <StackScreen
      title={t('statistics.title')}
      toolbar={
        <Pager
          previous={{
            label: t('statistics.previousYear'),
            value: years.filter((other) => other < year).pop(),
          }}
          next={{ label: t('statistics.nextYear'), value: years.find((other) => other > year) }}
          onChange={setYear}
        >
          <Text testID="statistics-year" variant="figure" aria-live="polite" centered>
            {formatDigits(year)}
          </Text>
        </Pager>
      }
    >
      <HistoryGate>
        <YearReport tallies={tallies} records={records} year={year} today={today} />
      </HistoryGate>
    </StackScreen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tally } from '../../../domain/counter/tally';
import type { IsoDate } from '../../../domain/dates';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { countYearReviews } from '../../../domain/statistics/memorisation';
import { createYearStatistics } from '../../../domain/statistics/year';
import { Button } from '../../../ui/Button';
import { AccentCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Text } from '../../../ui/Text';
import { CalendarCard } from './CalendarCard';
import { MemorisationCard, MonthsCard, ProgressTiles, TopDhikrsCard } from './cards';
import { SummaryDialog } from './SummaryDialog';
import { YearRing } from './YearRing';

interface YearReportProps {
  tallies: readonly Tally[];
  records: readonly MemoRecord[];
  year: number;
  today: IsoDate;
}

export function YearReport({ tallies, records, year, today }: YearReportProps) {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const statistics = useMemo(() => createYearStatistics(tallies, year), [tallies, year]);
  const reviewCount = countYearReviews(records, year);
  const [isSummaryOpen, setSummaryOpen] = useState(false);
  return (
    <ScrollContent>
      {statistics.totalCount === 0 ? (
        <EmptyState icon="beads" title={t('statistics.emptyTitle')} message={t('statistics.emptyMessage')}>
          <Button
            label={t('statistics.startCounting')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Tabs', { screen: 'Dhikr', params: { section: 'counters' } }),
              )
            }
          />
        </EmptyState>
      ) : (
        <>
          <AccentCard>
            <YearRing statistics={statistics} />
            <Text variant="caption" tone="soft" maxScale={1.3} centered>
              {t('statistics.ringLegend')}
            </Text>
            <Button icon="share-variant" label={t('summary.open')} onPress={() => setSummaryOpen(true)} />
          </AccentCard>
          <ProgressTiles statistics={statistics} />
          <MonthsCard months={statistics.months} />
          <CalendarCard months={statistics.months} today={today} />
          <TopDhikrsCard totals={statistics.dhikrTotals} />
        </>
      )}
      {records.length > 0 && <MemorisationCard records={records} reviewCount={reviewCount} />}
      {isSummaryOpen && (
        <SummaryDialog
          statistics={statistics}
          reviewCount={reviewCount}
          onClose={() => setSummaryOpen(false)}
        />
      )}
    </ScrollContent>
  );
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tally } from '../../../domain/counter/tally';
import type { IsoDate } from '../../../domain/dates';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { countYearReviews } from '../../../domain/statistics/memorisation';
import { createYearStatistics } from '../../../domain/statistics/year';
import { Button } from '../../../ui/Button';
import { AccentCard, Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Text } from '../../../ui/Text';
import { DhikrTotalBar } from '../../shared/DhikrTotalBar';
import { StartCountingButton } from '../../shared/StartCountingButton';
import { CalendarCard } from './CalendarCard';
import { MemorisationCard } from './MemorisationCard';
import { MonthsCard } from './MonthsCard';
import { ProgressTiles } from './ProgressTiles';
import { SummaryDialog } from './SummaryDialog';
import { YearRing } from './YearRing';

const TOP_DHIKR_COUNT = 5;

interface YearReportProps {
  tallies: readonly Tally[];
  /** Includes deleted records, whose past reviews still count. */
  records: readonly MemoRecord[];
  year: number;
  today: IsoDate;
}

export function YearReport({ tallies, records, year, today }: YearReportProps) {
  const { t } = useTranslation('subscription');
  const statistics = useMemo(() => createYearStatistics(tallies, year), [tallies, year]);
  const reviewCount = countYearReviews(records, year);
  const listedRecords = records.filter(({ deleted }) => !deleted);
  const topTotals = statistics.dhikrTotals.slice(0, TOP_DHIKR_COUNT);
  const [isSummaryOpen, setSummaryOpen] = useState(false);
  return (
    <ScrollContent>
      {statistics.totalCount === 0 ? (
        <EmptyState icon="beads" title={t('statistics.emptyTitle')} message={t('statistics.emptyMessage')}>
          <StartCountingButton />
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
          <Card title={t('statistics.topDhikrs')}>
            {topTotals.map((total) => (
              <DhikrTotalBar key={total.dhikrId} total={total} maxCount={topTotals[0]?.count ?? 0} />
            ))}
          </Card>
        </>
      )}
      {listedRecords.length > 0 && <MemorisationCard records={listedRecords} reviewCount={reviewCount} />}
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

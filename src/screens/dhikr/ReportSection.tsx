import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createReport, type Report } from '../../domain/counter/report';
import { getWeekday, type IsoDate } from '../../domain/dates';
import { useFormat } from '../../i18n/useFormat';
import { selectAllTallies } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { BarChart } from '../../ui/BarChart';
import { Card, ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { HistoryGate } from '../shared/HistoryGate';
import { StartCountingButton } from '../shared/StartCountingButton';
import { useToday } from '../shared/useNow';
import { DhikrTotalsCard } from './DhikrTotalsCard';

export function ReportSection() {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <HistoryGate>
        <ReportCards />
        <ListCard>
          <Row icon="history" title={t('history.title')} onPress={() => navigation.navigate('History')} />
          <Row
            icon="chart-box-outline"
            title={t('report.statistics')}
            onPress={() => navigation.navigate('Statistics')}
          />
        </ListCard>
      </HistoryGate>
    </ScrollContent>
  );
}

function ReportCards() {
  const { t } = useTranslation('dhikr');
  const today = useToday();
  const tallies = useAppSelector(selectAllTallies);
  const report = useMemo(() => createReport(tallies, today), [tallies, today]);
  return (
    <>
      <View style={styles.figures}>
        <FigureCard testID="report-today" label={t('report.today')} count={report.todayCount} />
        <FigureCard testID="report-week" label={t('report.week')} count={report.weekCount} />
        <FigureCard testID="report-total" label={t('report.total')} count={report.totalCount} />
      </View>
      {report.totalCount === 0 ? (
        <Card>
          <EmptyState icon="chart-bar" title={t('report.emptyTitle')} message={t('report.emptyMessage')}>
            <StartCountingButton />
          </EmptyState>
        </Card>
      ) : (
        <>
          <WeekCard weekDays={report.weekDays} today={today} />
          <DhikrTotalsCard />
        </>
      )}
    </>
  );
}

function FigureCard({ label, count, testID }: { label: string; count: number; testID: string }) {
  const { formatNumber } = useFormat();
  return (
    <Card accessible style={styles.figure}>
      <Text variant="caption" tone="soft" maxScale={1.4} centered>
        {label}
      </Text>
      <Text testID={testID} variant="figure" centered>
        {formatNumber(count)}
      </Text>
    </Card>
  );
}

function WeekCard({ weekDays, today }: Pick<Report, 'weekDays'> & { today: IsoDate }) {
  const { t } = useTranslation('dhikr');
  const { formatNumber, formatWeekday } = useFormat();
  return (
    <Card title={t('report.week')}>
      <BarChart
        bars={weekDays.map(({ date, count }) => ({
          value: count,
          label: formatWeekday(getWeekday(date), 'short'),
          valueText: count > 0 ? formatNumber(count) : undefined,
          description: `${formatWeekday(getWeekday(date))}: ${formatNumber(count)}`,
          isHighlighted: date === today,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 8, paddingVertical: 12, gap: 0 },
});

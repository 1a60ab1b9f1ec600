import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../../content/dhikr';
import type { DhikrTotal } from '../../../domain/counter/report';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { LEVELS, MAX_LEVEL } from '../../../domain/memorisation/schedule';
import type { MonthCount, YearStatistics } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { BarChart } from '../../../ui/BarChart';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';

const TOP_DHIKR_COUNT = 5;
const FIGURE_NAMES = ['activeDayCount', 'longestStreak', 'activeDayAverage', 'sessionCount'] as const;

export function ProgressTiles({ statistics }: { statistics: YearStatistics }) {
  const { t } = useTranslation('subscription');
  const { formatNumber } = useFormat();
  return (
    <View style={styles.tiles}>
      {FIGURE_NAMES.map((name) => (
        <Card key={name} accessible testID={`statistics-${name}`} style={styles.tile}>
          <Text variant="caption" tone="soft" maxScale={1.2} centered>
            {t(`statistics.figures.${name}`)}
          </Text>
          <Text variant="figure" centered>
            {formatNumber(statistics[name])}
          </Text>
        </Card>
      ))}
    </View>
  );
}

export function MonthsCard({ months }: { months: readonly MonthCount[] }) {
  const { t } = useTranslation('subscription');
  const { formatMonth, formatNumber } = useFormat();
  const peakMonth = months.reduce((peak, month) => (month.count > peak.count ? month : peak));
  return (
    <Card title={t('statistics.months')}>
      <BarChart
        height={104}
        bars={months.map((month, monthIndex) => ({
          value: month.count,
          label: formatNumber(monthIndex + 1),
          description: `${formatMonth(month.firstDate)}: ${formatNumber(month.count)}`,
          isHighlighted: month === peakMonth,
        }))}
      />
      <Text variant="caption" tone="soft" centered>
        {t('statistics.peakMonth', { month: formatMonth(peakMonth.firstDate), total: peakMonth.count })}
      </Text>
    </Card>
  );
}

export function TopDhikrsCard({ totals }: { totals: readonly DhikrTotal[] }) {
  const { t } = useTranslation('subscription');
  const { language, formatNumber } = useFormat();
  const maxCount = totals[0]?.count ?? 1;
  return (
    <Card title={t('statistics.topDhikrs')}>
      {totals.slice(0, TOP_DHIKR_COUNT).map(({ dhikrId, label, count }) => (
        <View key={dhikrId} accessible style={styles.dhikr}>
          <View style={styles.dhikrLabels}>
            <Text size={14} maxScale={1.4} style={styles.dhikrTitle}>
              {getDhikr(dhikrId, label).title[language]}
            </Text>
            <Text variant="label" maxScale={1.4}>
              {formatNumber(count)}
            </Text>
          </View>
          <ProgressBar fraction={count / maxCount} />
        </View>
      ))}
    </Card>
  );
}

export function MemorisationCard({
  records,
  reviewCount,
}: {
  records: readonly MemoRecord[];
  reviewCount: number;
}) {
  const { t } = useTranslation(['subscription', 'memorisation']);
  const { formatNumber } = useFormat();
  const bars = LEVELS.map((level) => {
    const value = records.filter((record) => record.level === level).length;
    const label = t('memorisation:level', { level });
    const valueText = formatNumber(value);
    return {
      value,
      label,
      valueText,
      description: `${label}: ${valueText}`,
      isHighlighted: level === MAX_LEVEL,
    };
  });
  return (
    <Card title={t('statistics.memorisation')}>
      <BarChart height={56} bars={bars} />
      <Text variant="caption" tone="soft" centered>
        {t('statistics.yearReviews', { total: reviewCount })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: 0,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  dhikr: { gap: 4 },
  dhikrLabels: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  dhikrTitle: { flex: 1 },
});

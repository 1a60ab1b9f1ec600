import { useTranslation } from 'react-i18next';
import type { MonthCount } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { BarChart } from '../../../ui/BarChart';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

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

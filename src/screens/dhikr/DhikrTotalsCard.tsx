import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportPeriod } from '../../domain/counter/report';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { DhikrTotalBar } from '../shared/DhikrTotalBar';
import { PeriodChoice } from './PeriodChoice';
import { useDhikrTotals } from './useDhikrTotals';

const MAX_BAR_COUNT = 6;

export function DhikrTotalsCard() {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  const [period, setPeriod] = useState<ReportPeriod>('week');
  const { totals, maxCount } = useDhikrTotals(period);
  return (
    <Card title={t('report.byDhikr')}>
      <PeriodChoice value={period} onChange={setPeriod} />
      {totals.slice(0, MAX_BAR_COUNT).map((total) => (
        <DhikrTotalBar key={total.dhikrId} total={total} maxCount={maxCount} />
      ))}
      {totals.length === 0 && (
        <Text tone="soft" size={14} centered>
          {t('report.emptyPeriod')}
        </Text>
      )}
      {totals.length > MAX_BAR_COUNT && (
        <Button
          variant="plain"
          label={t('report.showAll', { total: totals.length })}
          onPress={() => navigation.navigate('DhikrTotals', { period })}
        />
      )}
    </Card>
  );
}

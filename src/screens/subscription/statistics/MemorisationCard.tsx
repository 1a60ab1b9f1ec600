import { useTranslation } from 'react-i18next';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { LEVELS, MAX_LEVEL } from '../../../domain/memorisation/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { BarChart } from '../../../ui/BarChart';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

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
    const label = t(`statistics.levels.level${level}`);
    const valueText = formatNumber(value);
    return {
      value,
      label,
      valueText: value > 0 ? valueText : undefined,
      description: `${t(`memorisation:levels.level${level}`)}: ${valueText}`,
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

import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { type Level, LEVELS } from '../../../domain/memorisation/schedule';
import { Card } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { useMemoFormat } from '../useMemoFormat';

interface PracticeCardProps {
  record: MemoRecord;
  today: IsoDate;
  level: Level;
  onLevelChange(level: Level): void;
}

/** Explains why there are no grade buttons, and lets the user try any level. */
export function PracticeCard({ record, today, level, onLevelChange }: PracticeCardProps) {
  const { t } = useTranslation('memorisation');
  const { formatDueDate } = useMemoFormat();
  const nextReview = t('nextReview', { date: formatDueDate(record.dueDate, today) });
  return (
    <Card title={record.active ? nextReview : t('practice.paused')}>
      <Text variant="caption" tone="soft" maxScale={1.3}>
        {t('practice.hint')}
      </Text>
      <ChipGroup
        label={t('practice.level')}
        options={LEVELS.map((value) => ({ value, label: t(`shortLevels.level${value}`) }))}
        value={level}
        onChange={onLevelChange}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { Button } from '../../../ui/Button';
import { AccentCard } from '../../../ui/Card';
import { EmblemHeading } from '../../../ui/EmblemHeading';
import { useMemoFormat } from '../useMemoFormat';

interface TodayCardProps {
  /** The active record with the earliest due date. */
  nextRecord: MemoRecord;
  dueCount: number;
  today: IsoDate;
}

export function TodayCard({ nextRecord, dueCount, today }: TodayCardProps) {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const { formatTitle, formatDueDate } = useMemoFormat();
  if (dueCount === 0) {
    const subtitle = t('nextReview', { date: formatDueDate(nextRecord.dueDate, today) });
    return (
      <AccentCard>
        <EmblemHeading icon="check" title={t('list.nothingDue')} subtitle={subtitle} />
      </AccentCard>
    );
  }
  return (
    <AccentCard>
      <EmblemHeading
        icon="brain"
        title={t('dueCount', { count: dueCount })}
        subtitle={t('firstInQueue', { title: formatTitle(nextRecord) })}
      />
      <Button
        label={t('list.startReview')}
        onPress={() => navigation.navigate('MemorisationReview', { id: nextRecord.id })}
      />
    </AccentCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates';
import type { MemoRecord } from '../../../domain/memorisation/record';
import { getLevelProgress } from '../../../domain/memorisation/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ProgressRing } from '../../../ui/Progress';
import { Row } from '../../../ui/Row';
import { useColors } from '../../../ui/theme/context';
import { useIsNarrowLayout } from '../../../ui/windowLayout';
import { SOURCE_ICONS } from '../sourceIcons';
import { useMemoFormat } from '../useMemoFormat';

interface RecordRowProps {
  record: MemoRecord;
  today: IsoDate;
  onOpenOptions(id: string): void;
}

export function RecordRow({ record, today, onOpenOptions }: RecordRowProps) {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const { joinDetails } = useFormat();
  const { formatTitle, formatDueDate } = useMemoFormat();
  const title = formatTitle(record);
  return (
    <ListCard>
      <Row
        testID={`memo-record-${record.id}`}
        title={title}
        subtitle={joinDetails(
          t(`levels.level${record.level}`),
          record.active ? formatDueDate(record.dueDate, today) : t('list.pausedStatus'),
        )}
        leading={
          !isNarrow && (
            <ProgressRing fraction={getLevelProgress(record)}>
              <Icon
                name={record.active ? SOURCE_ICONS[record.source] : 'pause'}
                size={20}
                color={colors.action}
              />
            </ProgressRing>
          )
        }
        control={
          <Button
            iconOnly
            icon="dots-vertical"
            label={t('list.options', { title })}
            onPress={() => onOpenOptions(record.id)}
          />
        }
        onPress={() => navigation.navigate('MemorisationReview', { id: record.id })}
      />
    </ListCard>
  );
}

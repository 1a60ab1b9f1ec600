import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { groupByStatus, type MemoRecord } from '../../domain/memorisation/record';
import { useAppSelector } from '../../state/hooks';
import { memoRecords } from '../../state/memorisation/records';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useToday } from '../shared/useNow';
import { useMemoFormat } from './useMemoFormat';

/** For Home. Renders nothing while no review is due. */
export function DueReviewsCard() {
  const { due } = groupByStatus(useAppSelector(memoRecords.selectAll), useToday());
  return due[0] ? <DueReviewsRow firstRecord={due[0]} dueCount={due.length} /> : null;
}

function DueReviewsRow({ firstRecord, dueCount }: { firstRecord: MemoRecord; dueCount: number }) {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const title = useMemoFormat().formatTitle(firstRecord);
  return (
    <ListCard>
      <Row
        testID="due-reviews"
        icon="brain"
        title={t('dueCount', { count: dueCount })}
        subtitle={dueCount === 1 ? title : t('firstInQueue', { title })}
        onPress={() => navigation.navigate('MemorisationReview', { id: firstRecord.id })}
      />
    </ListCard>
  );
}

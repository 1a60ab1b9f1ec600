import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { groupByStatus } from '../../domain/memorisation/record';
import { useAppSelector } from '../../state/hooks';
import { memoRecords } from '../../state/memorisation/records';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useToday } from '../shared/useNow';

/** For Home. Renders nothing while no review is due. */
export function DueReviewsCard() {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const { due } = groupByStatus(useAppSelector(memoRecords.selectAll), useToday());
  if (due.length === 0) return null;
  return (
    <ListCard>
      <Row
        testID="due-reviews"
        icon="brain"
        title={t('dueCount', { count: due.length })}
        onPress={() => navigation.navigate('Memorisation')}
      />
    </ListCard>
  );
}

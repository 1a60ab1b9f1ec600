import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectEarliestRunDate } from '../../state/counter/currentRuns';
import { selectGoalCount, selectOrderedGoals } from '../../state/counter/goalActions';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { HistoryGate } from '../shared/HistoryGate';
import { useRecordLimit } from '../shared/useRecordLimit';
import { EditableGoalRow, GoalRow } from './GoalRow';

export function GoalList() {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  const addWithinLimit = useRecordLimit('goals', selectGoalCount);
  const orderedGoals = useAppSelector(selectOrderedGoals);
  const earliestRunDate = useAppSelector((state) => selectEarliestRunDate(state, orderedGoals));
  const addGoal = () => addWithinLimit(() => navigation.navigate('GoalEditor'));
  return (
    <>
      <SectionHeader
        title={t('goals.title')}
        action={<Button variant="plain" icon="plus" label={t('goals.add')} onPress={addGoal} />}
      />
      {orderedGoals.length === 0 ? (
        <ListCard>
          <Row
            icon="flag-variant-outline"
            title={t('goals.emptyTitle')}
            subtitle={t('goals.emptyMessage')}
            onPress={addGoal}
          />
        </ListCard>
      ) : (
        <HistoryGate sinceDate={earliestRunDate}>
          <GoalCard />
        </HistoryGate>
      )}
    </>
  );
}

function GoalCard() {
  const { t } = useTranslation('dhikr');
  const orderedGoals = useAppSelector(selectOrderedGoals);
  const [isEditing, setEditing] = useState(false);
  return (
    <ListCard>
      {orderedGoals.map((goal, index) =>
        isEditing ? (
          <EditableGoalRow key={goal.id} goal={goal} index={index} goalCount={orderedGoals.length} />
        ) : (
          <GoalRow key={goal.id} goal={goal} />
        ),
      )}
      <Button
        variant="plain"
        icon={isEditing ? 'check' : 'pencil-outline'}
        label={t(isEditing ? 'goals.finishEditing' : 'goals.manage')}
        onPress={() => setEditing(!isEditing)}
        style={styles.editButton}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ editButton: { marginTop: 4 } });

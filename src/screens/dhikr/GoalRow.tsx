import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Goal } from '../../domain/counter/counter';
import { isGoalMetOn } from '../../domain/counter/streak';
import { useFormat } from '../../i18n/useFormat';
import { moveGoal } from '../../state/counter/goalActions';
import { selectAllTallies } from '../../state/counter/tallySelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { useIsNarrowLayout } from '../../ui/windowLayout';
import { useCounterProgress } from '../shared/useCounterProgress';
import { useStreak } from '../shared/useStreak';
import { CounterRow } from './CounterRow';

export function GoalRow({ goal }: { goal: Goal }) {
  const { t } = useTranslation(['dhikr', 'counter']);
  const { run, count } = useCounterProgress(goal.id);
  const streak = useStreak(run);
  const tallies = useAppSelector(selectAllTallies);
  const goalDate = useAppSelector((state) => state.counterStatus.goalDate);
  const isMetToday = useMemo(
    () => goal.daily && isGoalMetOn(tallies, run, goalDate),
    [goal.daily, tallies, run, goalDate],
  );

  function getSubtitle(): string {
    if (isMetToday && count < run.target) return t('goals.metToday');
    if (streak > 1) return t('counter:streak', { count: streak });
    return t(goal.daily ? 'goals.daily' : 'goals.once');
  }

  return <CounterRow testID="goal" dhikrId={goal.id} isGoalMet={isMetToday} subtitle={getSubtitle()} />;
}

interface EditableGoalRowProps {
  goal: Goal;
  index: number;
  goalCount: number;
}

export function EditableGoalRow({ goal, index, goalCount }: EditableGoalRowProps) {
  const { t } = useTranslation('dhikr');
  const { language, joinDetails } = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { dhikr, run } = useCounterProgress(goal.id);
  const title = dhikr.title[language];
  return (
    <Row
      testID="goal"
      icon={isNarrow ? undefined : 'pencil-outline'}
      title={title}
      subtitle={joinDetails(t(goal.daily ? 'goals.daily' : 'goals.once'), t('times', { count: run.target }))}
      onPress={() => navigation.navigate('GoalEditor', { dhikrId: dhikr.dhikrId, label: dhikr.label })}
      control={
        <View style={styles.moveButtons}>
          <Button
            iconOnly
            icon="arrow-up"
            label={t('goals.moveUp', { title })}
            disabled={index === 0}
            onPress={() => dispatch(moveGoal(index, index - 1))}
          />
          <Button
            iconOnly
            icon="arrow-down"
            label={t('goals.moveDown', { title })}
            disabled={index === goalCount - 1}
            onPress={() => dispatch(moveGoal(index, index + 1))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ moveButtons: { flexDirection: 'row' } });

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dhikr } from '../../content/dhikr';
import { TARGET_RANGE } from '../../domain/counter/tally';
import { useFormat } from '../../i18n/useFormat';
import { selectCounterRun } from '../../state/counter/counterSelectors';
import { deleteGoal, saveGoal, selectGoalCount } from '../../state/counter/goalActions';
import { goals } from '../../state/counter/records';
import { selectIsHistoryLoaded } from '../../state/counter/tallySelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useIntegerField } from '../../ui/useIntegerField';
import { HistoryGate } from '../shared/HistoryGate';
import { TargetField } from '../shared/TargetField';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useRecordLimit } from '../shared/useRecordLimit';
import { useUndoToast } from '../shared/useUndoToast';
import { DhikrSummaryCard } from './DhikrSummaryCard';

/** A larger target, such as 4,444, takes several days, so a daily reset is the wrong default for it. */
const MAX_DEFAULT_DAILY_TARGET = 2000;

/** Adds the dhikr as a goal, or edits its goal if it has one. */
export function GoalForm({ dhikr, onChangeDhikr }: { dhikr: Dhikr; onChangeDhikr?(): void }) {
  const { t } = useTranslation(['dhikr', 'common']);
  const { formatDigits } = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dispatchWithUndo = useUndoToast();
  const addWithinLimit = useRecordLimit('goals', selectGoalCount);
  const goal = useAppSelector((state) => goals.selectById(state, dhikr.dhikrId));
  const savedTarget = useAppSelector((state) => selectCounterRun(state, dhikr).target);
  const isHistoryLoaded = useAppSelector((state) => selectIsHistoryLoaded(state));
  const savedDaily = goal?.daily ?? savedTarget <= MAX_DEFAULT_DAILY_TARGET;
  const [daily, setDaily] = useState(savedDaily);
  // Fixed when the form opens, so that saving does not change the screen while it slides away.
  const [isNewGoal] = useState(goal === undefined);
  const targetField = useIntegerField(TARGET_RANGE, savedTarget);
  const { discardDialog, allowLeaving } = useDiscardGuard(
    daily !== savedDaily || targetField.fieldProps.value !== formatDigits(savedTarget),
  );

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function commitGoal(target: number): void {
    dispatch(saveGoal(dhikr, { target, daily }));
    showToast(t('goals.saved'));
    closeForm();
  }

  function handleSave(): void {
    const target = targetField.validate();
    if (target === null) return;
    if (goal) commitGoal(target);
    else addWithinLimit(() => commitGoal(target));
  }

  function handleDelete(): void {
    dispatchWithUndo(deleteGoal(dhikr), t('goals.deleted'));
    closeForm();
  }

  return (
    <StackScreen
      title={t(isNewGoal ? 'goals.add' : 'goals.edit')}
      footer={isHistoryLoaded && <Button label={t('common:save')} onPress={handleSave} />}
    >
      <ScrollContent testID="goal-form">
        <DhikrSummaryCard dhikr={dhikr}>
          {onChangeDhikr && (
            <Button
              variant="plain"
              icon="swap-horizontal"
              label={t('goals.changeDhikr')}
              onPress={onChangeDhikr}
            />
          )}
        </DhikrSummaryCard>
        <HistoryGate>
          <Card>
            <TargetField field={targetField} />
          </Card>
          <Card>
            <Text variant="label">{t('goals.repeat')}</Text>
            <ChipGroup
              label={t('goals.repeat')}
              options={[
                { value: true, label: t('goals.daily') },
                { value: false, label: t('goals.once') },
              ]}
              value={daily}
              onChange={setDaily}
            />
            <Text variant="caption" tone="soft">
              {t(daily ? 'goals.dailyHint' : 'goals.onceHint')}
            </Text>
          </Card>
          {!isNewGoal && (
            <Button
              variant="danger"
              icon="trash-can-outline"
              label={t('goals.delete')}
              onPress={handleDelete}
            />
          )}
        </HistoryGate>
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Dhikr } from '../../content/dhikr';
import { splitDhikrId } from '../../domain/counter/dhikrId';
import { useFormat } from '../../i18n/useFormat';
import {
  continueCounter,
  finishCounter,
  incrementCounter,
  resetCounter,
  setCounterTarget,
} from '../../state/counter/counterActions';
import { selectCounterRun, selectIsCounterStopped } from '../../state/counter/counterSelectors';
import { goals } from '../../state/counter/records';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { ControlButton } from './ControlButton';
import { CounterView } from './CounterView';
import { DhikrCompletionSummary } from './DhikrCompletionSummary';
import { DhikrSubtitle } from './DhikrSubtitle';
import { TargetDialog } from './TargetDialog';
import { useDailyReset } from './useDailyReset';
import { useLinkTarget } from './useLinkTarget';
import { useResumePath } from './useResumePath';
import { useUndoStack } from '../shared/useUndoStack';

/** One dhikr's own counter. */
export function DhikrCounter({ dhikr, linkTarget }: { dhikr: Dhikr; linkTarget?: string }) {
  const { t } = useTranslation('counter');
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const run = useAppSelector((state) => selectCounterRun(state, dhikr), shallowEqual);
  const isStopped = useAppSelector((state) => selectIsCounterStopped(state, run));
  const hasCount = useAppSelector((state) => selectRunProgress(state, run).count > 0);
  const isGoal = useAppSelector((state) => goals.selectById(state, dhikr.dhikrId) !== undefined);
  const goalDate = useAppSelector((state) => state.counterStatus.goalDate);
  const [isEditingTarget, setEditingTarget] = useState(false);
  const { undoStack, canUndo } = useUndoStack();
  const increment = useMemo(() => incrementCounter(dhikr), [dhikr]);
  const { refType, refId } = splitDhikrId(dhikr.dhikrId);
  const title = run.label || dhikr.title[language];

  useDailyReset();
  useLinkTarget(dhikr, linkTarget, undoStack);
  useResumePath(`counter/${refType}/${encodeURIComponent(run.label || refId)}`);
  // After the daily reset, undo would take counts from yesterday without showing it.
  useEffect(() => undoStack.clear, [undoStack, goalDate]);

  function finishEarly(): void {
    undoStack.push(dispatch(finishCounter(dhikr)));
    showToast(t('savedToHistory'));
  }

  return (
    <>
      <CounterView
        title={title}
        subtitle={<DhikrSubtitle dhikrId={dhikr.dhikrId} />}
        topBarAction={
          <Button
            iconOnly
            icon="content-save-check-outline"
            label={t('finish')}
            disabled={!hasCount}
            onPress={finishEarly}
          />
        }
        run={run}
        increment={increment}
        reset={resetCounter(dhikr)}
        undoStack={undoStack}
        canUndo={canUndo}
        control={
          <ControlButton
            icon="flag-variant-outline"
            label={t('target.label')}
            onPress={() => setEditingTarget(true)}
          />
        }
        completion={
          isStopped
            ? {
                summary: <DhikrCompletionSummary run={run} title={title} />,
                onContinue: () => dispatch(continueCounter(dhikr)),
              }
            : null
        }
      />
      {isEditingTarget && (
        <TargetDialog
          target={run.target}
          isGoal={isGoal}
          onSave={(target) => undoStack.push(dispatch(setCounterTarget(dhikr, target)))}
          onEditGoal={() => navigation.navigate('GoalEditor', { dhikrId: run.dhikrId, label: run.label })}
          onClose={() => setEditingTarget(false)}
        />
      )}
    </>
  );
}

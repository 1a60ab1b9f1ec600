import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDhikr } from '../../content/dhikr';
import type { Sequence } from '../../domain/counter/sequence';
import { useFormat } from '../../i18n/useFormat';
import {
  incrementSequence,
  restartSequence,
  selectSequenceRuns,
  selectStepIndex,
  skipSequenceStep,
} from '../../state/counter/sequences';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Text } from '../../ui/Text';
import { HistoryGate } from '../shared/HistoryGate';
import { CompletionSummary } from './CompletionDialog';
import { ControlButton } from './ControlButton';
import { CounterBackground } from './CounterBackground';
import { CounterView } from './CounterView';
import { StepBar } from './StepBar';
import { useResumePath } from './useResumePath';
import { useUndoStack } from '../shared/useUndoStack';

interface SequenceCounterProps {
  title: string;
  /** Needs at least one step, and must be a stable reference. */
  sequence: Sequence;
  /** The link path that reopens this sequence after the app is killed. */
  resumePath: string;
}

/** Runs a guided sequence in the counter, moving to the next step by itself. */
export function SequenceCounter(props: SequenceCounterProps) {
  const { id, date } = props.sequence;
  return (
    <CounterBackground>
      <HistoryGate sinceDate={date}>
        <SequenceSteps key={`${id}/${date}`} {...props} />
      </HistoryGate>
    </CounterBackground>
  );
}

function SequenceSteps({ title, sequence, resumePath }: SequenceCounterProps) {
  const { t } = useTranslation('counter');
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const runs = useAppSelector((state) => selectSequenceRuns(state, sequence));
  const stepIndex = useAppSelector((state) => selectStepIndex(state, sequence));
  const { undoStack, canUndo } = useUndoStack();
  const increment = useMemo(() => incrementSequence(sequence), [sequence]);
  const isDone = stepIndex === runs.length;
  useResumePath(isDone ? null : resumePath);

  const shownIndex = Math.min(stepIndex, runs.length - 1);
  const [run, nextRun] = runs.slice(shownIndex);
  if (!run) throw new Error(`Sequence "${sequence.id}" has no steps`);
  const position = { step: shownIndex + 1, total: runs.length };

  return (
    <CounterView
      title={title}
      subtitle={
        nextRun
          ? t('sequence.position', {
              ...position,
              next: getDhikr(nextRun.dhikrId, nextRun.label).title[language],
            })
          : t('sequence.lastPosition', position)
      }
      progress={
        <>
          <StepBar runs={runs} stepIndex={stepIndex} />
          {run.label !== '' && (
            <Text variant="figure" centered numberOfLines={3} style={styles.label}>
              {run.label}
            </Text>
          )}
        </>
      }
      run={run}
      increment={increment}
      reset={restartSequence(sequence)}
      undoStack={undoStack}
      canUndo={canUndo}
      control={
        <ControlButton
          icon="skip-next"
          label={t('sequence.skip')}
          onPress={() => undoStack.push(dispatch(skipSequenceStep(sequence)))}
        />
      }
      completion={
        isDone
          ? {
              summary: <CompletionSummary title={title} detail={t('sequence.done')} />,
            }
          : null
      }
    />
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: 24, paddingTop: 32 } });

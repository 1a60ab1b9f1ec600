import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Dhikr, getDhikr } from '../../../content/dhikr';
import { moveItem } from '../../../domain/collections';
import type { SequenceStep } from '../../../domain/counter/sequence';
import { MAX_ROUTINE_STEP_COUNT } from '../../../domain/notifications/records';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { DividedList } from '../../../ui/Divider';
import { Row } from '../../../ui/Row';
import { StarNumber } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { DhikrPicker } from './DhikrPicker';
import { StepDialog } from './StepDialog';

interface StepsFieldProps {
  steps: readonly SequenceStep[];
  hasError: boolean;
  /** Takes a function, so that an undo applies to the steps as they are by then. */
  onUpdate(updateSteps: (steps: SequenceStep[]) => SequenceStep[]): void;
}

export function StepsField({ steps, hasError, onUpdate }: StepsFieldProps) {
  const { t } = useTranslation(['notifications', 'dhikr', 'common']);
  const { language } = useFormat();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isFull = steps.length >= MAX_ROUTINE_STEP_COUNT;

  function insertStep(index: number, step: SequenceStep): void {
    onUpdate((current) =>
      current.length < MAX_ROUTINE_STEP_COUNT
        ? [...current.slice(0, index), step, ...current.slice(index)]
        : current,
    );
  }

  function appendStep({ dhikrId, label, defaultTarget }: Dhikr): void {
    insertStep(steps.length, { dhikrId, label, count: defaultTarget });
  }

  function setStepCount(stepIndex: number, count: number): void {
    onUpdate((current) => current.map((step, index) => (index === stepIndex ? { ...step, count } : step)));
  }

  function removeStep(stepIndex: number, step: SequenceStep): void {
    onUpdate((current) => current.filter((_, index) => index !== stepIndex));
    showToast(t('editor.stepRemoved'), {
      label: t('common:undo'),
      onPress: () => insertStep(stepIndex, step),
    });
  }

  function renderStep(step: SequenceStep, index: number) {
    const title = getDhikr(step.dhikrId, step.label).title[language];
    return (
      <View key={index} testID="routine-step" style={styles.step}>
        <View style={styles.summary}>
          <Row
            leading={<StarNumber value={index + 1} />}
            title={title}
            subtitle={t('dhikr:times', { count: step.count })}
            trailing={null}
            onPress={() => setEditedIndex(index)}
          />
        </View>
        <View style={styles.controls}>
          <Button
            iconOnly
            icon="arrow-up"
            label={t('editor.moveUp', { title })}
            disabled={index === 0}
            onPress={() => onUpdate((current) => moveItem(current, index, index - 1))}
          />
          <Button
            iconOnly
            icon="pencil-outline"
            label={t('editor.editStep', { title })}
            onPress={() => setEditedIndex(index)}
          />
        </View>
        {editedIndex === index && (
          <StepDialog
            title={title}
            initialCount={step.count}
            onSave={(count) => setStepCount(index, count)}
            onRemove={() => removeStep(index, step)}
            onClose={() => setEditedIndex(null)}
          />
        )}
      </View>
    );
  }

  return (
    <Card title={t('editor.stepsField')} style={styles.card}>
      {steps.length > 0 ? (
        <DividedList>{steps.map(renderStep)}</DividedList>
      ) : (
        <Text
          role={hasError ? 'alert' : undefined}
          size={14}
          tone={hasError ? 'danger' : 'soft'}
          style={styles.hint}
        >
          {t(hasError ? 'editor.errors.stepsMissing' : 'routine.invitation')}
        </Text>
      )}
      {isFull ? (
        <Text variant="caption" tone="soft">
          {t('editor.stepLimit', { max: MAX_ROUTINE_STEP_COUNT })}
        </Text>
      ) : (
        <Button
          variant="secondary"
          icon="plus"
          label={t('editor.addStep')}
          onPress={() => setPickerOpen(true)}
        />
      )}
      {isPickerOpen && <DhikrPicker onSelect={appendStep} onClose={() => setPickerOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  hint: { marginBottom: 8 },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  controls: { flexDirection: 'row' },
});

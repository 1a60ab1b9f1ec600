import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveDhikrName } from '../../content/dhikr';
import { MAX_LABEL_LENGTH } from '../../domain/counter/dhikrId';
import { TARGET_RANGE } from '../../domain/counter/tally';
import { goals } from '../../state/counter/records';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { useIntegerField } from '../../ui/useIntegerField';
import { TargetField } from '../shared/TargetField';
import { useCounterProgress } from '../shared/useCounterProgress';
import { useOpenCounter } from '../shared/useOpenCounter';

/** Starts the free counter with any target, under an optional name. */
export function RecordDhikrDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['dhikr', 'common', 'counter']);
  const openCounter = useOpenCounter();
  const targetField = useIntegerField(TARGET_RANGE, useCounterProgress('free:').run.target);
  const [name, setName] = useState('');
  const dhikr = resolveDhikrName(name);
  const isGoal = useAppSelector((state) => goals.selectById(state, dhikr.dhikrId) !== undefined);
  const isNameTooLong = dhikr.label.length > MAX_LABEL_LENGTH;

  function startCounting(): void {
    const target = targetField.validate();
    if (target === null || isNameTooLong) return;
    onClose();
    void openCounter(dhikr, target);
  }

  return (
    <Dialog
      title={t('free.record')}
      ignoresBackdrop
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="start" label={t('free.start')} onPress={startCounting} />,
      ]}
    >
      <TextField
        label={t('free.name')}
        hint={t(isGoal ? 'free.goalHint' : 'free.nameHint')}
        error={isNameTooLong ? t('counter:nameTooLong', { max: MAX_LABEL_LENGTH }) : null}
        value={name}
        onChangeText={setName}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TargetField field={targetField} onSubmit={startCounting} />
    </Dialog>
  );
}

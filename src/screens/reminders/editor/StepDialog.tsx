import { useTranslation } from 'react-i18next';
import { TARGET_RANGE } from '../../../domain/counter/tally';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useIntegerField } from '../../../ui/useIntegerField';
import { TargetField } from '../../shared/TargetField';

interface StepDialogProps {
  title: string;
  initialCount: number;
  onSave(count: number): void;
  onRemove(): void;
  /** Also called after `onSave` and `onRemove`. */
  onClose(): void;
}

export function StepDialog({ title, initialCount, onSave, onRemove, onClose }: StepDialogProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const countField = useIntegerField(TARGET_RANGE, initialCount);

  function submitCount(): void {
    const count = countField.validate();
    if (count === null) return;
    onSave(count);
    onClose();
  }

  function removeStep(): void {
    onRemove();
    onClose();
  }

  return (
    <Dialog
      ignoresBackdrop
      title={title}
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="confirm" label={t('confirm')} onPress={submitCount} />,
      ]}
    >
      <TargetField field={countField} onSubmit={submitCount} />
      <Button variant="danger" icon="trash-can-outline" label={t('editor.removeStep')} onPress={removeStep} />
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { TARGET_RANGE } from '../../domain/counter/tally';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useIntegerField } from '../../ui/useIntegerField';
import { TargetField } from '../shared/TargetField';

interface TargetDialogProps {
  target: number;
  isGoal: boolean;
  onSave(target: number): void;
  onEditGoal(): void;
  onClose(): void;
}

export function TargetDialog({ target, isGoal, onSave, onEditGoal, onClose }: TargetDialogProps) {
  const { t } = useTranslation(['counter', 'common']);
  const field = useIntegerField(TARGET_RANGE, target);

  function saveTarget(onSaved?: () => void): void {
    const value = field.validate();
    if (value === null) return;
    if (value !== target) onSave(value);
    onClose();
    onSaved?.();
  }

  return (
    <Dialog
      title={t('target.label')}
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="save" label={t('common:save')} onPress={() => saveTarget()} />,
      ]}
    >
      <TargetField field={field} onSubmit={() => saveTarget()} />
      <Button
        variant="plain"
        icon="flag-variant-outline"
        label={t(isGoal ? 'target.editGoal' : 'target.addGoal')}
        onPress={() => saveTarget(onEditGoal)}
      />
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { QADA_COUNT_RANGE, type QadaPrayer, type QadaTally } from '../../../domain/qada/tally';
import { useAppSelector } from '../../../state/hooks';
import { selectQadaTally } from '../../../state/qada/qada';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { TextField } from '../../../ui/TextField';
import { useIntegerField } from '../../../ui/useIntegerField';
import { useQadaPrayerName } from './useQadaPrayerName';

interface QadaEditDialogProps {
  prayer: QadaPrayer;
  onSave(tally: QadaTally): void;
  onClose(): void;
}

export function QadaEditDialog({ prayer, onSave, onClose }: QadaEditDialogProps) {
  const { t } = useTranslation(['tools', 'common']);
  const getPrayerName = useQadaPrayerName();
  const tally = useAppSelector((state) => selectQadaTally(state, prayer));
  const owedField = useIntegerField(QADA_COUNT_RANGE, tally.owed);
  const completedField = useIntegerField(QADA_COUNT_RANGE, tally.completed);

  function saveTally(): void {
    const owed = owedField.validate();
    const completed = completedField.validate();
    if (owed === null || completed === null) return;
    if (owed !== tally.owed || completed !== tally.completed) onSave({ owed, completed });
    onClose();
  }

  return (
    <Dialog
      title={t('qada.edit.title', { prayer: getPrayerName(prayer) })}
      ignoresBackdrop
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="save" label={t('common:save')} onPress={saveTally} />,
      ]}
    >
      <TextField label={t('qada.edit.owed')} onSubmitEditing={saveTally} {...owedField.fieldProps} />
      <TextField
        label={t('qada.edit.completed')}
        onSubmitEditing={saveTally}
        {...completedField.fieldProps}
      />
    </Dialog>
  );
}

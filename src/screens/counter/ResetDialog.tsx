import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';

export function ResetDialog({ onReset, onClose }: { onReset(): void; onClose(): void }) {
  const { t } = useTranslation(['counter', 'common']);

  function confirmReset(): void {
    onReset();
    onClose();
  }

  return (
    <Dialog
      title={t('reset.title')}
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="confirm" label={t('reset.confirm')} onPress={confirmReset} />,
      ]}
    >
      <Text centered>{t('reset.message')}</Text>
    </Dialog>
  );
}

import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../state/account/accountActions';
import { useAppDispatch } from '../../state/hooks';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useAccountRequest } from './useAccountRequest';

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const { runRequest, isPending, errorMessage } = useAccountRequest();

  async function confirmDeletion(): Promise<void> {
    await dispatch(deleteAccount());
    onClose();
    showToast(t('deletion.success'));
  }

  return (
    <Dialog
      title={t('deletion.title')}
      onClose={onClose}
      actions={[
        <Button
          key="confirm"
          variant="secondary"
          label={t('deletion.confirm')}
          busy={isPending}
          onPress={() => runRequest(confirmDeletion)}
        />,
        <Button key="cancel" label={t('common:cancel')} disabled={isPending} onPress={onClose} />,
      ]}
    >
      {errorMessage && <ErrorBanner message={errorMessage} />}
      <Text maxScale={1.5} centered>
        {t('deletion.message')}
      </Text>
      <Text variant="caption" tone="soft" centered>
        {t('deletion.subscription')}
      </Text>
    </Dialog>
  );
}

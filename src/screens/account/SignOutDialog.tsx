import { useTranslation } from 'react-i18next';
import { signOut } from '../../state/account/accountActions';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();

  function confirmSignOut(): void {
    void dispatch(signOut());
    onClose();
    showToast(t('signOut.success'));
  }

  return (
    <Dialog
      title={t('signOut.title')}
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="confirm" label={t('signOut.title')} onPress={confirmSignOut} />,
      ]}
    >
      <Text maxScale={1.5} centered>
        {t('signOut.message')}
      </Text>
    </Dialog>
  );
}

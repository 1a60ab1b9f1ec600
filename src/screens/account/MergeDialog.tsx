import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Account, Session } from '../../domain/account/types';
import { useServices } from '../../services/context';
import { completeSignIn, type LocalDataChoice } from '../../state/account/accountActions';
import { selectHasUploadableChanges } from '../../state/account/pendingChanges';
import { revokeToken } from '../../state/account/storedSession';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { EmailAddress } from './EmailAddress';
import { useAccountRequest } from './useAccountRequest';

interface MergeDialogProps {
  /** Not stored until the user chooses. */
  session: Session;
  previousOwner: Account;
  onComplete(): void;
  onCancel(): void;
}

export function MergeDialog({ session, previousOwner, onComplete, onCancel }: MergeDialogProps) {
  const { t } = useTranslation(['account', 'common']);
  const services = useServices();
  const dispatch = useAppDispatch();
  const hasUnsyncedRecords = useAppSelector(selectHasUploadableChanges);
  const { runRequest, isPending, errorMessage } = useAccountRequest();

  function confirmChoice(choice: LocalDataChoice): void {
    void runRequest(() => dispatch(completeSignIn(session, choice)).then(onComplete));
  }

  function cancelSignIn(): void {
    if (isPending) return;
    void revokeToken(services, session.token);
    onCancel();
  }

  return (
    <Dialog
      ignoresBackdrop
      title={t('merge.title')}
      onClose={cancelSignIn}
      actions={[
        <Button
          key="discard"
          variant="secondary"
          label={t('merge.discard')}
          disabled={isPending}
          onPress={() => confirmChoice('discard')}
        />,
        <Button
          key="merge"
          label={t('merge.confirm')}
          disabled={isPending}
          onPress={() => confirmChoice('merge')}
        />,
      ]}
      footer={
        <Button variant="plain" label={t('common:cancel')} style={styles.cancel} onPress={cancelSignIn} />
      }
    >
      {errorMessage && <ErrorBanner message={errorMessage} />}
      <Text size={14} maxScale={1.5} centered>
        {t('merge.previousOwner')}
      </Text>
      <EmailAddress email={previousOwner.email} />
      {hasUnsyncedRecords && <Banner icon="cloud-alert" message={t('merge.unsynced')} />}
      <Text size={14} maxScale={1.5} tone="soft" centered>
        {t('merge.message')}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ cancel: { marginTop: 8, marginBottom: -8 } });

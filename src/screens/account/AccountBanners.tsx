import { useTranslation } from 'react-i18next';
import { selectHasRejectedChanges } from '../../state/account/pendingChanges';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';

export function AccountBanners() {
  const { t } = useTranslation('account');
  const isExpired = useAppSelector((state) => state.account.status === 'expired');
  const { phase, hasPurchaseConflict } = useAppSelector((state) => state.syncStatus);
  const hasRejectedChanges = useAppSelector(selectHasRejectedChanges);
  return (
    <>
      {isExpired && <Banner icon="account-clock-outline" message={t('guest.expired')} />}
      {phase === 'failed' && <Banner isError icon="cloud-off-outline" message={t('sync.failedMessage')} />}
      {hasRejectedChanges && <Banner icon="cloud-alert" message={t('sync.rejectedMessage')} />}
      {hasPurchaseConflict && <Banner icon="link-variant-off" message={t('sync.purchaseConflictMessage')} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { selectHasRejectedChanges } from '../../state/account/pendingChanges';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';

export function SyncBanners() {
  const { t } = useTranslation('account');
  const { phase, hasPurchaseConflict } = useAppSelector((state) => state.syncStatus);
  const hasRejectedChanges = useAppSelector(selectHasRejectedChanges);
  return (
    <>
      {phase === 'failed' && <Banner isError icon="cloud-off-outline" message={t('sync.failedMessage')} />}
      {hasRejectedChanges && <Banner icon="cloud-alert" message={t('sync.rejectedMessage')} />}
      {hasPurchaseConflict && <Banner icon="link-variant-off" message={t('sync.purchaseConflictMessage')} />}
    </>
  );
}

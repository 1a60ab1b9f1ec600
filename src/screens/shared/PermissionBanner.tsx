import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectHasEnabledAlerts } from '../../state/notifications/selectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { usePermissionStatus } from './usePermissionStatus';

/** Prompts for a missing permission. Renders nothing if none is missing or every notification is off. */
export function PermissionBanner() {
  const { t } = useTranslation('notifications');
  const { status, requestPermission } = usePermissionStatus();
  const hasEnabledAlerts = useAppSelector(selectHasEnabledAlerts);
  if (status === null || status === 'granted' || !hasEnabledAlerts) return null;
  return (
    <Banner
      testID="permission-banner"
      icon={status === 'inexact' ? 'clock-alert-outline' : 'bell-off-outline'}
      message={t(`permission.${status}.message`)}
    >
      <Button variant="plain" label={t(`permission.${status}.action`)} onPress={requestPermission} />
    </Banner>
  );
}

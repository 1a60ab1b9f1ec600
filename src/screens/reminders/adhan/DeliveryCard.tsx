import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/context';
import { useAppDispatch } from '../../../state/hooks';
import { sendTestNotification, TEST_DELAY_SECONDS } from '../../../state/notifications/testNotification';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';

/** The test notification, and the note on battery savers. */
export function DeliveryCard() {
  const { t } = useTranslation('notifications');
  const { notificationScheduler, notificationPermissions } = useServices();
  const dispatch = useAppDispatch();

  function openSettings(): void {
    notificationPermissions.openAppSettings().catch(() => showToast(t('permission.failed')));
  }

  async function sendTest(): Promise<void> {
    try {
      if (await dispatch(sendTestNotification())) {
        showToast(t('adhan.testSent', { seconds: TEST_DELAY_SECONDS }));
      } else {
        showToast(t('permission.blocked.message'), {
          label: t('permission.blocked.action'),
          onPress: openSettings,
        });
      }
    } catch {
      showToast(t('adhan.testFailed'));
    }
  }

  return (
    <Card title={t('adhan.deliveryTitle')}>
      <Text size={13.5} tone="soft">
        {t(`adhan.batterySaver.${notificationScheduler.getPlatform()}`)}
      </Text>
      <Button variant="secondary" icon="bell-check-outline" label={t('adhan.sendTest')} onPress={sendTest} />
      <Button variant="plain" label={t('adhan.openSettings')} onPress={openSettings} />
    </Card>
  );
}

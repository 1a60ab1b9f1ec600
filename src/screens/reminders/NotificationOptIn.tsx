import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { usePermissionStatus } from '../shared/usePermissionStatus';
import { NotificationPreview } from './NotificationPreview';

/** Onboarding's step: asks for the notification permission, and then for exact alarms on Android. */
export function NotificationOptIn() {
  const { t } = useTranslation('notifications');
  const { status, requestPermission } = usePermissionStatus();
  return (
    <View style={styles.container}>
      <NotificationPreview />
      {status === 'granted' && <Banner icon="check-circle" message={t('permission.granted')} />}
      {status !== null && status !== 'granted' && (
        <Card>
          <Text aria-live="polite" size={14} maxScale={1.3}>
            {t(`permission.${status}.message`)}
          </Text>
          <Button
            icon={status === 'inexact' ? 'alarm' : 'bell-ring-outline'}
            label={t(`permission.${status}.action`)}
            onPress={requestPermission}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 12 } });

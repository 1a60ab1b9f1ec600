import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { AccentCard } from '../../ui/Card';
import { EmblemHeading } from '../../ui/EmblemHeading';
import { useIsSubscriber } from '../shared/useIsSubscriber';
import { useBilling } from './useBilling';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** The subscription's status, with purchase and restore, for the account screen. */
export function SubscriptionCard() {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { sendRequest, pendingRequest, errorMessage } = useBilling();
  const status = useSubscriptionStatus();
  const isSubscriber = useIsSubscriber();
  return (
    <AccentCard testID="subscription-card">
      <EmblemHeading icon="infinity" title={t('name')} subtitle={status} />
      {isSubscriber ? (
        <Button
          icon="chart-box-outline"
          label={t('statistics.title')}
          onPress={() => navigation.navigate('Statistics')}
        />
      ) : (
        <View style={styles.actions}>
          <Button label={t('upgrade')} onPress={() => navigation.navigate('Paywall')} />
          {errorMessage !== null && <ErrorBanner message={errorMessage} />}
          <Button
            variant="plain"
            label={t('restore')}
            busy={pendingRequest !== null}
            onPress={() => void sendRequest('restore')}
          />
        </View>
      )}
    </AccentCard>
  );
}

const styles = StyleSheet.create({ actions: { gap: 8, marginBottom: -8 } });

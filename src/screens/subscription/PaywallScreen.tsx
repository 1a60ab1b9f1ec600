import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_TIER_LIMITS } from '../../domain/entitlement';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { InlineDialog } from '../../ui/Dialog';
import { DialogEmblem } from '../../ui/DialogEmblem';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { useIsSubscriber } from '../shared/useIsSubscriber';
import { BenefitList } from './BenefitList';
import { useBilling } from './useBilling';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation(['subscription', 'common']);
  const { sendRequest, pendingRequest, errorMessage } = useBilling();
  const status = useSubscriptionStatus();
  const isFocused = useIsFocused();
  const isSubscriber = useIsSubscriber();
  const [wasSubscriber] = useState(isSubscriber);
  const limit = route.params?.limit;
  const isKnownLimit = limit !== undefined && Object.keys(FREE_TIER_LIMITS).includes(limit);

  // The entitlement can also arrive from the account or from a background refresh.
  useEffect(() => {
    if (isFocused && isSubscriber && !wasSubscriber) navigation.goBack();
  }, [isFocused, isSubscriber, wasSubscriber, navigation]);

  const reason = isKnownLimit
    ? t(`limits.${limit}`, { limit: FREE_TIER_LIMITS[limit] })
    : t('paywall.tagline');
  const purchaseActions = [
    <Button key="close" variant="secondary" label={t('paywall.notNow')} onPress={navigation.goBack} />,
    <Button
      key="purchase"
      label={t('purchase')}
      busy={pendingRequest === 'purchase'}
      disabled={pendingRequest !== null}
      onPress={() => void sendRequest('purchase')}
    />,
  ];

  return (
    <InlineDialog
      // Remounting scrolls the content back to the error at its top.
      key={errorMessage}
      title={t('name')}
      onClose={navigation.goBack}
      actions={
        wasSubscriber
          ? [<Button key="close" label={t('common:close')} onPress={navigation.goBack} />]
          : purchaseActions
      }
      footer={
        !wasSubscriber && (
          <Button
            variant="plain"
            label={t('restore')}
            busy={pendingRequest === 'restore'}
            disabled={pendingRequest !== null}
            onPress={() => void sendRequest('restore')}
            style={styles.restore}
          />
        )
      }
    >
      {errorMessage === null ? <DialogEmblem icon="infinity" /> : <ErrorBanner message={errorMessage} />}
      <Text variant="title" size={17} maxScale={1.15} centered>
        {wasSubscriber ? status : reason}
      </Text>
      <BenefitList
        benefits={[
          { icon: 'brain', label: t('benefits.memorisation') },
          { icon: 'bell-ring-outline', label: t('benefits.goals') },
          { icon: 'chart-box-outline', label: t('benefits.statistics') },
          { icon: 'leaf', label: t('benefits.noAds') },
        ]}
      />
      {!wasSubscriber && (
        <Text variant="caption" tone="soft" maxScale={1.3} centered>
          {t('paywall.terms')}
        </Text>
      )}
    </InlineDialog>
  );
}

const styles = StyleSheet.create({ restore: { marginTop: 8, marginBottom: -12 } });

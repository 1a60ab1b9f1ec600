import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { AccentCard } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SyncIllustration } from './SyncIllustration';

export function GuestCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <AccentCard testID="guest-card">
      <SyncIllustration icon="account-outline" />
      <Text role="heading" variant="title" centered>
        {t('guest.title')}
      </Text>
      <Text tone="soft" size={14} maxScale={1.4} centered>
        {t('guest.message')}
      </Text>
      <Button icon="email-outline" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Text variant="caption" tone="soft" centered>
        {t('guest.optional')}
      </Text>
    </AccentCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccentCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Star } from '../../ui/Star';
import { useTheme } from '../../ui/theme/context';
import { useIsSubscriber } from '../shared/useIsSubscriber';

/** Offers the subscription. For a subscriber it leads to the account screen, which shows its status. */
export function PlusCard() {
  const { t } = useTranslation(['settings', 'subscription']);
  const { palette } = useTheme();
  const navigation = useNavigation();
  const isSubscriber = useIsSubscriber();
  return (
    <AccentCard style={styles.card}>
      <Row
        leading={
          <Star size={48} stroke={palette.bead}>
            <Icon name={isSubscriber ? 'check' : 'infinity'} color={palette.bead} />
          </Star>
        }
        title={t('subscription:name')}
        subtitle={t(isSubscriber ? 'more.plus.active' : 'more.plus.offer')}
        onPress={() => navigation.navigate(isSubscriber ? 'Account' : 'Paywall')}
      />
    </AccentCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 } });

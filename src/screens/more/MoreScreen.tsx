import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { selectSignedInAccount } from '../../state/account/account';
import { useAppSelector } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { Ornament } from '../../ui/Ornament';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { TabScreen } from '../../ui/TabScreen';
import { Text } from '../../ui/Text';
import { PlusCard } from './PlusCard';
import { ToolGrid } from './ToolGrid';

const LINK_ICONS = {
  Reminders: 'bell-outline',
  Memorisation: 'brain',
  Statistics: 'chart-box-outline',
  Settings: 'tune-variant',
  PrayerSettings: 'map-marker-outline',
  AdhanSettings: 'volume-high',
  Account: 'account-outline',
  Sources: 'bookshelf',
} satisfies Record<string, IconName>;

export function MoreScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDigits } = useFormat();
  return (
    <TabScreen calligraphy="الْمَزِيدُ" title={t('common:tabs.More')}>
      <ScrollContent testID="more-screen">
        <ToolGrid />
        <ListCard>
          <LinkRow routeName="Reminders" />
          <LinkRow routeName="Memorisation" />
          <LinkRow routeName="Statistics" />
        </ListCard>
        <PlusCard />
        <SectionHeader title={t('more.app')} />
        <ListCard>
          <LinkRow routeName="Settings" />
          <LinkRow routeName="PrayerSettings" />
          <LinkRow routeName="AdhanSettings" />
          <WidgetsRow />
          <AccountRow />
          <LinkRow routeName="Sources" />
        </ListCard>
        <View style={styles.footer}>
          <Ornament />
          <Text variant="calligraphy" tone="action" centered>
            {t('common:appName')}
          </Text>
          <Text variant="caption" tone="soft" centered>
            {t('more.version', { version: formatDigits(Constants.expoConfig?.version ?? '') })}
          </Text>
        </View>
      </ScrollContent>
    </TabScreen>
  );
}

function WidgetsRow() {
  const { t } = useTranslation('widgets');
  const navigation = useNavigation();
  return (
    <Row
      icon="widgets-outline"
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}

function AccountRow() {
  const { t } = useTranslation('settings');
  const email = useAppSelector((state) => selectSignedInAccount(state)?.email);
  const isExpired = useAppSelector((state) => state.account.status === 'expired');
  return <LinkRow routeName="Account" subtitle={isExpired ? t('more.sessionExpired') : email} />;
}

function LinkRow({ routeName, subtitle }: { routeName: keyof typeof LINK_ICONS; subtitle?: string }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Row
      icon={LINK_ICONS[routeName]}
      title={t(`more.links.${routeName}.title`)}
      subtitle={subtitle ?? t(`more.links.${routeName}.subtitle`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });

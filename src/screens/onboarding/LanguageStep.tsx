import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { LanguageChoice } from '../shared/AppearanceChoices';

const FEATURES = [
  { name: 'dhikr', icon: 'beads' },
  { name: 'quran', icon: 'book-open-page-variant' },
  { name: 'duas', icon: 'open-hands' },
  { name: 'times', icon: 'clock-outline' },
] as const;

export function LanguageStep() {
  const { t } = useTranslation(['prayer', 'settings']);
  const colors = useColors();
  return (
    <>
      <Card title={t('settings:language')}>
        <LanguageChoice />
      </Card>
      <View style={styles.features}>
        {FEATURES.map(({ name, icon }) => (
          <View key={name} style={styles.feature}>
            <Star size={60}>
              <Icon name={icon} size={24} color={colors.action} />
            </Star>
            <Text variant="caption" tone="soft" maxScale={1.3} centered>
              {t(`onboarding.features.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  features: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  feature: { flex: 1, alignItems: 'center', gap: 4 },
});

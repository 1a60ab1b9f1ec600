import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/windowLayout';

const TOOLS = [
  { routeName: 'Qibla', icon: 'compass-outline' },
  { routeName: 'MonthTimes', icon: 'calendar-clock-outline' },
  { routeName: 'HijriCalendar', icon: 'calendar-star' },
  { routeName: 'Qada', icon: 'format-list-checks' },
  { routeName: 'VoluntaryPrayers', icon: 'mosque' },
  { routeName: 'Ramadan', icon: 'star-crescent' },
] as const;

export function ToolGrid() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const colors = useColors();
  const width = useIsNarrowLayout() ? '50%' : '33.3%';
  return (
    <Card title={t('more.prayerTools')}>
      <View style={styles.grid}>
        {TOOLS.map(({ routeName, icon }) => (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tool, { width }]}
          >
            <Star size={60} fill={colors.tint} stroke={colors.tint}>
              <Icon name={icon} size={26} color={colors.onTint} />
            </Star>
            <Text variant="label" size={12.5} maxScale={1.5} centered>
              {t(`more.tools.${routeName}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -8 },
  tool: { alignItems: 'center', gap: 4, paddingHorizontal: 4 },
});

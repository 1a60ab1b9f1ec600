import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../screens/routes';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SurfaceContext, useTheme } from '../ui/theme/context';
import { RADIUS } from '../ui/theme/tokens';
import { Touchable } from '../ui/Touchable';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-variant',
  Quran: 'book-open-page-variant',
  Dhikr: 'beads',
  Duas: 'open-hands',
  More: 'dots-horizontal',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('common');
  const { palette } = useTheme();
  return (
    <SurfaceContext value="accent">
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: palette.header, paddingBottom: Math.max(insets.bottom, 8) }]}
      >
        {state.routes.map((route, routeIndex) => {
          const name = route.name as keyof TabParams;
          const isSelected = routeIndex === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name, route.params);
              }}
            >
              <View
                collapsable={false}
                style={[styles.pill, isSelected && { backgroundColor: palette.highlight }]}
              >
                <Icon
                  name={TAB_ICONS[name]}
                  size={24}
                  color={isSelected ? palette.onHighlight : palette.onAccent}
                />
              </View>
              <Text variant="caption" size={11.5} maxScale={1.05} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8 },
  pill: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, Sheet, type SheetSurface } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme/context';
import { RADIUS } from './theme/tokens';
import { Touchable } from './Touchable';
import { useIsShortWindow } from './windowLayout';

interface SheetTabs<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

interface TabScreenProps<T> {
  /** Vocalised Arabic, shown in both languages. */
  calligraphy: string;
  /** The title for screen readers, in the interface language. */
  title: string;
  tabs?: SheetTabs<T>;
  surface?: SheetSurface;
  children: ReactNode;
}

/** A bottom tab's screen: a calligraphic title, and tabs that rise out of the sheet. */
export function TabScreen<T>({ calligraphy, title, tabs, surface = 'paper', children }: TabScreenProps<T>) {
  const isCompact = useIsShortWindow();
  return (
    <ScreenFrame>
      <Text
        role="heading"
        aria-label={title}
        variant="calligraphy"
        size={isCompact ? 30 : 42}
        maxScale={1}
        direction="rtl"
        centered
        style={styles.title}
      >
        {calligraphy}
      </Text>
      {tabs && <SheetTabList {...tabs} surface={surface} />}
      <Sheet surface={surface}>{children}</Sheet>
    </ScreenFrame>
  );
}

function SheetTabList<T>({ options, value, onChange, surface }: SheetTabs<T> & { surface: SheetSurface }) {
  const { palette } = useTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { backgroundColor: isSelected ? palette[surface] : palette.headerInset }]}
          >
            <Text
              variant="label"
              size={14}
              maxScale={1.2}
              numberOfLines={1}
              centered
              style={isSelected && surface === 'paper' && { color: palette.action }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 16, paddingBottom: 8 },
  tabs: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingHorizontal: 28, marginBottom: -1 },
  tab: {
    flexShrink: 1,
    minWidth: 80,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});

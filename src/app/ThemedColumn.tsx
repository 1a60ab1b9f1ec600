import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import type { Settings } from '../domain/settings';
import { useServices } from '../services/context';
import { DirectionView } from '../ui/direction';
import { type Theme, ThemeContext } from '../ui/theme/context';
import { createPalette } from '../ui/theme/palette';
import { MAX_COLUMN_WIDTH } from '../ui/theme/tokens';
import { useReducedMotion } from './useReducedMotion';

type ThemedColumnProps = Pick<Settings, 'language' | 'theme' | 'accent'> & { children: ReactNode };

/** Provides the theme, and the centred column that the app is drawn in. */
export function ThemedColumn({ language, theme: themeMode, accent, children }: ThemedColumnProps) {
  const { useFontScale } = useServices().device;
  const fontScale = useFontScale();
  const isMotionReduced = useReducedMotion();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = useMemo(
    (): Theme => ({
      palette: createPalette(accent, scheme),
      scheme,
      direction: language === 'ar' ? 'rtl' : 'ltr',
      fontScale,
      isMotionReduced,
    }),
    [accent, scheme, language, fontScale, isMotionReduced],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <View style={[styles.window, { backgroundColor: theme.palette.tint }]}>
        <DirectionView style={[styles.column, { backgroundColor: theme.palette.header }]}>
          {children}
        </DirectionView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, overflow: 'hidden' },
});

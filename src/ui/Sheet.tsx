import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SurfaceContext, useTheme } from './theme/context';
import { RADIUS } from './theme/tokens';

export type SheetSurface = 'paper' | 'deep';

/** The accent background of a screen, clear of the status bar and the keyboard. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <SurfaceContext value="accent">
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { backgroundColor: palette.header, paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
}

/** The sheet with large top corners that fills the screen below the header. */
export function Sheet({ surface = 'paper', children }: { surface?: SheetSurface; children: ReactNode }) {
  const { palette } = useTheme();
  return (
    <SurfaceContext value={surface}>
      <View style={[styles.sheet, { backgroundColor: palette[surface] }]}>{children}</View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});

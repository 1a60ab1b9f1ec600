import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DividedList } from './Divider';
import { Text } from './Text';
import { SurfaceContext, useTheme } from './theme/context';
import { RADIUS } from './theme/tokens';

export function Card({ title, style, children, ...viewProps }: ViewProps & { title?: string }) {
  const { palette } = useTheme();
  return (
    <SurfaceContext value="paper">
      <View {...viewProps} style={[styles.card, { backgroundColor: palette.card }, style]}>
        {title !== undefined && (
          <Text role="heading" variant="label" tone="action">
            {title}
          </Text>
        )}
        {children}
      </View>
    </SurfaceContext>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

/** A card in the accent gradient, for the one item on a screen that should stand out. */
export function AccentCard({ style, children, ...viewProps }: ViewProps) {
  const { palette, scheme } = useTheme();
  return (
    <SurfaceContext value="accent">
      <LinearGradient
        {...viewProps}
        colors={[palette.dialog, scheme === 'light' ? palette.deep : palette.header]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        {children}
      </LinearGradient>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 12 },
  list: { paddingVertical: 4, gap: 0 },
});

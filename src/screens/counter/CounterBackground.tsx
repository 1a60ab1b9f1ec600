import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SurfaceContext, useTheme } from '../../ui/theme/context';

export function CounterBackground({ children }: { children: ReactNode }) {
  const { palette } = useTheme();
  return (
    <SurfaceContext value="accent">
      <LinearGradient colors={[palette.header, palette.deep]} style={styles.background}>
        {children}
      </LinearGradient>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1, justifyContent: 'center' } });

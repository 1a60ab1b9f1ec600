import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SurfaceContext, useTheme } from '../../ui/theme/context';
import { hideToast } from '../../ui/toast';

export function CounterBackground({ children }: { children: ReactNode }) {
  const { palette } = useTheme();
  // A counting tap would press the action of the previous screen's toast.
  useLayoutEffect(hideToast, []);
  return (
    <SurfaceContext value="accent">
      <LinearGradient colors={[palette.header, palette.deep]} style={styles.background}>
        {children}
      </LinearGradient>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1, justifyContent: 'center' } });

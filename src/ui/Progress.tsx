import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clamp } from '../domain/numbers';
import { useColors } from './theme/context';
import { RADIUS } from './theme/tokens';

const RING_STROKE_WIDTH = 4;

// Both are decorative: put the figures beside them as text. `fraction` runs from 0 to 1.

export function ProgressBar({ fraction, color }: { fraction: number; color?: string }) {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.divider }]}>
      <View
        style={[
          styles.track,
          { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: color ?? colors.action },
        ]}
      />
    </View>
  );
}

export function ProgressRing({
  fraction,
  size = 46,
  children,
}: {
  fraction: number;
  size?: number;
  children?: ReactNode;
}) {
  const colors = useColors();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - RING_STROKE_WIDTH / 2,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          <Circle
            {...circle}
            stroke={colors.action}
            strokeLinecap="round"
            strokeDasharray={[clamp(fraction, 0.001, 1) * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
});

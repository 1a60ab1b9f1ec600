import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';
import type { KerahatKey, TimeWindow } from '../../../domain/prayer/windows';
import { getStarPoints } from '../../../ui/geometry';
import { useColors, useTheme } from '../../../ui/theme/context';

const WIDTH = 280;
const HEIGHT = 160;
const HORIZON_Y = 142;
const RADIUS = 122;
const BEAD_COUNT = 25;

/** The point of the arc for `fraction` of the daylight, from the left. */
function getArcPoint(fraction: number): { x: number; y: number } {
  const angle = fraction * Math.PI;
  return { x: WIDTH / 2 - RADIUS * Math.cos(angle), y: HORIZON_Y - RADIUS * Math.sin(angle) };
}

interface SunArcProps {
  windows: Record<KerahatKey, TimeWindow>;
  now: number;
  children: ReactNode;
}

/** The sun's path in the reading direction, as beads. Those that overlap a kerahat window are gold. */
export function SunArc({ windows, now, children }: SunArcProps) {
  const { palette, direction } = useTheme();
  const colors = useColors();
  const sunrise = windows.sunrise.start;
  const daylightMs = windows.sunset.end - sunrise;
  const beadMs = daylightMs / BEAD_COUNT;
  const sunFraction = (now - sunrise) / daylightMs;
  const sun = getArcPoint(sunFraction);

  return (
    <View style={styles.arc}>
      <View aria-hidden style={[StyleSheet.absoluteFill, direction === 'rtl' && styles.mirrored]}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={`M0 ${HORIZON_Y + 4}H${WIDTH}`} stroke={colors.divider} strokeWidth={1.4} />
          {Array.from({ length: BEAD_COUNT }, (_, index) => {
            const { x, y } = getArcPoint((index + 0.5) / BEAD_COUNT);
            const beadStart = sunrise + index * beadMs;
            const isKerahat = Object.values(windows).some(
              ({ start, end }) => start < beadStart + beadMs && beadStart < end,
            );
            return (
              <Circle key={index} cx={x} cy={y} r={5.5} fill={isKerahat ? palette.bead : colors.divider} />
            );
          })}
          {sunFraction >= 0 && sunFraction < 1 && (
            <G transform={`translate(${sun.x} ${sun.y})`}>
              <Polygon
                points={getStarPoints(0, 16)}
                fill={colors.text}
                stroke={palette.header}
                strokeWidth={3}
              />
              <Circle r={7} fill={palette.bead} />
            </G>
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  arc: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 52,
    paddingBottom: 24,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});

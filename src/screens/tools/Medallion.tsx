import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { BeadCircle } from '../../ui/BeadCircle';
import { getStarPoints } from '../../ui/geometry';
import { useColors, useTheme } from '../../ui/theme/context';

interface MedallionProps {
  size: number;
  beadCount: number;
  /** How many beads are gold, clockwise from the top. */
  countedBeadCount: number;
  children: ReactNode;
}

/** A ring of beads around a star, for an accent surface. */
export function Medallion({ size, beadCount, countedBeadCount, children }: MedallionProps) {
  const { palette } = useTheme();
  const colors = useColors();
  const center = size / 2;
  const beadRadius = size * 0.031;
  return (
    <View style={[styles.medallion, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Polygon
            points={getStarPoints(center, size * 0.41)}
            fill={palette.deep}
            fillOpacity={0.45}
            stroke={colors.divider}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
          <BeadCircle
            center={center}
            radius={center - beadRadius}
            beadCount={beadCount}
            firstPosition={0.5}
            getBead={(index) => ({
              radius: beadRadius,
              color: index < countedBeadCount ? palette.bead : colors.divider,
            })}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useFormat } from '../i18n/useFormat';
import { getStarPoints } from './geometry';
import { Text } from './Text';
import { useColors } from './theme/context';

interface StarProps {
  size: number;
  stroke?: string;
  fill?: string;
  children?: ReactNode;
}

/** The eight-pointed star, with its children centred in it. */
export function Star({ size, stroke, fill = 'none', children }: StarProps) {
  const { action } = useColors();
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Polygon
            points={getStarPoints(size / 2, size / 2 - 1)}
            fill={fill}
            stroke={stroke ?? action}
            strokeOpacity={stroke ? 1 : 0.6}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A list row's number. */
export function StarNumber({ value }: { value: number }) {
  const { formatNumber } = useFormat();
  return (
    <Star size={44}>
      <Text variant="label" maxScale={1.1}>
        {formatNumber(value)}
      </Text>
    </Star>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });

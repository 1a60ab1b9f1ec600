import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';
import { getCirclePoint, getStarPoints } from '../../../ui/geometry';
import { Text } from '../../../ui/Text';
import { useColors, useTheme } from '../../../ui/theme/context';

// Coordinates are in a view box of 320 by 320.
const VIEW_BOX_SIZE = 320;
const CENTER = VIEW_BOX_SIZE / 2;
const RING_RADIUS = 134;
/** The Kaaba takes the place of the three beads nearest to it, which leaves 33. */
const BEAD_SLOT_COUNT = 36;
const BEAD_POINTS = Array.from({ length: BEAD_SLOT_COUNT - 3 }, (_, index) =>
  getCirclePoint(CENTER, RING_RADIUS, (index + 2) / BEAD_SLOT_COUNT),
);
const TICK_COUNT = 72;
const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const outer = getCirclePoint(CENTER, 117, index / TICK_COUNT);
  const inner = getCirclePoint(CENTER, index % 9 === 0 ? 108 : 113, index / TICK_COUNT);
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
}).join('');
const CARDINALS = ['north', 'east', 'south', 'west'] as const;

/** The Kaaba, upright when it is at the top of the dial. */
function KaabaMarker() {
  const { palette, scheme } = useTheme();
  const cloth = scheme === 'light' ? palette.ink : palette.deep;
  return (
    <G transform={`translate(${CENTER} ${CENTER - RING_RADIUS})`}>
      <Polygon points={getStarPoints(0, 25.5)} fill={palette.bead} />
      <Path d="M0 -13L11.5 -8.5V8L0 13L-11.5 8V-8.5Z" fill={cloth} />
      <Path d="M-11.5 -3.5L0 1L11.5 -3.5" fill="none" stroke={palette.bead} strokeWidth={2.2} />
      <Path d="M-11.5 -8.5L0 -4L11.5 -8.5M0 -4V13" fill="none" stroke={palette.bead} strokeWidth={0.5} />
      <Path d="M4 4.2L7.5 2.8V8.4L4 9.9Z" fill={palette.bead} />
    </G>
  );
}

interface CompassDialProps {
  size: number;
  bearing: number;
  isAligned: boolean;
}

/** A string of beads whose head is the Kaaba, drawn with north at the top. It has no start or end side to mirror. */
export const CompassDial = memo(function CompassDial({ size, bearing, isAligned }: CompassDialProps) {
  const { t } = useTranslation('tools');
  const { palette } = useTheme();
  const colors = useColors();
  const scale = size / VIEW_BOX_SIZE;
  const outlineColor = isAligned ? palette.bead : colors.divider;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path d={TICKS_PATH} stroke={colors.text} strokeOpacity={0.4} strokeLinecap="round" />
        <G
          fill={colors.text}
          fillOpacity={0.05}
          stroke={outlineColor}
          strokeWidth={1.4}
          strokeLinejoin="round"
        >
          <Polygon points={getStarPoints(CENTER, 80)} />
          <Polygon points={getStarPoints(CENTER, 52)} transform={`rotate(22.5 ${CENTER} ${CENTER})`} />
        </G>
        <G transform={`rotate(${bearing} ${CENTER} ${CENTER})`}>
          {BEAD_POINTS.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={8} fill={outlineColor} />
          ))}
          <Path d="M160 212L151 160H169Z" fill={colors.text} fillOpacity={0.35} />
          <Path d="M160 58L149 160H171Z" fill={palette.bead} />
          <Path d="M160 58V160H171Z" fill={palette.deep} fillOpacity={0.18} />
          <Polygon points={getStarPoints(CENTER, 18)} fill={colors.text} />
          <Circle cx={CENTER} cy={CENTER} r={5} fill={palette.header} />
          <KaabaMarker />
        </G>
      </Svg>
      {CARDINALS.map((cardinal, index) => (
        <View
          key={cardinal}
          style={[
            StyleSheet.absoluteFill,
            styles.cardinal,
            { paddingTop: 54 * scale, transform: [{ rotate: `${index * 90}deg` }] },
          ]}
        >
          <Text testID={`compass-${cardinal}`} variant="label" size={14 * scale} maxScale={1}>
            {t(`qibla.cardinals.${cardinal}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ cardinal: { alignItems: 'center' } });

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon, Rect } from 'react-native-svg';
import { BeadCircle } from '../../ui/BeadCircle';
import { getStarPoints } from '../../ui/geometry';
import { Icon, type IconName } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { useColors } from '../../ui/theme/context';

const WIDTH = 248;
const HEIGHT = 104;
const RING_BEAD_COUNT = 11;
const RING_RADIUS = 14;
/** The centres of the beads between the left phone and the star. */
const STRAND_POINTS = [
  { x: 64, y: 58 },
  { x: 73, y: 60 },
  { x: 82, y: 58 },
];

/** The left half of the illustration. */
function PhoneWithBeads({ transform }: { transform?: string }) {
  const colors = useColors();
  return (
    <G transform={transform} fill={colors.mark}>
      <G transform="rotate(-6 30 52)">
        <Rect
          x={6}
          y={8}
          width={48}
          height={88}
          rx={11}
          fill={colors.tint}
          stroke={colors.text}
          strokeWidth={1.4}
        />
        <Rect x={23} y={14} width={14} height={3} rx={1.5} fill={colors.text} />
        <G transform="translate(30 52)">
          <BeadCircle
            center={0}
            radius={RING_RADIUS}
            beadCount={RING_BEAD_COUNT}
            getBead={() => ({ radius: 2.6, color: colors.mark })}
          />
          <Polygon points={getStarPoints(0, 6)} fill={colors.text} />
        </G>
      </G>
      {STRAND_POINTS.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} />
      ))}
    </G>
  );
}

/** Two phones joined by beads to a star that holds `icon`. For an accent surface. */
export function SyncIllustration({ icon }: { icon: IconName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <PhoneWithBeads />
        <PhoneWithBeads transform={`matrix(-1 0 0 1 ${WIDTH} 0)`} />
      </Svg>
      <Star size={72} stroke={colors.mark} fill={colors.tint}>
        <Icon name={icon} size={30} />
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    marginTop: 8,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';
import { BeadCircle } from '../../../ui/BeadCircle';
import { getCirclePoint, getStarPoints } from '../../../ui/geometry';
import { useColors, useTheme } from '../../../ui/theme/context';

// Lengths are in the units of the view box.
export const VIEW_BOX_SIZE = 320;
export const RING_RADIUS = 134;
const BEAD_POSITION_COUNT = 36;
/** The three positions nearest to the bearing stay empty for the Kaaba. */
const BEAD_COUNT = 33;
const TICK_COUNT = 72;
const TICKS_PER_MAJOR_TICK = 9;

function createTicksPath(): string {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const outer = getCirclePoint(0, 118, index / TICK_COUNT);
    const inner = getCirclePoint(0, index % TICKS_PER_MAJOR_TICK === 0 ? 110 : 114, index / TICK_COUNT);
    return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
  }).join('');
}

export interface DialFaceProps {
  size: number;
  bearing: number;
  isAligned: boolean;
}

/** A string of beads around two stars, with north at the top and the needle at `bearing`. */
export function DialFace({ size, bearing, isAligned }: DialFaceProps) {
  const { palette } = useTheme();
  const colors = useColors();
  const ornamentColor = isAligned ? palette.bead : colors.divider;
  const origin = -VIEW_BOX_SIZE / 2;
  return (
    <Svg width={size} height={size} viewBox={`${origin} ${origin} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Circle r={121} fill={palette.deep} fillOpacity={0.55} />
      <Path d={createTicksPath()} stroke={colors.text} strokeOpacity={0.45} strokeLinecap="round" />
      <G
        fill={colors.text}
        fillOpacity={0.05}
        stroke={ornamentColor}
        strokeWidth={1.4}
        strokeLinejoin="round"
      >
        <Polygon points={getStarPoints(0, 70)} />
        <Polygon points={getStarPoints(0, 45)} transform="rotate(22.5)" />
      </G>
      <G transform={`rotate(${bearing})`}>
        <BeadCircle
          center={0}
          radius={RING_RADIUS}
          beadCount={BEAD_COUNT}
          positionCount={BEAD_POSITION_COUNT}
          firstPosition={2}
          getBead={() => ({ radius: 8, color: ornamentColor })}
        />
        <Path d="M0 50L-10 0H10Z" fill={colors.text} fillOpacity={0.35} />
        <Path d="M0 -104L-11 0H11Z" fill={palette.bead} />
        <Path d="M0 -104V0H11Z" fill={palette.deep} fillOpacity={0.18} />
        <Polygon points={getStarPoints(0, 18)} fill={colors.text} />
        <Circle r={5} fill={palette.header} />
      </G>
    </Svg>
  );
}

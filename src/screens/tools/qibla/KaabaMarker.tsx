import Svg, { Path, Polygon } from 'react-native-svg';
import { getStarPoints } from '../../../ui/geometry';
import { useTheme } from '../../../ui/theme/context';

/** The Kaaba with its gold band and door, in a gold star. */
export function KaabaMarker({ size }: { size: number }) {
  const { palette } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-26 -26 52 52">
      <Polygon points={getStarPoints(0, 26)} fill={palette.bead} />
      <Path d="M0 -13L11.5 -8.5V8L0 13L-11.5 8V-8.5Z" fill={palette.onBead} />
      <Path d="M-11.5 -4L0 0.5L11.5 -4" fill="none" stroke={palette.bead} strokeWidth={1.8} />
      <Path d="M-11.5 -8.5L0 -4L11.5 -8.5M0 -4V13" fill="none" stroke={palette.bead} strokeWidth={0.4} />
      <Path d="M4 3.2L7.5 1.8V7L4 8.5Z" fill={palette.bead} />
    </Svg>
  );
}

import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { clamp } from '../../../domain/numbers';
import { useColors, useTheme } from '../../../ui/theme/context';

// Keeps a visible crescent on the first and last days of the month.
const MIN_PHASE = 0.11;

/** `phase` runs from 0 (new) through 0.5 (full) to 1. The moon waxes from the right, as in the northern sky. */
export function Moon({ size, phase }: { size: number; phase: number }) {
  const { palette } = useTheme();
  const { divider } = useColors();
  // The lit part lies between the limb, a half circle, and the terminator, a half ellipse.
  const terminatorOffset = 50 * Math.cos(2 * Math.PI * clamp(phase, MIN_PHASE, 1 - MIN_PHASE));
  const sweepFlag = terminatorOffset > 0 ? 0 : 1;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={divider} />
        <Path
          d={`M0 -50A50 50 0 0 1 0 50A${Math.abs(terminatorOffset).toFixed(2)} 50 0 0 ${sweepFlag} 0 -50Z`}
          fill={palette.bead}
          transform={`rotate(${phase <= 0.5 ? 25 : 155})`}
        />
      </Svg>
    </View>
  );
}

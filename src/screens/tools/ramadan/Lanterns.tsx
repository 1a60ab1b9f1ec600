import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';
import { getStarPoints } from '../../../ui/geometry';
import { useTheme } from '../../../ui/theme/context';

const WIDTH = 30;
const BODY_HEIGHT = 72;

function Lantern({ cordLength }: { cordLength: number }) {
  const { bead } = useTheme().palette;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={cordLength + BODY_HEIGHT}>
        <G
          transform={`translate(${WIDTH / 2} ${cordLength})`}
          fill={bead}
          stroke={bead}
          strokeLinejoin="round"
        >
          <Path
            d={`M0 0V${-cordLength}`}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[0.1, 6]}
          />
          <Circle cy={4} r={3} fill="none" />
          <Path d="M0 8C2 13 10 14 10 21H-10C-10 14 -2 13 0 8Z" />
          <Path d="M-10 24H10L14 38L8 56H-8L-14 38Z" fillOpacity={0.18} strokeWidth={1.3} />
          <Polygon points={getStarPoints(0, 6)} transform="translate(0 39)" />
          <Path d="M-8 59H8L3 64L0 70L-3 64Z" />
        </G>
      </Svg>
    </View>
  );
}

/** Hangs a Ramadan lantern on each side of its child. */
export function Lanterns({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Lantern cordLength={56} />
      {children}
      <Lantern cordLength={20} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'space-evenly' } });

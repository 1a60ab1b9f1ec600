import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';
import { DirectionView } from '../../ui/direction';
import { getStarPoints } from '../../ui/geometry';
import { useTheme } from '../../ui/theme/context';

const SIDE_WIDTH = 72;
const SIDE_HEIGHT = 104;
const ROSETTE_RADII = [50, 38, 26];
// A lantern hangs from (0, 0).
const LANTERN_FRAME_PATH =
  'M-1.2 0h2.4v3C5 4 7 7 7.5 10H10v2h-20v-2h2.5C-7 7-5 4-1.2 3zM-8 32H8v2H5l-4 3-1 4-1-4-4-3h-3z';
const LANTERN_GLASS_PATH = 'M-8.5 12h17L11 21 7 32H-7l-4-11zM-3 12l-1.2 9L-2.5 32M3 12l1.2 9L2.5 32';

function Rosette() {
  const { palette } = useTheme();
  return (
    <G
      transform={`translate(0 ${SIDE_HEIGHT / 2})`}
      fill={palette.onAccent}
      fillOpacity={0.025}
      stroke={palette.onAccent}
      strokeOpacity={0.13}
    >
      {ROSETTE_RADII.map((radius) => (
        <Polygon key={radius} points={getStarPoints(0, radius)} />
      ))}
    </G>
  );
}

function Lantern({ x, cordLength, scale }: { x: number; cordLength: number; scale: number }) {
  const { bead } = useTheme().palette;
  return (
    <G fill={bead}>
      <Path
        d={`M${x} 2V${cordLength}`}
        stroke={bead}
        strokeOpacity={0.7}
        strokeWidth={1.6}
        strokeDasharray="0.1 4"
        strokeLinecap="round"
      />
      <G transform={`translate(${x} ${cordLength}) scale(${scale})`}>
        <Circle cy={22} r={21} opacity={0.08} />
        <Path d={LANTERN_FRAME_PATH} />
        <Path
          d={LANTERN_GLASS_PATH}
          fillOpacity={0.35}
          stroke={bead}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </G>
    </G>
  );
}

/** Flanks the countdown: lanterns in Ramadan and on religious days, otherwise faint stars. */
export const HeaderOrnament = memo(function HeaderOrnament({ isFestive }: { isFestive: boolean }) {
  const side = (
    <Svg
      width="100%"
      height={SIDE_HEIGHT}
      viewBox={`0 0 ${SIDE_WIDTH} ${SIDE_HEIGHT}`}
      preserveAspectRatio="xMinYMid meet"
    >
      {isFestive ? (
        <>
          <Lantern x={22} cordLength={20} scale={0.72} />
          <Lantern x={50} cordLength={40} scale={1} />
        </>
      ) : (
        <Rosette />
      )}
    </Svg>
  );
  return (
    <DirectionView aria-hidden direction="ltr" style={[StyleSheet.absoluteFill, styles.ornament]}>
      <View style={styles.side}>{side}</View>
      <View style={[styles.side, styles.mirrored]}>{side}</View>
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  ornament: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
  side: { width: '19%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

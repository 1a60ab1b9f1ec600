import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBeadCount, getCountedBeadCount } from '../../domain/counter/beads';
import type { Run } from '../../domain/counter/tally';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { DirectionView } from '../../ui/direction';
import { getCirclePoint } from '../../ui/geometry';
import { Star } from '../../ui/Star';
import { BEAD_COLOR } from '../../ui/theme/palette';

const BEAD_SIZE_RATIO = 0.064;
// Fewer beads do not read as a ring without a line through them.
const MIN_CLOSED_RING_BEAD_COUNT = 20;

type BeadElements = Record<'uncounted' | 'current' | 'counted', ReactElement>;

/** Picks among elements made in advance, so React skips every bead but the two that a tap changes. */
function Beads({ run, beads }: { run: Run; beads: BeadElements[] }) {
  const currentIndex = useAppSelector(
    (state) => getCountedBeadCount(selectRunProgress(state, run).count, beads.length) - 1,
  );
  return beads.map((bead, index) => {
    if (index === currentIndex) return bead.current;
    return index < currentIndex ? bead.counted : bead.uncounted;
  });
}

export function BeadRing({ run, size, children }: { run: Run; size: number; children: ReactNode }) {
  const beadCount = getBeadCount(run.target);
  const beadSize = Math.round(size * BEAD_SIZE_RATIO);
  const radius = (size - beadSize) / 2;
  const beads = Array.from({ length: beadCount }, (_, index): BeadElements => {
    const { x, y } = getCirclePoint(radius, radius, (index + 0.5) / beadCount);
    const frame = { left: x, top: y, width: beadSize, height: beadSize };
    return {
      uncounted: <View key={index} style={[styles.bead, styles.uncounted, frame]} />,
      current: <View key={index} style={[styles.bead, styles.current, frame]} />,
      counted: <View key={index} style={[styles.bead, styles.counted, frame]} />,
    };
  });

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      {beadCount < MIN_CLOSED_RING_BEAD_COUNT && (
        <View
          style={[StyleSheet.absoluteFill, styles.outline, { margin: beadSize / 2, borderRadius: radius }]}
        />
      )}
      <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
        <Beads run={run} beads={beads} />
      </DirectionView>
      <Star
        size={Math.round(size * 0.78)}
        fill="rgba(255, 255, 255, 0.05)"
        stroke="rgba(255, 255, 255, 0.13)"
      >
        {children}
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches go straight to the tap area, whose gesture is the only thing that counts them.
  ring: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  outline: { borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.13)' },
  bead: { position: 'absolute', borderRadius: 16 },
  uncounted: { backgroundColor: 'rgba(255, 255, 255, 0.17)' },
  current: {
    backgroundColor: '#FFFFFF',
    outlineColor: '#FFFFFF',
    outlineStyle: 'solid',
    outlineWidth: 4,
    outlineOffset: -1,
  },
  counted: { backgroundColor: BEAD_COLOR },
});

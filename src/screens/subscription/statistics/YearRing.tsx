import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { createIntensityScale } from '../../../domain/statistics/intensity';
import { listWeekCounts, type YearStatistics } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { BeadCircle } from '../../../ui/BeadCircle';
import { getStarPoints } from '../../../ui/geometry';
import { Text } from '../../../ui/Text';
import { useColors, useTheme } from '../../../ui/theme/context';

const SIZE = 204;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - 6;
const STAR_RADIUS = RING_RADIUS - 12;
const BEAD_RADIUS_BY_INTENSITY = [3, 3, 4, 5] as const;
const MAX_TOTAL_FONT_SIZE = 40;
// Divided by the total's character count, it gives a font size that fits inside the star.
const TOTAL_FONT_SIZE_BUDGET = 210;

/** The year's total inside a ring of 52 beads. A week with a count is gold, and larger for a higher count. */
export function YearRing({ statistics }: { statistics: YearStatistics }) {
  const { t } = useTranslation('subscription');
  const { palette } = useTheme();
  const { divider } = useColors();
  const total = useFormat().formatNumber(statistics.totalCount);
  const weekCounts = listWeekCounts(statistics);
  const getIntensity = createIntensityScale(weekCounts);

  function getWeekBead(weekIndex: number) {
    const count = weekCounts[weekIndex] ?? 0;
    return {
      radius: BEAD_RADIUS_BY_INTENSITY[getIntensity(count)],
      color: count > 0 ? palette.bead : divider,
    };
  }

  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Polygon
            points={getStarPoints(CENTER, STAR_RADIUS)}
            fill="none"
            stroke={divider}
            strokeWidth={1.4}
          />
          <BeadCircle
            center={CENTER}
            radius={RING_RADIUS}
            beadCount={weekCounts.length}
            getBead={getWeekBead}
          />
        </Svg>
      </View>
      <Text
        testID="year-total"
        variant="display"
        size={Math.min(MAX_TOTAL_FONT_SIZE, TOTAL_FONT_SIZE_BUDGET / total.length)}
        centered
      >
        {total}
      </Text>
      <Text variant="caption" tone="soft" maxScale={1.15} centered>
        {t('statistics.total')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', justifyContent: 'center' },
});

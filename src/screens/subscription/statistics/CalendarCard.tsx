import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { groupBy } from '../../../domain/collections';
import type { IsoDate } from '../../../domain/dates';
import { createIntensityScale, INTENSITIES, type Intensity } from '../../../domain/statistics/intensity';
import { listMonthWeeks, type MonthCount } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { Touchable } from '../../../ui/Touchable';
import { MonthDialog } from './MonthDialog';

const OPACITY_BY_INTENSITY = [0.12, 0.4, 0.68, 1] as const;
const FUTURE_DAY_OPACITY = 0.05;
const CELL_SIZE = 10;
const DOT_RADIUS = 4;
const GRID = { width: 7 * CELL_SIZE, height: 6 * CELL_SIZE };

/** Every day of the year as a dot. A month opens its daily counts. */
export function CalendarCard({ months, today }: { months: readonly MonthCount[]; today: IsoDate }) {
  const { t } = useTranslation('subscription');
  const { palette } = useTheme();
  const { formatMonth } = useFormat();
  const [openMonth, setOpenMonth] = useState<MonthCount | null>(null);
  const getIntensity = createIntensityScale(months.flatMap(({ days }) => days.map(({ count }) => count)));
  const startedMonths = months.filter(({ firstDate, count }) => firstDate <= today || count > 0);
  return (
    <Card title={t('statistics.calendar')}>
      <View style={styles.months}>
        {startedMonths.map((month) => (
          <Touchable key={month.firstDate} onPress={() => setOpenMonth(month)} style={styles.month}>
            <Text variant="caption" maxScale={1.2}>
              {formatMonth(month.firstDate)}
            </Text>
            <MonthDots month={month} today={today} getIntensity={getIntensity} />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" tone="soft" maxScale={1.2}>
          {t('statistics.less')}
        </Text>
        {INTENSITIES.map((intensity) => (
          <View
            key={intensity}
            style={[
              styles.legendDot,
              { backgroundColor: palette.action, opacity: OPACITY_BY_INTENSITY[intensity] },
            ]}
          />
        ))}
        <Text variant="caption" tone="soft" maxScale={1.2}>
          {t('statistics.more')}
        </Text>
      </View>
      {openMonth && <MonthDialog month={openMonth} onClose={() => setOpenMonth(null)} />}
    </Card>
  );
}

function getDotPath(columnIndex: number, rowIndex: number): string {
  const x = (columnIndex + 0.5) * CELL_SIZE;
  const y = (rowIndex + 0.5) * CELL_SIZE;
  const arc = `A${DOT_RADIUS} ${DOT_RADIUS} 0 0 0`;
  return `M${x - DOT_RADIUS} ${y} ${arc} ${x + DOT_RADIUS} ${y} ${arc} ${x - DOT_RADIUS} ${y}`;
}

interface MonthDotsProps {
  month: MonthCount;
  today: IsoDate;
  getIntensity(count: number): Intensity;
}

/** Draws one path for each shade, instead of one native view for each of the year's days. */
function MonthDots({ month, today, getIntensity }: MonthDotsProps) {
  const { palette, direction } = useTheme();
  const dots = listMonthWeeks(month).flatMap((week, rowIndex) =>
    week.flatMap((day, columnIndex) => {
      if (!day) return [];
      const opacity = day.date > today ? FUTURE_DAY_OPACITY : OPACITY_BY_INTENSITY[getIntensity(day.count)];
      return { opacity, path: getDotPath(columnIndex, rowIndex) };
    }),
  );
  return (
    <View aria-hidden style={[styles.dots, direction === 'rtl' && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID.width} ${GRID.height}`}>
        {[...groupBy(dots, ({ opacity }) => opacity)].map(([opacity, shadeDots]) => (
          <Path
            key={opacity}
            d={shadeDots.map(({ path }) => path).join(' ')}
            fill={palette.action}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, rowGap: 4 },
  month: { width: '33.3%', paddingHorizontal: 8, gap: 4 },
  dots: { aspectRatio: GRID.width / GRID.height },
  mirrored: { transform: [{ scaleX: -1 }] },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
});

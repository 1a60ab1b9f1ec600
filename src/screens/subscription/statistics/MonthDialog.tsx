import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayOfMonth } from '../../../domain/dates';
import { type DayCount, listMonthWeeks, type MonthCount } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { WeekdayLabels } from '../../../ui/WeekdayLabels';

// Longer counts would not fit a cell at the normal size.
const MAX_NORMAL_COUNT_LENGTH = 5;

export function MonthDialog({ month, onClose }: { month: MonthCount; onClose(): void }) {
  const { t } = useTranslation(['subscription', 'common']);
  const { formatMonth } = useFormat();
  return (
    <Dialog
      title={formatMonth(month.firstDate, { withYear: true })}
      onClose={onClose}
      actions={[<Button key="close" label={t('common:close')} onPress={onClose} />]}
    >
      <Text variant="heading" maxScale={1.3} centered>
        {t('statistics.monthTotal', { total: month.count })}
      </Text>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          <WeekdayLabels variant="caption" size={10.5} maxScale={1} tone="soft" />
        </View>
        {listMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) =>
              day ? <DayCell key={dayIndex} {...day} /> : <View key={dayIndex} style={styles.cell} />,
            )}
          </View>
        ))}
      </View>
    </Dialog>
  );
}

function DayCell({ date, count }: DayCount) {
  const { formatDate, formatNumber } = useFormat();
  const { tint } = useColors();
  const countText = formatNumber(count);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date)}: ${countText}`}
      style={[styles.cell, styles.day, count > 0 && { backgroundColor: tint }]}
    >
      <Text variant="label" maxScale={1.15} centered>
        {formatNumber(getDayOfMonth(date))}
      </Text>
      {count > 0 && (
        <Text
          variant="caption"
          size={countText.length > MAX_NORMAL_COUNT_LENGTH ? 8 : 10.5}
          maxScale={1}
          tone="mark"
          centered
        >
          {countText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3, marginHorizontal: -8 },
  week: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1 },
  day: { minHeight: 44, paddingVertical: 4, borderRadius: 10 },
});

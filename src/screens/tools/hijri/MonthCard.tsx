import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, type IsoDate } from '../../../domain/dates';
import { addHijriMonths, type HijriMonth, toCivilDate } from '../../../domain/hijri/calendar';
import { listHijriMonthWeeks } from '../../../domain/hijri/monthGrid';
import { listReligiousDaysBetween } from '../../../domain/hijri/religiousDays';
import { formatHijriMonth } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { DividedList } from '../../../ui/Divider';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { WeekdayLabels } from '../../../ui/WeekdayLabels';
import { DayCell } from './DayCell';
import { PeriodHeader } from './PeriodHeader';

interface MonthCardProps {
  month: HijriMonth;
  today: IsoDate;
  onChangeMonth(month: HijriMonth): void;
}

export function MonthCard({ month, today, onChangeMonth }: MonthCardProps) {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language, formatDate, joinDetails } = useFormat();
  const { palette } = useTheme();
  const firstDate = toCivilDate({ ...month, day: 1 });
  const lastDate = addDays(toCivilDate({ ...addHijriMonths(month, 1), day: 1 }), -1);
  const religiousDays = listReligiousDaysBetween(firstDate, lastDate);

  return (
    <Card testID="hijri-month" style={styles.card}>
      <PeriodHeader
        title={formatHijriMonth(month, language)}
        subtitle={t('range', { start: formatDate(firstDate), end: formatDate(lastDate, { withYear: true }) })}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onStep={(offset) => onChangeMonth(addHijriMonths(month, offset))}
      />
      <DividedList>
        <View aria-hidden style={styles.week}>
          <WeekdayLabels variant="label" size={11.5} maxScale={1.1} tone="action" />
        </View>
        {listHijriMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date === undefined ? (
                <View key={dayIndex} style={styles.column} />
              ) : (
                <DayCell
                  key={dayIndex}
                  date={date}
                  isToday={date === today}
                  religiousDays={religiousDays.filter((day) => day.date === date)}
                />
              ),
            )}
          </View>
        ))}
        {religiousDays.length > 0 && (
          <View style={styles.legend}>
            {religiousDays.map(({ id, date }) => (
              <View key={id} style={styles.legendLine}>
                <Star size={14} fill={palette.bead} stroke={palette.bead} />
                <Text variant="caption" maxScale={1.4} style={styles.column}>
                  {joinDetails(t(`prayer:religiousDays.${id}`), formatDate(date))}
                </Text>
              </View>
            ))}
          </View>
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 12, gap: 8 },
  week: { flexDirection: 'row', paddingVertical: 2 },
  column: { flex: 1 },
  legend: { gap: 4, paddingHorizontal: 12, paddingTop: 12, paddingBottom: 4 },
  legendLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});

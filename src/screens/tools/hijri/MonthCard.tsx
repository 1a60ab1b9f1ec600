import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, type IsoDate } from '../../../domain/dates';
import { addHijriMonths, type HijriMonth, toCivilDate } from '../../../domain/hijri/calendar';
import { listMonthWeeks } from '../../../domain/hijri/monthGrid';
import { listReligiousDaysBetween } from '../../../domain/hijri/religiousDays';
import { formatHijriMonth } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { DividedList } from '../../../ui/Divider';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { DayCell } from './DayCell';
import { PeriodHeader } from './PeriodHeader';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface MonthCardProps {
  month: HijriMonth;
  today: IsoDate;
  onChangeMonth(month: HijriMonth): void;
}

export function MonthCard({ month, today, onChangeMonth }: MonthCardProps) {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language, formatDate, formatWeekday, joinDetails } = useFormat();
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
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <Text
              key={weekday}
              variant="label"
              size={11.5}
              maxScale={1.1}
              tone="action"
              centered
              style={styles.column}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          ))}
        </View>
        {listMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date === null ? (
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

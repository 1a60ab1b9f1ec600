import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayOfMonth, type IsoDate } from '../../../domain/dates';
import { toHijri } from '../../../domain/hijri/calendar';
import type { ReligiousDay } from '../../../domain/hijri/religiousDays';
import { formatHijriDate } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';

const STAR_SIZE = 34;

interface DayCellProps {
  date: IsoDate;
  isToday: boolean;
  religiousDays: readonly ReligiousDay[];
}

/** The Hijri day above the civil day. A religious day's number sits in a gold star. */
export function DayCell({ date, isToday, religiousDays }: DayCellProps) {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language, formatDate, formatDigits, joinDetails } = useFormat();
  const { palette } = useTheme();
  const hijriDate = toHijri(date);
  const hasStar = religiousDays.length > 0;
  const label = joinDetails(
    isToday && t('calendar.today'),
    formatHijriDate(hijriDate, language, { withYear: false }),
    formatDate(date, { withWeekday: true }),
    ...religiousDays.map(({ id }) => t(`prayer:religiousDays.${id}`)),
  );
  const hijriDay = (
    <Text
      variant="heading"
      maxScale={1.1}
      tone={isToday ? 'onAction' : 'text'}
      style={hasStar && { color: palette.onBead }}
    >
      {formatDigits(hijriDate.day)}
    </Text>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.cell, isToday && { backgroundColor: palette.action }]}
    >
      {hasStar ? (
        <Star size={STAR_SIZE} fill={palette.bead} stroke={palette.bead}>
          {hijriDay}
        </Star>
      ) : (
        <View style={styles.hijriDay}>{hijriDay}</View>
      )}
      <Text variant="caption" size={11} maxScale={1.2} tone={isToday ? 'onAction' : 'soft'}>
        {formatDigits(getDayOfMonth(date))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', paddingVertical: 2, borderRadius: RADIUS.chip },
  hijriDay: { height: STAR_SIZE, justifyContent: 'center' },
});

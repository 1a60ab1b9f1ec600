import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../domain/dates';
import { listHijriMonthDates } from '../../../domain/hijri/calendar';
import { listReligiousDaysBetween } from '../../../domain/hijri/religiousDays';
import { formatHijriDate } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Divider } from '../../../ui/Divider';
import { Text } from '../../../ui/Text';
import { Medallion } from '../Medallion';
import type { RegionDay } from '../useRegionDay';
import { Moon } from './Moon';
import { useDaysLeft } from './useDaysLeft';

/** Tonight's moon in a ring with a bead for each day of the month, beside the date and the next religious day. */
export function TodaySummary({ regionDay }: { regionDay: RegionDay }) {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language, formatDate, joinDetails } = useFormat();
  const getDaysLeft = useDaysLeft(regionDay);
  const { today, hijriDate } = regionDay;
  const monthLength = listHijriMonthDates(hijriDate).length;
  const upcomingDay = listReligiousDaysBetween(addDays(today, -1), addDays(today, 365)).find(
    (day) => getDaysLeft(day).count >= 0,
  );

  return (
    <View testID="hijri-today" style={styles.summary}>
      <Medallion size={140} beadCount={monthLength} countedBeadCount={hijriDate.day}>
        <Moon size={60} phase={hijriDate.day / monthLength} />
      </Medallion>
      <View style={styles.details}>
        <View>
          <Text variant="figure" size={21} maxScale={1.2}>
            {formatHijriDate(hijriDate, language)}
          </Text>
          <Text variant="caption" tone="soft" maxScale={1.3}>
            {formatDate(today, { withYear: true, withWeekday: true })}
          </Text>
        </View>
        <Divider />
        {upcomingDay && (
          <View>
            <Text variant="caption" tone="soft" maxScale={1.3}>
              {joinDetails(
                getDaysLeft(upcomingDay).count > 0 && t('calendar.upcoming'),
                getDaysLeft(upcomingDay).text,
              )}
            </Text>
            <Text variant="heading" maxScale={1.3}>
              {t(`prayer:religiousDays.${upcomingDay.id}`)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 20,
    rowGap: 8,
  },
  details: { flexGrow: 1, flexBasis: 156, gap: 8 },
});

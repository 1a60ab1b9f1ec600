import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  getDayOfMonth,
  getMonthStart,
  getWeekday,
  type IsoDate,
  listMonthDates,
} from '../../domain/dates';
import { listReligiousDaysBetween } from '../../domain/hijri/religiousDays';
import { toZonedDate } from '../../domain/prayer/timeZone';
import { type PrayerDay, TIME_NAMES } from '../../domain/prayer/types';
import type { NamedRegion } from '../../domain/regions/types';
import { formatRegionName } from '../../i18n/prayerFormat';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectPrayerDays, selectRegion } from '../../state/prayer/selectors';
import { Pager } from '../../ui/Pager';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { ListAd } from '../shared/ListAd';
import { MissingTimes } from '../shared/prayer/MissingTimes';
import { TimesTableHeader, TimesTableRow } from '../shared/prayer/TimesTable';
import { useNow } from '../shared/useNow';
import { ProvinceCalendarNote } from './ProvinceCalendarNote';

/** The table opens with this many rows above today's. */
const PRECEDING_ROW_COUNT = 2;

export function MonthTimesScreen() {
  const { t } = useTranslation('prayer');
  const region = useAppSelector(selectRegion);
  if (region) return <RegionMonths region={region} />;
  return (
    <StackScreen title={t('month.title')}>
      <ScrollContent>
        <MissingTimes />
      </ScrollContent>
    </StackScreen>
  );
}

function useHasTimes(date: IsoDate): boolean {
  return useAppSelector((state) => selectPrayerDays(state, date, 1).length > 0);
}

function RegionMonths({ region }: { region: NamedRegion }) {
  const { t } = useTranslation('prayer');
  const { language, formatMonth, joinDetails } = useFormat();
  const today = toZonedDate(useNow(), region.tz);
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const days = useAppSelector((state) =>
    selectPrayerDays(state, monthStart, listMonthDates(monthStart).length),
  );
  const hasPreviousMonth = useHasTimes(addDays(monthStart, -1));
  const hasNextMonth = useHasTimes(getMonthStart(monthStart, 1));
  const sources = [...new Set(days.map(({ source }) => source))];

  const toolbar = (
    <Pager
      previous={{
        label: t('month.previous'),
        value: hasPreviousMonth ? getMonthStart(monthStart, -1) : undefined,
      }}
      next={{ label: t('month.next'), value: hasNextMonth ? getMonthStart(monthStart, 1) : undefined }}
      onChange={setMonthStart}
    >
      <View aria-live="polite">
        <Text variant="heading" size={16} maxScale={1.3} centered>
          {formatMonth(monthStart, { withYear: true })}
        </Text>
        <Text variant="caption" tone="soft" maxScale={1.2} centered>
          {joinDetails(...sources.map((source) => t(`source.${source}`)))}
        </Text>
      </View>
    </Pager>
  );
  return (
    <StackScreen title={t('month.title')} subtitle={formatRegionName(region, language)} toolbar={toolbar}>
      {days.length > 0 ? (
        <MonthTable
          key={monthStart}
          region={region}
          days={days}
          today={today}
          marksComputedRows={sources.length > 1}
        />
      ) : (
        <ScrollContent>
          <MissingTimes />
        </ScrollContent>
      )}
    </StackScreen>
  );
}

interface MonthTableProps {
  region: NamedRegion;
  days: readonly PrayerDay[];
  today: IsoDate;
  marksComputedRows: boolean;
}

function MonthTable({ region, days, today, marksComputedRows }: MonthTableProps) {
  const { t } = useTranslation('prayer');
  const { formatDigits, formatWeekday, joinDetails } = useFormat();
  const columns = TIME_NAMES.map((name) => ({ name, label: t(`times.${name}`) }));
  const todayIndex = days.findIndex(({ date }) => date === today);
  return (
    <>
      <View style={styles.header}>
        <TimesTableHeader columns={columns} />
      </View>
      <FlashList
        tabIndex={0}
        data={days}
        keyExtractor={({ date }) => date}
        initialScrollIndex={Math.max(0, todayIndex - PRECEDING_ROW_COUNT)}
        contentContainerStyle={styles.list}
        renderItem={({ item: day }) => (
          <TimesTableRow
            columns={columns}
            day={day}
            title={formatDigits(getDayOfMonth(day.date))}
            subtitle={formatWeekday(getWeekday(day.date), 'short')}
            note={joinDetails(
              ...listReligiousDaysBetween(day.date, day.date).map(({ id }) => t(`religiousDays.${id}`)),
              marksComputedRows && day.source === 'computed' && t('source.computed'),
            )}
            isToday={day.date === today}
          />
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <ProvinceCalendarNote region={region} />
            <ListAd />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8, paddingTop: 12 },
  list: { paddingHorizontal: 8, paddingBottom: 20 },
  footer: { gap: 12, paddingTop: 8 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, getWeekday, type IsoDate } from '../../../domain/dates';
import { type HijriMonth, toCivilDate, toHijri } from '../../../domain/hijri/calendar';
import { listReligiousDaysBetween } from '../../../domain/hijri/religiousDays';
import type { PrayerDay } from '../../../domain/prayer/types';
import { formatHijriMonth } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useIsNarrowLayout } from '../../../ui/windowLayout';
import { type TimesColumn, TimesTableHeader, TimesTableRow } from '../../shared/prayer/TimesTable';

/** Earlier days start collapsed, so that today's row is on the first screen. */
const VISIBLE_PAST_DAY_COUNT = 2;

interface RamadanTableProps {
  month: HijriMonth;
  days: readonly PrayerDay[];
  today: IsoDate;
}

export function RamadanTable({ month, days, today }: RamadanTableProps) {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language, formatDate, formatDigits, formatWeekday, joinDetails } = useFormat();
  const isNarrow = useIsNarrowLayout();
  const [isExpanded, setExpanded] = useState(false);
  const visibleDays = days.filter(
    ({ date }) => isExpanded || date >= addDays(today, -VISIBLE_PAST_DAY_COUNT),
  );
  const source = days.some((day) => day.source === 'computed') ? 'computed' : 'official';
  const firstDate = toCivilDate({ ...month, day: 1 });
  const qadr = listReligiousDaysBetween(firstDate, addDays(firstDate, 29)).find(({ id }) => id === 'qadr');
  const columns: TimesColumn[] = [
    { name: 'imsak', label: t('ramadan.suhoor') },
    { name: 'maghrib', label: t('ramadan.iftar') },
  ];

  return (
    <View>
      <Text role="heading" variant="caption" tone="soft" maxScale={1.3} centered>
        {joinDetails(formatHijriMonth(month, language), t(`prayer:source.${source}`))}
      </Text>
      {visibleDays.length < days.length && (
        <Button
          variant="plain"
          icon="chevron-up"
          label={t('ramadan.showPastDays')}
          onPress={() => setExpanded(true)}
        />
      )}
      <TimesTableHeader columns={columns} />
      {visibleDays.map((day) => (
        <TimesTableRow
          key={day.date}
          columns={columns}
          day={day}
          title={formatDigits(toHijri(day.date).day)}
          subtitle={joinDetails(
            formatDate(day.date),
            !isNarrow && formatWeekday(getWeekday(day.date), 'short'),
          )}
          note={day.date === qadr?.date ? t('prayer:religiousDays.qadr') : undefined}
          isToday={day.date === today}
        />
      ))}
    </View>
  );
}

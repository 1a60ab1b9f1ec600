import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PrayerDay, TimeName } from '../../../domain/prayer/types';
import { useFormat } from '../../../i18n/useFormat';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useColors, useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { useColumnWidth, useIsNarrowLayout } from '../../../ui/windowLayout';

/** The window width that one column needs at the default text size, margins included. */
const BASE_COLUMN_WIDTH = 47;
const MAX_TEXT_SCALE = 1.4;
const NARROW_TIMES_PER_LINE = 3;

export interface TimesColumn {
  name: TimeName;
  label: string;
}

/** Text grows with the system size while the columns fit. With large text the times wrap onto a second line. */
function useTableLayout(columns: readonly TimesColumn[]) {
  const width = useColumnWidth();
  const timesPerLine = useIsNarrowLayout() ? Math.min(columns.length, NARROW_TIMES_PER_LINE) : columns.length;
  return {
    maxScale: Math.min(MAX_TEXT_SCALE, width / (timesPerLine + 1) / BASE_COLUMN_WIDTH),
    timesStyle: [styles.times, { flex: timesPerLine }],
    timeStyle: { flexGrow: 1, flexBasis: `${Math.floor(100 / timesPerLine)}%` as const },
  };
}

/** Hidden from screen readers, because each row's label names its columns. */
export function TimesTableHeader({ columns }: { columns: readonly TimesColumn[] }) {
  const { t } = useTranslation('prayer');
  const { maxScale, timesStyle, timeStyle } = useTableLayout(columns);
  const textProps = {
    variant: 'label',
    size: 12,
    tone: 'action',
    maxScale,
    numberOfLines: 1,
    centered: true,
  } as const;
  return (
    <View aria-hidden style={[styles.cells, styles.header]}>
      <Text {...textProps} style={styles.dateCell}>
        {t('table.date')}
      </Text>
      <View style={timesStyle}>
        {columns.map(({ name, label }) => (
          <Text key={name} {...textProps} style={timeStyle}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TimesTableRowProps {
  columns: readonly TimesColumn[];
  day: PrayerDay;
  /** The two lines of the first cell, such as the day's number and its weekday. */
  title: string;
  subtitle: string;
  /** A line below the times, such as a holy night's name. */
  note?: string;
  isToday: boolean;
}

/** One day on a paper sheet. */
export function TimesTableRow({ columns, day, title, subtitle, note, isToday }: TimesTableRowProps) {
  const { t } = useTranslation('prayer');
  const { formatDate, formatTime } = useFormat();
  const { palette } = useTheme();
  const colors = useColors();
  const { maxScale, timesStyle, timeStyle } = useTableLayout(columns);
  const tone = isToday ? 'onAction' : 'text';
  const noteTone = isToday ? 'onAction' : 'mark';
  const labelParts = [
    isToday && t('table.today'),
    formatDate(day.date, { withWeekday: true }),
    note,
    ...columns.map(({ name, label }) => `${label} ${formatTime(day[name])}`),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      testID={`times-row-${day.date}`}
      style={[styles.row, { backgroundColor: isToday ? colors.action : palette.card }]}
    >
      <View style={styles.cells}>
        <View style={styles.dateCell}>
          <Text variant="heading" tone={tone} maxScale={maxScale} centered>
            {title}
          </Text>
          <Text
            variant="caption"
            size={11}
            tone={isToday ? 'onAction' : 'soft'}
            maxScale={maxScale}
            centered
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        </View>
        <View style={timesStyle}>
          {columns.map(({ name }) => (
            <Text
              key={name}
              variant={isToday ? 'label' : 'body'}
              size={columns.length > 3 ? 13 : 16}
              tone={tone}
              maxScale={maxScale}
              centered
              style={timeStyle}
            >
              {formatTime(day[name])}
            </Text>
          ))}
        </View>
      </View>
      {note ? (
        <View style={styles.note}>
          <Icon name="star-crescent" size={13} color={colors[noteTone]} />
          <Text variant="label" size={12} tone={noteTone} maxScale={MAX_TEXT_SCALE} style={styles.noteText}>
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 8, paddingEnd: 4 },
  row: { borderRadius: RADIUS.chip, marginBottom: 4, paddingVertical: 4, paddingEnd: 4 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  dateCell: { flex: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap' },
  subtitle: { marginTop: -4 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingBottom: 4,
  },
  noteText: { flexShrink: 1 },
});

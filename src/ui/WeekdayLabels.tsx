import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { WEEKDAYS_FROM_MONDAY } from '../domain/dates';
import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';

type WeekdayLabelsProps = Pick<ComponentProps<typeof Text>, 'variant' | 'size' | 'maxScale' | 'tone'>;

/** The seven column headings of a month grid, for a parent that lays them out in a row. */
export function WeekdayLabels(textProps: WeekdayLabelsProps) {
  const { formatWeekday } = useFormat();
  return WEEKDAYS_FROM_MONDAY.map((weekday) => (
    <Text key={weekday} {...textProps} centered style={styles.label}>
      {formatWeekday(weekday, 'short')}
    </Text>
  ));
}

const styles = StyleSheet.create({ label: { flex: 1 } });

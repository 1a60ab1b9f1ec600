import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  DAY_PRESET_NAMES,
  DAY_PRESETS,
  findDayPreset,
  sortDays,
} from '../../../domain/notifications/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { RADIUS } from '../../../ui/theme/tokens';

// The narrowest window in which seven 44-point targets fit one row, using most of the card's padding.
const SINGLE_ROW_MIN_WIDTH = 360;

interface DaysFieldProps {
  days: readonly number[];
  hasError: boolean;
  onChange(days: number[]): void;
}

export function DaysField({ days, hasError, onChange }: DaysFieldProps) {
  const { t } = useTranslation('notifications');
  const { formatWeekday } = useFormat();
  const hasTwoRows = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH;
  const selectedPreset = findDayPreset(days);

  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : sortDays([...days, day]));
  }

  return (
    <View role="group" aria-label={t('editor.daysField')} style={styles.field}>
      <Text variant="label">{t('editor.daysField')}</Text>
      <View style={hasTwoRows ? styles.rows : styles.singleRow}>
        {DAY_PRESETS.everyDay.map((day) => (
          <Chip
            key={day}
            compact
            label={formatWeekday(day, 'short')}
            aria-label={formatWeekday(day)}
            selected={days.includes(day)}
            onPress={() => toggleDay(day)}
            style={[styles.day, hasTwoRows && styles.wideDay]}
          />
        ))}
      </View>
      <View style={styles.rows}>
        {DAY_PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            compact
            label={t(`dayPresets.${name}`)}
            selected={name === selectedPreset}
            onPress={() => onChange(name === selectedPreset ? [] : DAY_PRESETS[name])}
            style={styles.preset}
          />
        ))}
      </View>
      {hasError && (
        <Text role="alert" variant="caption" tone="danger">
          {t('editor.errors.daysMissing')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  singleRow: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 320, gap: 2 },
  day: { flexGrow: 1, paddingHorizontal: 0, borderRadius: RADIUS.chip },
  wideDay: { flexBasis: '22%' },
  preset: { flexGrow: 1, borderRadius: RADIUS.chip },
});

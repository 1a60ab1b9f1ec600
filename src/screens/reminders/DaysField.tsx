import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_PRESET_NAMES, DAY_PRESETS, findDayPreset, sortDays } from '../../domain/notifications/schedule';
import { useFormat } from '../../i18n/useFormat';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';

interface DaysFieldProps {
  days: readonly number[];
  hasError: boolean;
  onChange(days: number[]): void;
}

export function DaysField({ days, hasError, onChange }: DaysFieldProps) {
  const { t } = useTranslation('notifications');
  const { formatWeekday } = useFormat();
  const selectedPreset = findDayPreset(days);

  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : sortDays([...days, day]));
  }

  return (
    <View role="group" aria-label={t('editor.daysField')} style={styles.field}>
      <Text variant="label">{t('editor.daysField')}</Text>
      <View style={styles.days}>
        {DAY_PRESETS.everyDay.map((day) => (
          <Chip
            key={day}
            compact
            label={formatWeekday(day, 'short')}
            aria-label={formatWeekday(day)}
            selected={days.includes(day)}
            onPress={() => toggleDay(day)}
            style={styles.day}
          />
        ))}
      </View>
      <View style={styles.presets}>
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
  // Seven 44-point targets fit one line from a screen width of 360 only by using the card's padding.
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2, marginHorizontal: -12 },
  day: { paddingHorizontal: 2 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  preset: { flexGrow: 1 },
});

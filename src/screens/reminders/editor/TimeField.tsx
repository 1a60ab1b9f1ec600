import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReminderFields } from '../../../domain/notifications/records';
import { getNextOccurrence } from '../../../domain/notifications/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { AccentCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { Touchable } from '../../../ui/Touchable';
import { TimePickerDialog } from '../TimePickerDialog';
import { useScheduleClock } from '../useScheduleClock';

/** The time, and when it fires next. Pressing it opens the picker. */
export function TimeField({
  reminder,
  onChange,
}: {
  reminder: ReminderFields;
  onChange(time: string): void;
}) {
  const { t } = useTranslation('notifications');
  const { formatTime, joinDetails } = useFormat();
  const { palette } = useTheme();
  const { now, timeZone, formatDay, formatTimeLeft } = useScheduleClock();
  const [isPickerOpen, setPickerOpen] = useState(false);

  function describeNextOccurrence(): string {
    if (!reminder.enabled) return t('editor.disabled');
    if (reminder.days.length === 0) return t('editor.noDays');
    const timestamp = getNextOccurrence(reminder, timeZone, now);
    return joinDetails(formatDay(timestamp), t('inDuration', { duration: formatTimeLeft(timestamp) }));
  }

  return (
    <>
      <Touchable onPress={() => setPickerOpen(true)}>
        <AccentCard style={styles.card}>
          <View style={styles.caption}>
            <Icon name="clock-edit-outline" size={18} color={palette.bead} />
            <Text variant="label" maxScale={1.3}>
              {t('editor.changeTime')}
            </Text>
          </View>
          <Text variant="display">{formatTime(reminder.time)}</Text>
          <Text testID="next-occurrence" size={13.5} tone="soft" maxScale={1.3} centered>
            {describeNextOccurrence()}
          </Text>
        </AccentCard>
      </Touchable>
      {isPickerOpen && (
        <TimePickerDialog
          initialTime={reminder.time}
          onSelect={onChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

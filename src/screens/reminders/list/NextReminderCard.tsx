import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reminder } from '../../../domain/notifications/records';
import { getNextOccurrence } from '../../../domain/notifications/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { AccentCard } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { IconMedallion } from '../IconMedallion';
import { useScheduleClock } from '../useScheduleClock';

/** Renders nothing if no record is enabled. */
export function NextReminderCard({ records }: { records: readonly Reminder[] }) {
  const { t } = useTranslation('notifications');
  const { formatTime, joinDetails } = useFormat();
  const { now, timeZone, formatDay, formatTimeLeft } = useScheduleClock();
  const [next] = useMemo(
    () =>
      records
        .filter(({ enabled }) => enabled)
        .map((record) => ({ ...record, timestamp: getNextOccurrence(record, timeZone, now) }))
        .sort((a, b) => a.timestamp - b.timestamp),
    [records, timeZone, now],
  );
  if (!next) return null;
  return (
    <AccentCard testID="next-reminder" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" tone="soft" maxScale={1.3}>
          {joinDetails(t('list.next'), t('inDuration', { duration: formatTimeLeft(next.timestamp) }))}
        </Text>
        <Text variant="figure" maxScale={1.1} numberOfLines={2}>
          {next.title}
        </Text>
        <Text maxScale={1.3}>{`${formatDay(next.timestamp)} ${formatTime(next.time)}`}</Text>
      </View>
      <IconMedallion icon="bell-ring-outline" />
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 4 },
});

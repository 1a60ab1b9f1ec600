import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPrayerNotifications } from '../../domain/notifications/candidates';
import type { PrayerAlertFields } from '../../domain/notifications/records';
import { getTriggerTimestamp } from '../../domain/notifications/schedule';
import { toZonedTime } from '../../domain/prayer/timeZone';
import { useFormat } from '../../i18n/useFormat';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../state/hooks';
import { selectPlanInput } from '../../state/notifications/planInput';
import type { RootState } from '../../state/types';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useScheduleClock } from './useScheduleClock';

function selectPreview(state: RootState, now: number, timeZone: string, alert?: PrayerAlertFields) {
  const input = selectPlanInput(state, now, timeZone);
  return listPrayerNotifications(alert ? { ...input, prayerAlerts: [alert] } : input, 1)
    .map(({ title, body, trigger }) => ({ title, body, timestamp: getTriggerTimestamp(trigger, now) }))
    .find(({ timestamp }) => timestamp > now);
}

/** The next notification of `alert`, or of any prayer. Renders nothing if there is none. */
export function NotificationPreview({ alert }: { alert?: PrayerAlertFields }) {
  const { t } = useTranslation(['notifications', 'common']);
  const { formatTime, joinDetails } = useFormat();
  const { now, timeZone, formatDay } = useScheduleClock();
  const preview = useAppSelector((state) => selectPreview(state, now, timeZone, alert), shallowEqual);
  if (!preview) return null;
  const time = formatTime(toZonedTime(preview.timestamp, timeZone));
  return (
    <Card role="group" aria-label={t('adhan.preview')} style={styles.card}>
      <IconTile name="beads" />
      <View style={styles.texts}>
        <Text variant="caption" tone="soft" maxScale={1.2}>
          {joinDetails(t('common:appName'), `${formatDay(preview.timestamp)} ${time}`)}
        </Text>
        <Text variant="heading" size={14} maxScale={1.2}>
          {preview.title}
        </Text>
        <Text variant="caption" maxScale={1.2}>
          {preview.body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  texts: { flex: 1 },
});

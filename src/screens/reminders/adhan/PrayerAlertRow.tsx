import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertMode, PrayerAlertFields } from '../../../domain/notifications/records';
import { formatOffset } from '../../../i18n/scheduleFormat';
import { useFormat } from '../../../i18n/useFormat';
import type { IconName } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { PrayerAlertDialog } from './PrayerAlertDialog';

const MODE_ICONS: Record<AlertMode, IconName> = {
  adhan: 'mosque',
  notification: 'bell-outline',
  off: 'bell-off-outline',
};

/** `time` is today's HH:mm, if it is known. */
export function PrayerAlertRow({ alert, time }: { alert: PrayerAlertFields; time: string | undefined }) {
  const { t } = useTranslation(['notifications', 'prayer']);
  const { language, formatTime, joinDetails } = useFormat();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const { id, mode, offsetMinutes, beforeEndMinutes } = alert;
  const summaryLines = [
    joinDetails(t(`adhan.modes.${mode}`), mode !== 'off' && formatOffset(offsetMinutes, language)),
  ];
  if (beforeEndMinutes > 0) {
    summaryLines.push(t('adhan.beforeEndSummary', { duration: t('minutes', { count: beforeEndMinutes }) }));
  }
  return (
    <>
      <Row
        testID={`prayer-alert-${id}`}
        icon={MODE_ICONS[mode]}
        title={joinDetails(t(`prayer:prayers.${id}`), time && formatTime(time))}
        subtitle={summaryLines.join('\n')}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && <PrayerAlertDialog initialAlert={alert} onClose={() => setDialogOpen(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailyAlertFields } from '../../../domain/notifications/records';
import { useFormat } from '../../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { dailyAlerts } from '../../../state/notifications/records';
import { selectDailyAlerts } from '../../../state/notifications/selectors';
import { DividedList } from '../../../ui/Divider';
import { Row } from '../../../ui/Row';
import { Switch } from '../../../ui/Switch';
import { TimePickerDialog } from '../TimePickerDialog';

export function DailyAlertRows() {
  const alerts = useAppSelector(selectDailyAlerts);
  return (
    <DividedList>
      {alerts.map((alert) => (
        <DailyAlertRow key={alert.id} alert={alert} />
      ))}
    </DividedList>
  );
}

function DailyAlertRow({ alert }: { alert: DailyAlertFields }) {
  const { t } = useTranslation('notifications');
  const { formatTime, joinDetails } = useFormat();
  const dispatch = useAppDispatch();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const title = t(`daily.${alert.id}`);
  return (
    <>
      <Row
        icon={alert.id === 'verse' ? 'book-open-page-variant' : 'format-quote-close'}
        title={title}
        subtitle={joinDetails(formatTime(alert.time), t('editor.changeTime'))}
        onPress={() => setPickerOpen(true)}
        control={
          <Switch
            label={title}
            value={alert.enabled}
            onChange={(enabled) => dispatch(dailyAlerts.saveRecord({ ...alert, enabled }))}
          />
        }
      />
      {isPickerOpen && (
        <TimePickerDialog
          initialTime={alert.time}
          onSelect={(time) => dispatch(dailyAlerts.saveRecord({ ...alert, time, enabled: true }))}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { hasAdhanRecording } from '../../../content/adhan';
import {
  ALERT_MODES,
  BEFORE_END_MINUTES_RANGE,
  getAdjacentOffset,
  OFFSET_MINUTES_RANGE,
  type PrayerAlertFields,
} from '../../../domain/notifications/records';
import { formatOffset } from '../../../i18n/scheduleFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useAppDispatch } from '../../../state/hooks';
import { prayerAlerts } from '../../../state/notifications/records';
import { Button } from '../../../ui/Button';
import { ChipGroup } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { Divider } from '../../../ui/Divider';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { NotificationPreview } from '../NotificationPreview';
import { ListenButton } from './ListenButton';

interface PrayerAlertDialogProps {
  initialAlert: PrayerAlertFields;
  onClose(): void;
}

export function PrayerAlertDialog({ initialAlert, onClose }: PrayerAlertDialogProps) {
  const { t } = useTranslation(['notifications', 'prayer', 'common']);
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const [alert, setAlert] = useState(initialAlert);
  const { id, mode, offsetMinutes, beforeEndMinutes } = alert;
  const beforeEndLabel = t(id === 'imsak' ? 'adhan.beforeSunriseField' : 'adhan.beforeEndField');

  function saveAlert(): void {
    if (!shallowEqual(alert, initialAlert)) dispatch(prayerAlerts.saveRecord(alert));
    onClose();
  }

  return (
    <Dialog
      ignoresBackdrop
      title={t(`prayer:prayers.${id}`)}
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="save" label={t('common:save')} onPress={saveAlert} />,
      ]}
    >
      <ChipGroup
        label={t('adhan.modeField')}
        options={ALERT_MODES.map((value) => ({ value, label: t(`adhan.modes.${value}`) }))}
        value={mode}
        onChange={(value) => setAlert({ ...alert, mode: value })}
      />
      {mode !== 'off' && (
        <>
          <Text variant="label">{t('adhan.offsetField')}</Text>
          <Stepper
            label={t('adhan.offsetField')}
            range={OFFSET_MINUTES_RANGE}
            value={offsetMinutes}
            valueText={formatOffset(offsetMinutes, language)}
            onChange={(value) =>
              setAlert({ ...alert, offsetMinutes: getAdjacentOffset(offsetMinutes, value - offsetMinutes) })
            }
          />
          <NotificationPreview alert={alert} />
        </>
      )}
      {mode === 'adhan' && hasAdhanRecording() && <ListenButton />}
      <Divider />
      <Text variant="label">{beforeEndLabel}</Text>
      <Stepper
        label={beforeEndLabel}
        range={BEFORE_END_MINUTES_RANGE}
        value={beforeEndMinutes}
        valueText={beforeEndMinutes === 0 ? t('adhan.modes.off') : formatOffset(-beforeEndMinutes, language)}
        onChange={(value) => setAlert({ ...alert, beforeEndMinutes: value })}
      />
    </Dialog>
  );
}

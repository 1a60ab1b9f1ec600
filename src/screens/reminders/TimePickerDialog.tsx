import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  joinTime,
  parseTime,
  splitTime,
  type TimeError,
  type TimeOfDay,
} from '../../domain/notifications/timeOfDay';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { FONTS } from '../../ui/theme/tokens';
import { HourDial, MinuteDial } from './TimeDials';

const TIME_UNITS = ['hour', 'minute'] as const;

interface TimePickerDialogProps {
  /** HH:mm, as is the selected time. */
  initialTime: string;
  onSelect(time: string): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

/** The platform pickers follow the system's language and digits, not the app's. */
export function TimePickerDialog({ initialTime, onSelect, onClose }: TimePickerDialogProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const { formatTime } = useFormat();
  const [text, setText] = useState(formatTime(initialTime));
  const [dialTime, setDialTime] = useState(splitTime(initialTime));
  const [unit, setUnit] = useState<keyof TimeOfDay>('hour');
  const [error, setError] = useState<TimeError | null>(null);

  function changeText(nextText: string): void {
    const result = parseTime(nextText);
    if (result.ok) setDialTime(splitTime(result.time));
    setText(nextText);
    setError(null);
  }

  function changeTime(changes: Partial<TimeOfDay>): void {
    Keyboard.dismiss();
    changeText(formatTime(joinTime({ ...dialTime, ...changes })));
  }

  function submitTime(): void {
    const result = parseTime(text);
    if (!result.ok) return setError(result.error);
    onSelect(result.time);
    onClose();
  }

  return (
    <Dialog
      ignoresBackdrop
      title={t('timePicker.title')}
      onClose={onClose}
      actions={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button key="confirm" label={t('confirm')} onPress={submitTime} />,
      ]}
    >
      <TextField
        selectTextOnFocus
        label={t('timePicker.field')}
        inputMode="decimal"
        value={text}
        error={error && t(`timePicker.errors.${error}`)}
        onChangeText={changeText}
        onSubmitEditing={submitTime}
        style={styles.input}
      />
      <ChipGroup
        label={t('timePicker.unit')}
        options={TIME_UNITS.map((value) => ({ value, label: t(`timePicker.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      {unit === 'hour' ? (
        <HourDial
          hour={dialTime.hour}
          onChange={(hour) => changeTime({ hour })}
          onComplete={() => setUnit('minute')}
        />
      ) : (
        <MinuteDial minute={dialTime.minute} onChange={(minute) => changeTime({ minute })} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.light, fontSize: 40, textAlign: 'center', paddingVertical: 4 },
});

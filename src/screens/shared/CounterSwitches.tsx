import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { DividedList } from '../../ui/Divider';
import { SwitchRow } from '../../ui/Switch';

const SETTING_NAMES = [
  'vibrateOnTap',
  'vibrateOnLap',
  'vibrateOnTarget',
  'clickSound',
  'tremorGuard',
] as const;

/** The counter's vibration, sound and tremor settings. */
export function CounterSwitches() {
  const { t } = useTranslation('counter');
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <DividedList>
      {SETTING_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`options.${name}`)}
          subtitle={name === 'tremorGuard' ? t('options.tremorGuardHint') : undefined}
          value={settings[name]}
          onChange={(value) => dispatch(settingsChanged({ [name]: value }))}
        />
      ))}
    </DividedList>
  );
}

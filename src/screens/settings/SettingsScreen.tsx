import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings';
import { Card, ListCard } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { StackScreen } from '../../ui/StackScreen';
import { SwitchRow } from '../../ui/Switch';
import { AccentChoice, LanguageChoice, ThemeChoice } from '../shared/AppearanceChoices';
import { CounterSwitches } from '../shared/CounterSwitches';
import { LabelledSetting } from './LabelledSetting';
import { ReadingSettingsCard } from './ReadingSettingsCard';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isVolumeCountOn = useAppSelector((state) => state.settings.volumeCount);
  return (
    <StackScreen title={t('title')}>
      <ScrollContent testID="settings-screen">
        <SectionHeader title={t('appearance')} />
        <Card>
          <LabelledSetting label={t('language')}>
            <LanguageChoice />
          </LabelledSetting>
          <LabelledSetting label={t('theme')}>
            <ThemeChoice />
          </LabelledSetting>
          <LabelledSetting label={t('accent')}>
            <AccentChoice />
          </LabelledSetting>
        </Card>
        <SectionHeader title={t('reading')} />
        <ReadingSettingsCard />
        <SectionHeader title={t('counter')} />
        <ListCard>
          <SwitchRow
            title={t('volumeCount')}
            subtitle={t('volumeCountHint')}
            value={isVolumeCountOn}
            onChange={(volumeCount) => dispatch(settingsChanged({ volumeCount }))}
          />
          <CounterSwitches />
        </ListCard>
      </ScrollContent>
    </StackScreen>
  );
}

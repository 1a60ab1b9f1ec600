import { useTranslation } from 'react-i18next';
import { hasAdhanRecording } from '../../../content/adhan';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { settingsChanged } from '../../../state/settings';
import { AccentCard } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { StyleSheet, View } from 'react-native';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { ListenButton } from './ListenButton';
import { IconMedallion } from '../IconMedallion';

export function AdhanSoundCard() {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => state.settings.adhanMuted);
  return (
    <AccentCard>
      <View style={styles.header}>
        <IconMedallion icon={isMuted ? 'volume-off' : 'mosque'} />
        <View style={styles.setting}>
          <Row
            title={t('adhan.sound')}
            subtitle={t(isMuted ? 'adhan.soundOff' : 'adhan.soundOn')}
            control={
              <Switch
                label={t('adhan.sound')}
                value={!isMuted}
                onChange={(isOn) => dispatch(settingsChanged({ adhanMuted: !isOn }))}
              />
            }
          />
        </View>
      </View>
      {hasAdhanRecording() ? <ListenButton /> : <Text variant="caption">{t('adhan.noRecording')}</Text>}
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
  },
  setting: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});

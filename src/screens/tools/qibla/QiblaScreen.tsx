import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_RELIABLE_DISTANCE_KM } from '../../../domain/qibla/compass';
import { getKaabaDistanceKm, getQiblaBearing } from '../../../domain/qibla/direction';
import { formatRegionName } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectRegion } from '../../../state/prayer/selectors';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ScrollContent } from '../../../ui/ScrollContent';
import { StackScreen } from '../../../ui/StackScreen';
import { Text } from '../../../ui/Text';
import type { ScreenProps } from '../../routes';
import { HeroScreen } from '../HeroScreen';
import { Compass } from './Compass';
import { QiblaClockCard } from './QiblaClockCard';

export function QiblaScreen({ navigation }: ScreenProps<'Qibla'>) {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language } = useFormat();
  const region = useAppSelector(selectRegion);
  const [compassKey, setCompassKey] = useState(0);
  const openRegionPicker = () => navigation.navigate('RegionPicker');

  if (!region || getKaabaDistanceKm(region) < MIN_RELIABLE_DISTANCE_KM) {
    const cause = region ? 'nearKaaba' : 'noRegion';
    return (
      <StackScreen title={t('qibla.title')}>
        <ScrollContent>
          <EmptyState icon="compass" title={t(`qibla.${cause}.title`)} message={t(`qibla.${cause}.message`)}>
            <Button
              label={t(region ? 'qibla.changeRegion' : 'prayer:missing.chooseRegion')}
              onPress={openRegionPicker}
            />
          </EmptyState>
        </ScrollContent>
      </StackScreen>
    );
  }

  const bearing = getQiblaBearing(region);
  const figures = [
    { label: t('qibla.bearing'), value: t('qibla.degrees', { degrees: bearing }) },
    { label: t('qibla.distance'), value: t('qibla.kilometres', { distance: getKaabaDistanceKm(region) }) },
  ];
  return (
    <HeroScreen
      title={t('qibla.title')}
      subtitle={formatRegionName(region, language)}
      actions={
        <Button iconOnly icon="map-marker" label={t('qibla.changeRegion')} onPress={openRegionPicker} />
      }
      hero={
        <Compass
          key={compassKey}
          bearing={bearing}
          onPermissionGranted={() => setCompassKey(compassKey + 1)}
        />
      }
    >
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <Card key={label} accessible style={styles.figure}>
            <Text variant="caption" tone="soft" centered>
              {label}
            </Text>
            <Text variant="figure" centered>
              {value}
            </Text>
          </Card>
        ))}
      </View>
      <QiblaClockCard region={region} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  figure: { flexGrow: 1, minWidth: '45%', gap: 0, paddingVertical: 12 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRegionName } from '../../i18n/prayerFormat';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectRegion } from '../../state/prayer/selectors';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { TimesStrip } from '../shared/prayer/TimesStrip';
import { useDayOverview } from '../shared/prayer/useDayOverview';
import { useLocateDevice } from '../shared/prayer/useLocateDevice';
import { useNow } from '../shared/useNow';

export function LocationStep() {
  const { t } = useTranslation('prayer');
  const { language } = useFormat();
  const navigation = useNavigation();
  const region = useAppSelector(selectRegion);
  const overview = useDayOverview(useNow());
  const { isLocating, startLocating } = useLocateDevice((failure) => {
    if (failure) navigation.navigate('RegionPicker', { failure });
  });
  const openPicker = () => navigation.navigate('RegionPicker');

  if (!region) {
    return (
      <Card>
        <Button icon="crosshairs-gps" label={t('picker.locate')} busy={isLocating} onPress={startLocating} />
        <Button
          variant="secondary"
          icon="format-list-bulleted"
          label={t('onboarding.chooseFromList')}
          onPress={openPicker}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      <Row icon="map-marker-check" title={formatRegionName(region, language)} onPress={openPicker} />
      {overview && (
        <View style={styles.times}>
          <TimesStrip day={overview.day} currentName={overview.currentName} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ times: { marginHorizontal: -8, paddingTop: 12, paddingBottom: 8 } });

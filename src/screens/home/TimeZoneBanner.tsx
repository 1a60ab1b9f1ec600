import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRegionName } from '../../i18n/prayerFormat';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/context';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { confirmRegion } from '../../state/prayer/regionActions';
import { selectHasTimeZoneChanged, selectRegion } from '../../state/prayer/selectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Asks whether the user has travelled when the device's time zone changes. */
export function TimeZoneBanner() {
  const { t } = useTranslation('prayer');
  const { language } = useFormat();
  const { clock, lifecycle } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deviceTimeZone = useSyncExternalStore(lifecycle.subscribe, clock.getTimeZone);
  const region = useAppSelector(selectRegion);
  const hasChanged = useAppSelector((state) => selectHasTimeZoneChanged(state, deviceTimeZone));
  if (!region || !hasChanged) return null;
  return (
    <Banner
      testID="time-zone-banner"
      icon="airplane"
      message={t('home.timeZone.question', { region: formatRegionName(region, language) })}
    >
      <Button variant="plain" label={t('home.timeZone.keep')} onPress={() => dispatch(confirmRegion())} />
      <Button
        variant="plain"
        label={t('home.timeZone.change')}
        onPress={() => navigation.navigate('RegionPicker')}
      />
    </Banner>
  );
}

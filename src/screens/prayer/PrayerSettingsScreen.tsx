import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toZonedDate } from '../../domain/prayer/timeZone';
import { formatRegionName } from '../../i18n/prayerFormat';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectCalendarId, selectRegion } from '../../state/prayer/selectors';
import { AccentCard, ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import type { ScreenProps } from '../routes';
import { MissingTimes } from '../shared/prayer/MissingTimes';
import { TimesStrip } from '../shared/prayer/TimesStrip';
import { useDayOverview } from '../shared/prayer/useDayOverview';
import { useNow } from '../shared/useNow';
import { CalculationSection } from './CalculationSection';
import { CalendarSection } from './CalendarSection';
import { ProvinceCalendarNote } from './ProvinceCalendarNote';

export function PrayerSettingsScreen({ navigation }: ScreenProps<'PrayerSettings'>) {
  const { t } = useTranslation('prayer');
  const { language } = useFormat();
  const now = useNow();
  const overview = useDayOverview(now);
  const region = useAppSelector(selectRegion);
  const calendarId = useAppSelector(selectCalendarId);
  const isLocated = useAppSelector((state) => state.prayerStatus.deviceRegion !== null);
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent>
        {!region && <MissingTimes />}
        {overview && (
          <AccentCard style={styles.preview}>
            <TimesStrip day={overview.day} currentName={overview.currentName} />
          </AccentCard>
        )}
        <ListCard>
          {region && (
            <Row
              icon="map-marker"
              title={formatRegionName(region, language)}
              subtitle={t(isLocated ? 'settings.located' : 'settings.listed')}
              onPress={() => navigation.navigate('RegionPicker')}
            />
          )}
          <Row
            icon="volume-high"
            title={t('settings.adhan')}
            onPress={() => navigation.navigate('AdhanSettings')}
          />
        </ListCard>
        {region && <CalculationSection region={region} />}
        {region && calendarId !== null && (
          <>
            <CalendarSection key={calendarId} today={toZonedDate(now, region.tz)} />
            <ProvinceCalendarNote region={region} />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ preview: { padding: 8 } });

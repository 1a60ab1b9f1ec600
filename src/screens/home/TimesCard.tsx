import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toHijri } from '../../domain/hijri/calendar';
import type { PrayerDay } from '../../domain/prayer/types';
import { formatPrayerTime } from '../../i18n/prayerFormat';
import { useFormat } from '../../i18n/useFormat';
import { Card, ListCard } from '../../ui/Card';
import { IconTile, Row } from '../../ui/Row';
import { MissingTimes } from '../shared/MissingTimes';
import { useDayOverview } from '../shared/useDayOverview';
import { useNow } from '../shared/useNow';

/** Explains a missing countdown, or gives the fast's times in Ramadan. Otherwise renders nothing. */
export function TimesCard() {
  const overview = useDayOverview(useNow());
  if (!overview?.next) {
    return (
      <Card style={styles.missingTimes}>
        <MissingTimes />
      </Card>
    );
  }
  return overview.fastingTime && <FastCard day={overview.fastingTime.day} />;
}

function FastCard({ day }: { day: PrayerDay }) {
  const { t } = useTranslation('prayer');
  const { language, joinDetails } = useFormat();
  const navigation = useNavigation();
  return (
    <ListCard>
      <Row
        leading={<IconTile name="weather-night" size={46} />}
        title={t('home.ramadan.title', { day: toHijri(day.date).day })}
        subtitle={joinDetails(
          `${t('home.ramadan.suhoor')} ${formatPrayerTime(day.imsak, language)}`,
          `${t('home.ramadan.iftar')} ${formatPrayerTime(day.maghrib, language)}`,
        )}
        onPress={() => navigation.navigate('Ramadan')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ missingTimes: { paddingVertical: 0, paddingHorizontal: 4 } });

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toHijri } from '../../domain/hijri/calendar';
import { toZonedDate } from '../../domain/prayer/timeZone';
import type { PrayerDay } from '../../domain/prayer/types';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectRegion } from '../../state/prayer/selectors';
import { Card, ListCard } from '../../ui/Card';
import { IconTile, Row } from '../../ui/Row';
import { useIsShortWindow } from '../../ui/windowLayout';
import { MissingTimes } from '../shared/prayer/MissingTimes';
import { useDayOverview } from '../shared/prayer/useDayOverview';
import { ResumeCard } from '../shared/ResumeCard';
import { useNow } from '../shared/useNow';
import { SequenceCard } from './SequenceCard';

/** The cards for this time of day, and the last dhikr. */
export function PrimaryCards() {
  const now = useNow();
  const overview = useDayOverview(now);
  const isCompact = useIsShortWindow();
  const areTimesMissing = !overview?.next;
  // In both cases the other cards would push the last dhikr off the screen.
  const isResumeFirst = isCompact || areTimesMissing;
  return (
    <>
      {isResumeFirst && <ResumeCard />}
      {areTimesMissing && (
        <Card style={styles.missingTimes}>
          <MissingTimes />
        </Card>
      )}
      {overview?.fastingTime && <FastCard day={overview.fastingTime.day} now={now} />}
      <SequenceCard />
      {!isResumeFirst && <ResumeCard />}
    </>
  );
}

/** The current fast, or from iftar the next one. */
function FastCard({ day, now }: { day: PrayerDay; now: number }) {
  const { t } = useTranslation('prayer');
  const { formatTime, joinDetails } = useFormat();
  const navigation = useNavigation();
  const region = useAppSelector(selectRegion);
  const isTomorrow = region !== null && day.date > toZonedDate(now, region.tz);
  return (
    <ListCard>
      <Row
        leading={<IconTile name="star-crescent" size={46} />}
        title={t(isTomorrow ? 'home.ramadan.tomorrow' : 'home.ramadan.title', { day: toHijri(day.date).day })}
        subtitle={joinDetails(
          `${t('home.ramadan.suhoor')} ${formatTime(day.imsak)}`,
          `${t('home.ramadan.iftar')} ${formatTime(day.maghrib)}`,
        )}
        onPress={() => navigation.navigate('Ramadan')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ missingTimes: { paddingVertical: 0, paddingHorizontal: 4 } });

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RAMADAN } from '../../domain/hijri/calendar';
import { Skyline } from '../../ui/Skyline';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TimesStrip } from '../shared/prayer/TimesStrip';
import { useDayOverview } from '../shared/prayer/useDayOverview';
import { useNow } from '../shared/useNow';
import { Countdown } from './Countdown';
import { HeaderOrnament } from './HeaderOrnament';
import { OccasionBadge } from './OccasionBadge';
import { RegionBar } from './RegionBar';
import { useCurrentDates } from './useCurrentDates';

const SKYLINE_HEIGHT = 96;

export function HomeHeader() {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const now = useNow();
  const overview = useDayOverview(now);
  const { date, hijriDate, occasion } = useCurrentDates(now);
  return (
    <View>
      <RegionBar date={date} hijriDate={hijriDate} />
      {occasion && <OccasionBadge occasion={occasion} />}
      <View style={styles.focalArea}>
        <HeaderOrnament isFestive={occasion !== null || hijriDate.month === RAMADAN} />
        {overview?.next ? <Countdown {...overview} next={overview.next} now={now} /> : <Greeting />}
      </View>
      {overview ? (
        <Touchable
          accessibilityHint={t('month.title')}
          onPress={() => navigation.navigate('MonthTimes')}
          style={styles.times}
        >
          <TimesStrip day={overview.day} currentName={overview.currentName} />
        </Touchable>
      ) : (
        <View style={styles.skyline}>
          <Skyline height={SKYLINE_HEIGHT} />
        </View>
      )}
    </View>
  );
}

/** Takes the countdown's place while there are no times. */
function Greeting() {
  const { t } = useTranslation('prayer');
  return (
    <Text
      aria-label={t('home.greeting')}
      role="heading"
      variant="calligraphy"
      size={38}
      maxScale={1}
      direction="rtl"
      centered
    >
      السَّلَامُ عَلَيْكُمْ
    </Text>
  );
}

const styles = StyleSheet.create({
  focalArea: { minHeight: 104, justifyContent: 'center' },
  times: { marginHorizontal: 12, marginBottom: 16 },
  skyline: { height: SKYLINE_HEIGHT, marginTop: -20 },
});

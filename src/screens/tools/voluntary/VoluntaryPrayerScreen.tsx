import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listVoluntaryPrayers } from '../../../content/voluntaryPrayers';
import type { VoluntaryPrayer } from '../../../domain/prayer/voluntaryPrayer';
import { getTodayWindow } from '../../../domain/prayer/voluntarySchedule';
import { foldText } from '../../../domain/text/normalize';
import { useFormat } from '../../../i18n/useFormat';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { HeroScreen } from '../HeroScreen';
import { useRegionDay } from '../useRegionDay';
import { formatWindow } from './formatWindow';
import { PRAYER_ICONS } from './prayerIcons';
import { SourceCard } from './SourceCard';

function PrayerSummary({ prayer }: { prayer: VoluntaryPrayer }) {
  const { t } = useTranslation('tools');
  const { language, joinDetails } = useFormat();
  const { palette } = useTheme();
  const { now, region, nearbyDays } = useRegionDay();
  const window = region && getTodayWindow(prayer, nearbyDays, region.tz, now);
  return (
    <View style={styles.summary}>
      <Star size={84} stroke={palette.bead}>
        <Icon name={PRAYER_ICONS[prayer.id]} size={34} color={palette.bead} />
      </Star>
      <Text variant="figure" size={20} maxScale={1.2} centered>
        {prayer.rakahs[language]}
      </Text>
      <Text size={14} tone="soft" maxScale={1.4} centered>
        {joinDetails(
          prayer.isRamadanOnly && t('voluntary.ramadanOnly'),
          prayer.window === 'anyPermitted' && t('voluntary.anyTime'),
          window && t('voluntary.todayWindow', { window: formatWindow(window, region.tz, language) }),
        )}
      </Text>
    </View>
  );
}

export function VoluntaryPrayerScreen({ route, navigation }: ScreenProps<'VoluntaryPrayer'>) {
  const { t } = useTranslation('tools');
  const { language } = useFormat();
  const prayer = listVoluntaryPrayers().find(({ id }) => foldText(id) === foldText(route.params.id));
  if (!prayer) return <NotFoundScreen message={t('voluntary.notFound')} />;

  return (
    <HeroScreen title={prayer.name[language]} hero={<PrayerSummary prayer={prayer} />}>
      <Card title={t('voluntary.instructions')}>
        <Text>{prayer.instructions[language]}</Text>
        <Text variant="caption" tone="soft">
          {t('voluntary.school')}
        </Text>
      </Card>
      <SourceCard source={prayer.source} />
      {prayer.note && <Banner icon="information-outline" message={prayer.note[language]} />}
      {prayer.window === 'anyPermitted' && (
        <Button
          variant="secondary"
          icon="timer-sand"
          label={t('kerahat.title')}
          onPress={() => navigation.navigate('Kerahat')}
        />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: 4 } });

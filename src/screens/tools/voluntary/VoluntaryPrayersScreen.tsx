import { useTranslation } from 'react-i18next';
import { listVoluntaryPrayers } from '../../../content/voluntaryPrayers';
import type { VoluntaryPrayer } from '../../../domain/prayer/voluntaryPrayer';
import { getTodayWindow, isWithinWindow } from '../../../domain/prayer/voluntarySchedule';
import { formatRegionName } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { ListCard } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useIsNarrowLayout } from '../../../ui/windowLayout';
import type { ScreenProps } from '../../routes';
import { ListAd } from '../../shared/ListAd';
import { MissingTimes } from '../../shared/prayer/MissingTimes';
import { Badge } from '../Badge';
import { HeroScreen } from '../HeroScreen';
import { useRegionDay } from '../useRegionDay';
import { formatWindow } from './formatWindow';
import { KerahatSummary } from './KerahatSummary';
import { PRAYER_ICONS } from './prayerIcons';

export function VoluntaryPrayersScreen({ navigation }: ScreenProps<'VoluntaryPrayers'>) {
  const { t } = useTranslation('tools');
  const { language, joinDetails } = useFormat();
  const { now, region, nearbyDays, prayerDay } = useRegionDay();
  const isNarrow = useIsNarrowLayout();
  const prayers = listVoluntaryPrayers();

  function renderRow(prayer: VoluntaryPrayer) {
    const window = region && getTodayWindow(prayer, nearbyDays, region.tz, now);
    const timeText = window
      ? formatWindow(window, region.tz, language)
      : prayer.isRamadanOnly && t('voluntary.ramadanOnly');
    return (
      <Row
        key={prayer.id}
        testID={`voluntary-${prayer.id}`}
        icon={isNarrow ? undefined : PRAYER_ICONS[prayer.id]}
        title={prayer.name[language]}
        subtitle={joinDetails(timeText, prayer.rakahs[language])}
        trailing={
          window && isWithinWindow(window, now) ? (
            <Badge label={t('voluntary.now')} isHighlighted />
          ) : undefined
        }
        onPress={() => navigation.navigate('VoluntaryPrayer', { id: prayer.id })}
      />
    );
  }

  return (
    <HeroScreen
      title={t('voluntary.title')}
      subtitle={region && formatRegionName(region, language)}
      hero={region && prayerDay && <KerahatSummary day={prayerDay} tz={region.tz} now={now} />}
    >
      {!prayerDay && <MissingTimes />}
      <ListCard>
        <Row
          icon={isNarrow ? undefined : 'timer-sand'}
          title={t('kerahat.title')}
          subtitle={t('kerahat.about')}
          onPress={() => navigation.navigate('Kerahat')}
        />
      </ListCard>
      <SectionHeader title={t('voluntary.timed')} />
      <ListCard>{prayers.filter(({ window }) => window !== 'anyPermitted').map(renderRow)}</ListCard>
      <SectionHeader title={t('voluntary.untimed')} />
      <ListCard>{prayers.filter(({ window }) => window === 'anyPermitted').map(renderRow)}</ListCard>
      <ListAd />
    </HeroScreen>
  );
}

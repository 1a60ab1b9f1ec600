import { useTranslation } from 'react-i18next';
import { getKerahatNarration } from '../../../content/voluntaryPrayers';
import { formatRegionName } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Banner } from '../../../ui/Banner';
import { MissingTimes } from '../../shared/prayer/MissingTimes';
import { HeroScreen } from '../HeroScreen';
import { useRegionDay } from '../useRegionDay';
import { KerahatSummary } from './KerahatSummary';
import { SourceCard } from './SourceCard';

export function KerahatScreen() {
  const { t } = useTranslation('tools');
  const { language } = useFormat();
  const { now, region, prayerDay } = useRegionDay();
  const narration = getKerahatNarration();
  return (
    <HeroScreen
      title={t('kerahat.title')}
      subtitle={region && formatRegionName(region, language)}
      hero={region && prayerDay && <KerahatSummary day={prayerDay} tz={region.tz} now={now} />}
    >
      {!prayerDay && <MissingTimes />}
      <Banner icon="information-outline" message={narration.note[language]} />
      <SourceCard source={narration} />
      <Banner icon="timer-sand" message={t('kerahat.approximate')} />
    </HeroScreen>
  );
}

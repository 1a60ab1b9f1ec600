import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/dates';
import { getCurrentOrNextRamadan, listHijriMonthDates, toCivilDate } from '../../../domain/hijri/calendar';
import { formatRegionName } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectPrayerDays } from '../../../state/prayer/selectors';
import { Ornament } from '../../../ui/Ornament';
import { Text } from '../../../ui/Text';
import { ListAd } from '../../shared/ListAd';
import { MissingTimes } from '../../shared/prayer/MissingTimes';
import { HeroScreen } from '../HeroScreen';
import { useRegionDay } from '../useRegionDay';
import { RamadanSummary } from './RamadanSummary';
import { RamadanTable } from './RamadanTable';

export function RamadanScreen() {
  const { t } = useTranslation(['tools', 'prayer']);
  const { language, formatDate } = useFormat();
  const regionDay = useRegionDay();
  const { region, today } = regionDay;
  const month = getCurrentOrNextRamadan(today);
  const dates = listHijriMonthDates(month);
  const firstDate = toCivilDate({ ...month, day: 1 });
  const days = useAppSelector((state) => selectPrayerDays(state, firstDate, dates.length));
  // A calendar is downloaded from the current date on, so past days may be permanently absent.
  const lacksUpcomingDays = dates.some((date) => date >= today && !days.some((day) => day.date === date));

  return (
    <HeroScreen
      title={t('ramadan.title')}
      subtitle={region && formatRegionName(region, language)}
      hero={<RamadanSummary month={month} regionDay={regionDay} />}
    >
      {days.length > 0 && <RamadanTable month={month} days={days} today={today} />}
      {lacksUpcomingDays && <MissingTimes />}
      <Ornament />
      <Text variant="label" size={14} tone="action" centered>
        {t('ramadan.eidDate', { date: formatDate(addDays(firstDate, dates.length), { withWeekday: true }) })}
      </Text>
      <ListAd />
    </HeroScreen>
  );
}

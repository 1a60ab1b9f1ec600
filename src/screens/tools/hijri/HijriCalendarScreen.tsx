import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { getYear } from '../../../domain/dates';
import { type HijriMonth, isMonthEstimated, toHijri, toMonthIndex } from '../../../domain/hijri/calendar';
import type { ReligiousDay } from '../../../domain/hijri/religiousDays';
import { useFormat } from '../../../i18n/useFormat';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { useTheme } from '../../../ui/theme/context';
import { ListAd } from '../../shared/ListAd';
import { HeroScreen } from '../HeroScreen';
import { useRegionDay } from '../useRegionDay';
import { MonthCard } from './MonthCard';
import { PeriodHeader } from './PeriodHeader';
import { ReligiousDayList } from './ReligiousDayList';
import { TodaySummary } from './TodaySummary';

export function HijriCalendarScreen() {
  const { t } = useTranslation('tools');
  const { formatDigits } = useFormat();
  const { isMotionReduced } = useTheme();
  const regionDay = useRegionDay();
  const scrollRef = useRef<ScrollView>(null);
  // Null follows today's date.
  const [selectedMonth, setSelectedMonth] = useState<HijriMonth | null>(null);
  const [yearOffset, setYearOffset] = useState(0);

  const currentMonth = toHijri(regionDay.today);
  const month = selectedMonth ?? currentMonth;
  const civilYear = getYear(regionDay.today) + yearOffset;
  const isShowingToday = toMonthIndex(month) === toMonthIndex(currentMonth) && yearOffset === 0;
  const isYearEstimated = ['01-01', '12-31'].some((day) => isMonthEstimated(toHijri(`${civilYear}-${day}`)));
  const estimateNotice = <Banner icon="calculator-variant-outline" message={t('calendar.estimated')} />;

  function showMonthOf({ date }: ReligiousDay): void {
    setSelectedMonth(toHijri(date));
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  function showToday(): void {
    setSelectedMonth(null);
    setYearOffset(0);
  }

  return (
    <HeroScreen
      title={t('calendar.title')}
      actions={
        !isShowingToday && (
          <Button iconOnly icon="calendar-today" label={t('calendar.showToday')} onPress={showToday} />
        )
      }
      hero={<TodaySummary regionDay={regionDay} />}
      scrollRef={scrollRef}
    >
      <MonthCard month={month} today={regionDay.today} onChangeMonth={setSelectedMonth} />
      {isMonthEstimated(month) && estimateNotice}
      <PeriodHeader
        title={t('calendar.yearTitle', { year: formatDigits(civilYear) })}
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        onStep={(offset) => setYearOffset(yearOffset + offset)}
      />
      {isYearEstimated && estimateNotice}
      <ReligiousDayList civilYear={civilYear} regionDay={regionDay} onSelect={showMonthOf} />
      <Banner icon="information-outline" message={t('calendar.note')} />
      <ListAd />
    </HeroScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../domain/dates';
import { type HijriMonth, listHijriMonthDates, toCivilDate } from '../../../domain/hijri/calendar';
import { formatHijriDate } from '../../../i18n/prayerFormat';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../../ui/Text';
import { TickingDigits } from '../../shared/prayer/TickingDigits';
import { useDayOverview } from '../../shared/prayer/useDayOverview';
import { Moon } from '../hijri/Moon';
import { Medallion } from '../Medallion';
import type { RegionDay } from '../useRegionDay';
import { Lanterns } from './Lanterns';

const CRESCENT_PHASE = 0.15;

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="soft" maxScale={1.1} centered>
      {text}
    </Text>
  );
}

/** A bead for each day of Ramadan, which turns gold at that day's iftar. */
export function RamadanSummary({ month, regionDay }: { month: HijriMonth; regionDay: RegionDay }) {
  const { t } = useTranslation('tools');
  const { language, formatDate, formatNumber, formatTime } = useFormat();
  const { now, today, hijriDate } = regionDay;
  const dayCount = listHijriMonthDates(month).length;
  const firstDate = toCivilDate({ ...month, day: 1 });
  const completedFastCount = countDaysBetween(firstDate, toCivilDate(hijriDate));
  const hasStarted = completedFastCount >= 0;
  const fastingTime = useDayOverview(now)?.fastingTime;

  function renderCenter() {
    if (fastingTime) {
      const { kind, timestamp, day } = fastingTime;
      const time = formatTime(kind === 'suhoor' ? day.imsak : day.maghrib);
      return (
        <>
          <Caption text={t(`ramadan.until.${kind}`)} />
          <TickingDigits timestamp={timestamp} size={33} />
          <Caption text={t(`ramadan.nextTime.${kind}`, { time })} />
        </>
      );
    }
    if (hasStarted) return <Moon size={88} phase={CRESCENT_PHASE} />;
    const daysLeft = countDaysBetween(today, firstDate);
    return (
      <>
        <Caption text={t('ramadan.untilStart')} />
        <Text testID="ramadan-days-left" variant="display" size={48} centered>
          {formatNumber(daysLeft)}
        </Text>
        <Caption text={t('ramadan.daysUnit', { count: daysLeft })} />
      </>
    );
  }

  function getHeadline(): string {
    if (!hasStarted)
      return t('ramadan.firstDay', { date: formatDate(firstDate, { withYear: true, withWeekday: true }) });
    return completedFastCount < dayCount ? formatHijriDate(hijriDate, language) : t('ramadan.eidGreeting');
  }

  return (
    <>
      <Lanterns>
        <Medallion size={220} beadCount={dayCount} countedBeadCount={completedFastCount}>
          {renderCenter()}
        </Medallion>
      </Lanterns>
      <Text variant="heading" maxScale={1.3} centered>
        {getHeadline()}
      </Text>
    </>
  );
}

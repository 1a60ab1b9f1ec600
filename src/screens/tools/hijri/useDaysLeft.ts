import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../domain/dates';
import { getCurrentOccasion } from '../../../domain/hijri/current';
import type { ReligiousDay } from '../../../domain/hijri/religiousDays';
import type { RegionDay } from '../useRegionDay';

interface DaysLeft {
  /** Negative once the day has passed. A holy night stays at 0 after midnight, until imsak. */
  count: number;
  text: string;
}

export function useDaysLeft({ now, region, nearbyDays, today }: RegionDay): (day: ReligiousDay) => DaysLeft {
  const { t } = useTranslation('tools');
  const occasion = region && getCurrentOccasion(nearbyDays, region.tz, now);
  return ({ id, kind, date }) => {
    const isInProgress = occasion?.id === id && occasion.date === date;
    const count = isInProgress ? 0 : countDaysBetween(today, date);
    if (count < 0) return { count, text: t('calendar.passed') };
    if (count === 0) return { count, text: t(kind === 'night' ? 'calendar.tonight' : 'calendar.today') };
    return { count, text: count === 1 ? t('calendar.tomorrow') : t('daysLeft', { count }) };
  };
}

import type { IsoDate } from '../../domain/dates';
import type { HijriDate } from '../../domain/hijri/calendar';
import { getCurrentHijriDate, getCurrentOccasion, type Occasion } from '../../domain/hijri/current';
import { toZonedDate } from '../../domain/prayer/timeZone';
import { useServices } from '../../services/context';
import { getSupportedTimeZone } from '../../services/deviceTimeZone';
import { useAppSelector } from '../../state/hooks';
import { selectNearbyDays, selectRegion } from '../../state/prayer/selectors';

interface CurrentDates {
  date: IsoDate;
  hijriDate: HijriDate;
  occasion: Occasion | null;
}

/** The dates in the region, or on the device while no region is set. */
export function useCurrentDates(now: number): CurrentDates {
  const { clock } = useServices();
  const tz = useAppSelector(selectRegion)?.tz ?? getSupportedTimeZone(clock);
  const days = useAppSelector((state) => selectNearbyDays(state, now));
  return {
    date: toZonedDate(now, tz),
    hijriDate: getCurrentHijriDate(days, tz, now),
    occasion: getCurrentOccasion(days, tz, now),
  };
}

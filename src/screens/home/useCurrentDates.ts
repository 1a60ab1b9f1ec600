import { type IsoDate, toLocalDate } from '../../domain/dates';
import type { HijriDate } from '../../domain/hijri/calendar';
import { getCurrentHijriDate, getCurrentOccasion, type Occasion } from '../../domain/hijri/current';
import { toZonedDate } from '../../domain/prayer/timeZone';
import type { PrayerDay } from '../../domain/prayer/types';
import { useAppSelector } from '../../state/hooks';
import { selectNearbyDays, selectRegion } from '../../state/prayer/selectors';

interface CurrentDates {
  date: IsoDate;
  hijriDate: HijriDate;
  occasion: Occasion | null;
}

function getDates(days: readonly PrayerDay[], tz: string, now: number): CurrentDates {
  return {
    date: toZonedDate(now, tz),
    hijriDate: getCurrentHijriDate(days, tz, now),
    occasion: getCurrentOccasion(days, tz, now),
  };
}

/** The dates in the region, or on the device while no region is set. */
export function useCurrentDates(now: number): CurrentDates {
  const region = useAppSelector(selectRegion);
  const days = useAppSelector((state) => selectNearbyDays(state, now));
  // Hermes may reject the name of the device's zone, so the device's date is evaluated as a UTC date.
  return region ? getDates(days, region.tz, now) : getDates(days, 'UTC', Date.parse(toLocalDate(now)));
}

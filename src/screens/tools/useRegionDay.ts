import { toLocalDate } from '../../domain/dates';
import { toHijri } from '../../domain/hijri/calendar';
import { getCurrentHijriDate } from '../../domain/hijri/current';
import { toZonedDate } from '../../domain/prayer/timeZone';
import { useAppSelector } from '../../state/hooks';
import { selectNearbyDays, selectRegion } from '../../state/prayer/selectors';
import { useNow } from '../shared/useNow';

/** The present minute in the user's region. Without a region, the dates are the device's. */
export function useRegionDay() {
  const now = useNow();
  const region = useAppSelector(selectRegion);
  const nearbyDays = useAppSelector((state) => selectNearbyDays(state, now));
  const today = region ? toZonedDate(now, region.tz) : toLocalDate(now);
  const hijriDate = region ? getCurrentHijriDate(nearbyDays, region.tz, now) : toHijri(today);
  const prayerDay = nearbyDays.find(({ date }) => date === today);
  return { now, region, nearbyDays, prayerDay, today, hijriDate };
}

export type RegionDay = ReturnType<typeof useRegionDay>;

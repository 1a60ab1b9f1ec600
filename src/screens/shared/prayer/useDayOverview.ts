import { useMemo } from 'react';
import { type DayOverview, getDayOverview } from '../../../domain/prayer/countdown';
import { useAppSelector } from '../../../state/hooks';
import { selectNearbyDays, selectRegion } from '../../../state/prayer/selectors';

/** Null without a region, or without times for `now`. */
export function useDayOverview(now: number): DayOverview | null {
  const region = useAppSelector(selectRegion);
  const days = useAppSelector((state) => selectNearbyDays(state, now));
  return useMemo(() => region && getDayOverview(days, region.tz, now), [region, days, now]);
}

import type { IsoDate } from '../../domain/dates';
import type { PrayerPeriod } from '../../domain/prayer/timeline';
import type { PrayerDay } from '../../domain/prayer/types';
import type { NamedRegion } from '../../domain/regions/types';
import type { RootState } from '../types';

export function selectRegion(_state: RootState): NamedRegion | null {
  return null;
}

/** The region's days that have times, out of `dayCount` from `from`. */
export function selectPrayerDays(_state: RootState, _from: IsoDate, _dayCount: number): readonly PrayerDay[] {
  return [];
}

/** Null if there are no times for `now`. */
export function selectPrayerPeriod(_state: RootState, _now: number): PrayerPeriod | null {
  return null;
}

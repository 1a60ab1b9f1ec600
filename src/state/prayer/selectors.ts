import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addDays, type IsoDate, listDates } from '../../domain/dates';
import { getTimes } from '../../domain/prayer/getTimes';
import { toPortableTimeZone } from '../../domain/prayer/portableTimeZone';
import { findStoredDay, type StoredCalendar } from '../../domain/prayer/storedCalendar';
import { getPrayerPeriod, type PrayerPeriod } from '../../domain/prayer/timeline';
import { isTimeZoneSupported, toZonedDate } from '../../domain/prayer/timeZone';
import type { PrayerDay } from '../../domain/prayer/types';
import { getOfficialCalendarId } from '../../domain/regions/officialCalendar';
import { REGION_RECORD_ID } from '../../domain/regions/regionRecord';
import type { NamedRegion } from '../../domain/regions/types';
import type { RootState } from '../types';
import { regions } from './records';

interface TimesSource {
  region: NamedRegion;
  calendar: StoredCalendar | undefined;
  computesMissingDays: boolean;
}

const NO_DAYS: readonly PrayerDay[] = [];

function selectSavedRegion(state: RootState): NamedRegion | undefined {
  return state.prayerStatus.deviceRegion ?? regions.selectById(state, REGION_RECORD_ID)?.region;
}

/** Null also for a region synced from another device whose time zone this device lacks. */
export const selectRegion: (state: RootState) => NamedRegion | null = createSelector(
  [selectSavedRegion],
  (region) => (region && isTimeZoneSupported(region.tz) ? region : null),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

/** True if the device has moved to a time zone that is neither the region's nor one the user confirmed it in. */
export function selectHasTimeZoneChanged(state: RootState, deviceTimeZone: string): boolean {
  const region = selectRegion(state);
  const { confirmedTimeZone } = state.prayerStatus;
  if (!region || confirmedTimeZone === null) return false;
  return deviceTimeZone !== confirmedTimeZone && toPortableTimeZone(deviceTimeZone) !== region.tz;
}

/** The id of the official calendar that the region uses, if it uses one. */
export function selectCalendarId(state: RootState): string | null {
  const region = selectRegion(state);
  return region && getOfficialCalendarId(region);
}

export function selectCalendar(state: RootState, id = selectCalendarId(state)): StoredCalendar | undefined {
  return state.calendars.recent.find(({ calendarId }) => calendarId === id);
}

/** Its reference changes only when the times can have changed, so listeners can observe it. */
export const selectTimesSource: (state: RootState) => TimesSource | null = createSelector(
  [
    selectRegion,
    selectCalendarId,
    (state: RootState) => selectCalendar(state),
    (state: RootState) => state.prayerStatus.computedCalendarId,
  ],
  (region, calendarId, calendar, computedCalendarId) =>
    region && {
      region,
      calendar,
      computesMissingDays: calendarId === null || calendarId === computedCalendarId,
    },
);

const listMemoizedDays = lruMemoize(
  ({ region, calendar, computesMissingDays }: TimesSource, from: IsoDate, dayCount: number) =>
    listDates(from, dayCount).flatMap((date) => {
      const storedDay = calendar && findStoredDay(calendar, date);
      if (storedDay) return [storedDay];
      return computesMissingDays ? [getTimes(region, date)] : [];
    }),
  { maxSize: 16 },
);

/** The region's days that have times, out of `dayCount` from `from`. */
export function selectPrayerDays(state: RootState, from: IsoDate, dayCount: number): readonly PrayerDay[] {
  const source = selectTimesSource(state);
  return source ? listMemoizedDays(source, from, dayCount) : NO_DAYS;
}

function listNearbyDays(source: TimesSource, now: number): readonly PrayerDay[] {
  return listMemoizedDays(source, addDays(toZonedDate(now, source.region.tz), -1), 3);
}

/** Yesterday, today and tomorrow in the region's time zone: the rows that the timeline needs at `now`. */
export function selectNearbyDays(state: RootState, now: number): readonly PrayerDay[] {
  const source = selectTimesSource(state);
  return source ? listNearbyDays(source, now) : NO_DAYS;
}

const getMemoizedPeriod = lruMemoize(
  (source: TimesSource, now: number) => getPrayerPeriod(listNearbyDays(source, now), source.region.tz, now),
  { maxSize: 4 },
);

/** Null if there are no times for `now`. */
export function selectPrayerPeriod(state: RootState, now: number): PrayerPeriod | null {
  const source = selectTimesSource(state);
  return source && getMemoizedPeriod(source, now);
}

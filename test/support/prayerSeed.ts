import { listDistricts, listSuggestedCities } from '../../src/content/regions';
import { type IsoDate, listDates } from '../../src/domain/dates';
import { getTimes } from '../../src/domain/prayer/getTimes';
import { createCalendar, type StoredCalendar } from '../../src/domain/prayer/storedCalendar';
import { REGION_RECORD_ID } from '../../src/domain/regions/regionRecord';
import type { NamedRegion } from '../../src/domain/regions/types';
import { createRecordTable } from './seedData';

function getRegion(regions: NamedRegion[], turkishName: string): NamedRegion {
  const region = regions.find(({ name }) => name.tr === turkishName);
  if (!region) throw new Error(`No region is named ${turkishName}`);
  return region;
}

export const USKUDAR = getRegion(listDistricts('34'), 'Üsküdar');
export const BERLIN = getRegion(listSuggestedCities(), 'Berlin');

/** Simulates a download: the rows are computed, and marked as the production server marks Diyanet's. */
export function createSeedCalendar(region: NamedRegion, from: IsoDate, dayCount: number): StoredCalendar {
  const days = listDates(from, dayCount).map((date) => ({
    ...getTimes(region, date),
    source: 'official' as const,
  }));
  return createCalendar(region.calendarId ?? region.id, days, Date.parse(from));
}

/** Slices for SeedData: a listed region and, for a district, `dayCount` stored days from `from`. */
export function createPrayerSlices({ region = USKUDAR, from = '2027-01-01', dayCount = 120 } = {}) {
  const hasCalendar = region.calendarId !== undefined && dayCount > 0;
  return {
    regions: createRecordTable([{ id: REGION_RECORD_ID, region }]),
    calendars: { recent: hasCalendar ? [createSeedCalendar(region, from, dayCount)] : [] },
  };
}

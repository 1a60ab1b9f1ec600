import { createProvinceRegions } from '../../src/domain/regions/createRegion';
import { getDistanceKm } from '../../src/domain/regions/distance';
import type { NamedRegion } from '../../src/domain/regions/types';
import { readSettlements } from '../places/packageData';
import { buildProvinces } from '../places/provinces';
import { readTimesCsv } from './prayerTimesReference';
import type { VerificationResult } from './result';

type Row = Record<string, string | undefined>;

const MAX_DISTANCE_KM = 12;
const MAX_DISTANCE_TO_CENTER_KM = 30;
/** The recorded times of these calendars fit a point 15 km or more from the town. */
const DISPLACED_REGION_IDS = [
  'tr-25-aziziye',
  'tr-31-arsuz',
  'tr-34-beylikduzu',
  'tr-41-kartepe',
  'tr-55-atakum',
];

function checkMapping(row: Row, regions: NamedRegion[]): string[] {
  const region = regions.find(
    ({ province, district }) => province === row.province && district === row.district,
  );
  const expectedId = row.city_id || row.province_centre_id;
  const isCorrect = region?.calendarId === expectedId && region?.usesProvinceCalendar === !row.city_id;
  return isCorrect
    ? []
    : [`${row.province}/${row.district}: expected calendar ${expectedId}, got ${region?.calendarId}`];
}

function checkCoordinates(region: NamedRegion, places: Row[]): string[] {
  const place = places.find((row) => row.city_id === region.calendarId);
  if (!place) return [`${region.id}: Diyanet has no place ${region.calendarId}`];
  if (!place.implied_lat || DISPLACED_REGION_IDS.includes(region.id)) return [];

  const distanceKm = getDistanceKm(region, {
    lat: Number(place.implied_lat),
    lon: Number(place.implied_lon),
  });
  const maxDistanceKm = region.usesProvinceCalendar ? MAX_DISTANCE_TO_CENTER_KM : MAX_DISTANCE_KM;
  return distanceKm <= maxDistanceKm
    ? []
    : [`${region.id}: ${Math.round(distanceKm)} km from its Diyanet place`];
}

export function verifyPlaces(referenceDirectory: string): VerificationResult {
  const regions = buildProvinces(readSettlements()).flatMap(createProvinceRegions);
  const mappings = readTimesCsv(referenceDirectory, 'places/district-to-diyanet.csv');
  const places = readTimesCsv(referenceDirectory, 'places/diyanet-places-tr.csv');
  return {
    summary: `${mappings.length} districts checked against ${places.length} Diyanet places`,
    failures: [
      ...mappings.flatMap((row) => checkMapping(row, regions)),
      ...regions.flatMap((region) => checkCoordinates(region, places)),
    ],
  };
}

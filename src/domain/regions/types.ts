import type { LocalizedText } from '../language';
import type { Coordinates, Region } from '../prayer/types';

/** A region with everything needed to display it, so a persisted one needs no table lookup. */
export interface NamedRegion extends Region {
  kind: 'district' | 'city' | 'device';
  name: LocalizedText;
  /** A district's province, otherwise the country. */
  parentName: LocalizedText;
  /** Diyanet's place id, which is the calendar API's regionId. Districts only. */
  calendarId?: string;
  /** True for a district that has no calendar of its own. */
  usesProvinceCalendar?: boolean;
}

/** The official name of a province's central district. Metropolitan provinces have none. */
export const CENTRAL_DISTRICT_NAME = 'Merkez';

export interface Province {
  /** The two-digit licence plate code. */
  code: string;
  name: LocalizedText;
}

/** A row of places/provinces.json. The coordinates and calendarId are the province centre's. */
export interface ProvinceRecord extends Province, Coordinates {
  calendarId: string;
  districts: DistrictRecord[];
}

export interface DistrictRecord extends Coordinates {
  name: string;
  arabicName?: string;
  /** Absent when the district uses the province centre's calendar. */
  calendarId?: string;
}

/** A numeric id is the GeoNames id. Only well-known cities have localized names. */
export type CityRecord = [
  id: number | string,
  name: string,
  country: string,
  lat: number,
  lon: number,
  tz: string,
  turkishName?: string,
  arabicName?: string,
  searchAlias?: string,
];

/** places/world.json. Cities are in descending order of population. */
export interface WorldTable {
  countryNames: Record<string, LocalizedText>;
  cities: CityRecord[];
  suggestedCities: CityRecord[];
}

/** places/border.json: settlements on both sides of Turkey's border. */
export type BorderTable = Record<'inside' | 'outside', Coordinates[]>;

import { createSearchIndex, searchRegions } from '../domain/regions/search';
import type { NamedRegion } from '../domain/regions/types';
import { searchDistricts, searchWorldCities } from './regions';

export const PLACE_SCOPES = ['turkey', 'world'] as const;
export type PlaceScope = (typeof PLACE_SCOPES)[number];

/** Searches the districts and the world cities together. Among equal matches, those in `scope` come first. */
export function searchPlaces(query: string, scope: PlaceScope): NamedRegion[] {
  const districts = searchDistricts(query);
  const cities = searchWorldCities(query);
  const matches = scope === 'turkey' ? [...districts, ...cities] : [...cities, ...districts];
  const bestMatches = searchRegions(
    createSearchIndex(matches.map((region) => ({ region, aliases: [] }))),
    query,
  );
  // The matches by an alias, and those over the result limit, follow.
  return [...new Set([...bestMatches, ...matches])];
}

/** Builds the search indexes, so that the first typed letter does not wait for them. */
export function preparePlaceSearch(): void {
  searchPlaces('', 'turkey');
}

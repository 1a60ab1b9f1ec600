import { createCityRegion, createProvinceRegions } from '../domain/regions/createRegion';
import { createDeviceRegion, locateDistrict } from '../domain/regions/locate';
import { createSearchIndex, type SearchEntry, searchRegions } from '../domain/regions/search';
import {
  type BorderTable,
  CENTRAL_DISTRICT_NAME,
  type NamedRegion,
  type Province,
  type ProvinceRecord,
  type WorldTable,
} from '../domain/regions/types';

let districtIndex: SearchEntry[] | undefined;
let cityIndex: SearchEntry[] | undefined;

function loadProvinces(): ProvinceRecord[] {
  return require('../../assets/content/places/provinces.json');
}

function loadBorder(): BorderTable {
  return require('../../assets/content/places/border.json');
}

function loadWorld(): WorldTable {
  return require('../../assets/content/places/world.json');
}

/** In Turkish alphabetical order. */
export function listProvinces(): Province[] {
  return loadProvinces().map(({ code, name }) => ({ code, name }));
}

/** The province centre, then the districts in alphabetical order. A metropolitan centre has no `district`. */
export function listDistricts(provinceCode: string): NamedRegion[] {
  const province = loadProvinces().find(({ code }) => code === provinceCode);
  return province ? createProvinceRegions(province) : [];
}

export function searchDistricts(query: string): NamedRegion[] {
  districtIndex ??= createSearchIndex(
    loadProvinces()
      .flatMap(createProvinceRegions)
      .map((region) => ({ region, aliases: [region.district ?? CENTRAL_DISTRICT_NAME] })),
  );
  return searchRegions(districtIndex, query);
}

/** Searches the cities outside Turkey by city and country name. */
export function searchWorldCities(query: string): NamedRegion[] {
  const { cities, countryNames } = loadWorld();
  cityIndex ??= createSearchIndex(
    cities.map((city) => {
      const { 1: internationalName, 8: searchAlias = internationalName } = city;
      return { region: createCityRegion(city, countryNames), aliases: [internationalName, searchAlias] };
    }),
  );
  return searchRegions(cityIndex, query);
}

/** The cities to show while the query is empty. */
export function listSuggestedCities(): NamedRegion[] {
  const { suggestedCities, countryNames } = loadWorld();
  return suggestedCities.map((city) => createCityRegion(city, countryNames));
}

/** The nearest district in Turkey. Elsewhere, a device region at these coordinates. */
export function resolveCoordinates(lat: number, lon: number, deviceTimeZone: string): NamedRegion {
  const districts = loadProvinces()
    .flatMap(createProvinceRegions)
    .filter((region) => region.district !== undefined);
  const district = locateDistrict({ lat, lon }, districts, loadBorder(), deviceTimeZone);
  if (district) return district;

  const { cities, countryNames } = loadWorld();
  const cityRegions = cities.map((city) => createCityRegion(city, countryNames));
  return createDeviceRegion({ lat, lon }, cityRegions, deviceTimeZone);
}

import type { LocalizedText } from '../language';
import { getDefaultAsr, getDefaultMethod } from '../prayer/defaults';
import type { Region } from '../prayer/types';
import {
  CENTRAL_DISTRICT_NAME,
  type CityRecord,
  type DistrictRecord,
  type NamedRegion,
  type ProvinceRecord,
} from './types';
import { foldText } from '../text/normalize';

const TURKEY_NAME: LocalizedText = { tr: 'Türkiye', ar: 'تركيا' };

function getCountryDefaults(country: string): Pick<Region, 'country' | 'method' | 'asr'> {
  return { country, method: getDefaultMethod(country), asr: getDefaultAsr(country) };
}

function createCenterRegion(province: ProvinceRecord): NamedRegion {
  const hasCentralDistrict = province.districts.some(({ name }) => name === CENTRAL_DISTRICT_NAME);
  return {
    ...getCountryDefaults('TR'),
    id: `tr-${province.code}`,
    kind: 'district',
    name: province.name,
    parentName: TURKEY_NAME,
    province: province.name.tr,
    ...(hasCentralDistrict && { district: CENTRAL_DISTRICT_NAME }),
    lat: province.lat,
    lon: province.lon,
    tz: 'Europe/Istanbul',
    calendarId: province.calendarId,
    usesProvinceCalendar: false,
  };
}

function createDistrictRegion(center: NamedRegion, district: DistrictRecord): NamedRegion {
  return {
    ...center,
    id: `${center.id}-${foldText(district.name).replace(/ /g, '-')}`,
    name: { tr: district.name, ar: district.arabicName ?? district.name },
    parentName: center.name,
    district: district.name,
    lat: district.lat,
    lon: district.lon,
    calendarId: district.calendarId ?? center.calendarId,
    usesProvinceCalendar: district.calendarId === undefined,
  };
}

/** The province centre, under the province's name, followed by the other districts. */
export function createProvinceRegions(province: ProvinceRecord): NamedRegion[] {
  const center = createCenterRegion(province);
  const otherDistricts = province.districts.filter(({ name }) => name !== CENTRAL_DISTRICT_NAME);
  return [center, ...otherDistricts.map((district) => createDistrictRegion(center, district))];
}

export function createCityRegion(city: CityRecord, countryNames: Record<string, LocalizedText>): NamedRegion {
  const [id, name, country, lat, lon, tz, turkishName = name, arabicName = name] = city;
  return {
    ...getCountryDefaults(country),
    id: `city-${id}`,
    kind: 'city',
    name: { tr: turkishName, ar: arabicName },
    parentName: countryNames[country] ?? { tr: country, ar: country },
    lat,
    lon,
    tz,
  };
}

import fc from 'fast-check';

import { isTimeZoneSupported } from '../domain/prayer/timeZone';
import { listCalendarIds } from '../domain/regions/calendarIds';
import {
  listDistricts,
  listProvinces,
  listSuggestedCities,
  resolveCoordinates,
  searchDistricts,
  searchWorldCities,
} from './regions';

const regions = listProvinces().flatMap((province) => listDistricts(province.code));
const districts = regions.filter((region) => region.district !== undefined);

describe('Turkey', () => {
  test('has 81 provinces and 973 districts', () => {
    expect([listProvinces().length, districts.length]).toEqual([81, 973]);
  });

  test('region ids are unique', () => {
    expect(new Set(regions.map((region) => region.id)).size).toBe(regions.length);
  });

  test("134 districts use their province centre's calendar", () => {
    expect(districts.filter((district) => district.usesProvinceCalendar)).toHaveLength(134);
  });

  test('each calendar id belongs to exactly one region', () => {
    const calendarIds = regions
      .filter((region) => !region.usesProvinceCalendar)
      .map((region) => region.calendarId);
    expect(calendarIds.sort()).toEqual(listCalendarIds().sort());
  });

  test('a district is self-contained', () => {
    expect(searchDistricts('Kadıköy')[0]).toMatchObject({
      id: 'tr-34-kadikoy',
      name: { tr: 'Kadıköy', ar: 'كاديكوي' },
      parentName: { tr: 'İstanbul', ar: 'إسطنبول' },
      tz: 'Europe/Istanbul',
      method: 'diyanet',
      calendarId: '9541',
      usesProvinceCalendar: true,
    });
  });
});

describe('search', () => {
  test.each([
    ['istanbul', 'tr-34'],
    ['  ISTANBUL ', 'tr-34'],
    ['اسطنبول', 'tr-34'],
    ['igdir', 'tr-76'],
    ['sivas merkez', 'tr-58'],
    ['kadikoy istanbul', 'tr-34-kadikoy'],
    ['İstanbul/Kadıköy', 'tr-34-kadikoy'],
    ['mustafa kemal pasa', 'tr-16-mustafakemalpasa'],
    ['urfa', 'tr-63'],
    ['van', 'tr-65'],
    ['١٩ mayis', 'tr-55-19-mayis'],
  ])('"%s" finds %s first', (query, id) => {
    expect(searchDistricts(query)[0].id).toBe(id);
  });

  test('any district is found by its name and province in upper case', () => {
    fc.assert(
      fc.property(fc.constantFrom(...districts), (district) => {
        expect(searchDistricts(`${district.district} ${district.province}`.toUpperCase())).toContainEqual(
          district,
        );
      }),
    );
  });

  test.each(['', '  ', 'zzzz', '.*'])('"%s" finds nothing', (query) => {
    expect([...searchDistricts(query), ...searchWorldCities(query)]).toEqual([]);
  });

  test.each([
    ['mekke', 'Mekke', 'Asia/Riyadh'],
    ['مكه', 'Mekke', 'Asia/Riyadh'],
    ['london', 'Londra', 'Europe/London'],
    ['london kanada', 'London', 'America/Toronto'],
    ['munih', 'Münih', 'Europe/Berlin'],
    ['München', 'Münih', 'Europe/Berlin'],
    ['giessen', 'Gießen', 'Europe/Berlin'],
    ['tromso', 'Tromsø', 'Europe/Oslo'],
    ['القاهرة', 'Kahire', 'Africa/Cairo'],
    ['washington', 'Washington', 'America/New_York'],
    ['kherson', 'Kherson', 'Europe/Kiev'],
    ['mumbai', 'Mumbai', 'Asia/Calcutta'],
    ['cuiaba', 'Cuiabá', 'America/Cuiaba'],
    ['dandong', 'Dandong', 'Asia/Shanghai'],
  ])('"%s" finds %s in %s first', (query, name, tz) => {
    expect(searchWorldCities(query)[0]).toMatchObject({ name: { tr: name }, tz });
  });

  test('the suggestions begin with Mecca', () => {
    expect(listSuggestedCities()[0]).toMatchObject({
      name: { tr: 'Mekke' },
      parentName: { tr: 'Suudi Arabistan' },
      method: 'ummAlQura',
    });
  });
});

describe('resolveCoordinates', () => {
  test.each([
    [40.987, 29.036, 'tr-34-kadikoy'],
    [37.075, 41.215, 'tr-47-nusaybin'],
    [36.2, 29.64, 'tr-07-kas'],
    [41.49, 41.53, 'tr-08-kemalpasa'],
    [39.92, 44.04, 'tr-76'],
  ])('%d, %d is in %s', (lat, lon, id) => {
    expect(resolveCoordinates(lat, lon, 'Europe/Berlin').id).toBe(id);
  });

  test.each([
    ['Rhodes', 36.434, 28.217, 'GR', 'Europe/Athens'],
    ['Kastellorizo', 36.149, 29.593, 'GR', 'Europe/Athens'],
    ['Batumi', 41.616, 41.637, 'GE', 'Asia/Tbilisi'],
    ['Aleppo', 36.202, 37.134, 'SY', 'Asia/Damascus'],
    ['Qamishli', 37.05, 41.22, 'SY', 'Asia/Damascus'],
    ['Nicosia', 35.17, 33.36, 'CY', 'Asia/Nicosia'],
  ])('%s is outside Turkey', (_name, lat, lon, country, tz) => {
    expect(resolveCoordinates(lat, lon, 'Europe/Istanbul')).toMatchObject({
      kind: 'device',
      lat,
      lon,
      country,
      tz,
    });
  });

  test("Knidos, nearer to Kos than to Datça, is in Turkey for a device in Turkey's zone", () => {
    expect(resolveCoordinates(36.686, 27.375, 'Europe/Istanbul').id).toBe('tr-48-datca');
  });

  test("a Georgian border valley is outside Turkey for a device in Georgia's zone", () => {
    expect(resolveCoordinates(41.48, 41.82, 'Asia/Tbilisi').country).toBe('GE');
  });

  test("Edirne is in Turkey for a device in Greece's zone", () => {
    expect(resolveCoordinates(41.678, 26.559, 'Europe/Athens').id).toBe('tr-22');
  });

  test("Elvas, near the Spanish city of Badajoz, keeps the device's Portuguese zone", () => {
    expect(resolveCoordinates(38.88, -7.16, 'Europe/Lisbon').tz).toBe('Europe/Lisbon');
  });

  test('a device zone that no nearby city has is ignored', () => {
    expect(resolveCoordinates(52.52, 13.4, 'America/New_York')).toMatchObject({
      name: { tr: 'Berlin' },
      tz: 'Europe/Berlin',
    });
  });

  test('any position gets a supported time zone', () => {
    const latitude = fc.integer({ min: -90, max: 90 });
    const longitude = fc.integer({ min: -180, max: 180 });
    fc.assert(
      fc.property(latitude, longitude, (lat, lon) =>
        isTimeZoneSupported(resolveCoordinates(lat, lon, 'UTC').tz),
      ),
      { numRuns: 25 },
    );
  });
});

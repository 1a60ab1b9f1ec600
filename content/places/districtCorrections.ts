import type { Coordinates } from '../../src/domain/prayer/types';

/** Town centres, by "<province code>/<district>", where the packages have no point, a namesake or a rural one. */
export const DISTRICT_CORRECTIONS: Record<string, Coordinates> = {
  '01/Çukurova': { lat: 37.05, lon: 35.28 },
  '01/Sarıçam': { lat: 37.04, lon: 35.41 },
  '06/Altındağ': { lat: 39.95, lon: 32.88 },
  '06/Keçiören': { lat: 39.98, lon: 32.87 },
  '06/Sincan': { lat: 39.96, lon: 32.58 },
  '06/Yenimahalle': { lat: 39.97, lon: 32.81 },
  '20/Pamukkale': { lat: 37.79, lon: 29.1 },
  '31/Defne': { lat: 36.19, lon: 36.14 },
  '33/Akdeniz': { lat: 36.81, lon: 34.64 },
  '34/Beykoz': { lat: 41.13, lon: 29.1 },
  '34/Eyüpsultan': { lat: 41.05, lon: 28.93 },
  '34/Kadıköy': { lat: 40.99, lon: 29.03 },
  '34/Sarıyer': { lat: 41.17, lon: 29.05 },
  '34/Tuzla': { lat: 40.82, lon: 29.3 },
  '41/Başiskele': { lat: 40.71, lon: 29.93 },
  '44/Kale': { lat: 38.42, lon: 38.77 },
  '55/19 Mayıs': { lat: 41.5, lon: 36.07 },
  '55/Atakum': { lat: 41.33, lon: 36.28 },
  '59/Ergene': { lat: 41.21, lon: 27.75 },
  '59/Süleymanpaşa': { lat: 40.98, lon: 27.51 },
  '61/Ortahisar': { lat: 41, lon: 39.72 },
  '63/Eyyübiye': { lat: 37.13, lon: 38.79 },
  '63/Haliliye': { lat: 37.17, lon: 38.81 },
};

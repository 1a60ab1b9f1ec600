import { ARAB_WORLD_CITY_NAMES } from './arabWorld';
import { EUROPEAN_CITY_NAMES } from './europe';
import { OTHER_CITY_NAMES } from './otherRegions';
import type { CityNames } from './types';

export const CITY_NAMES: CityNames = {
  ...ARAB_WORLD_CITY_NAMES,
  ...EUROPEAN_CITY_NAMES,
  ...OTHER_CITY_NAMES,
};

export const SUGGESTED_CITY_KEYS = [
  'SA/Mecca',
  'SA/Medina',
  'PS/East Jerusalem',
  'DE/Berlin',
  'DE/Köln',
  'DE/Munich',
  'AT/Vienna',
  'NL/Amsterdam',
  'BE/Brussels',
  'FR/Paris',
  'GB/London',
  'CY/Nicosia',
  'AZ/Baku',
  'BA/Sarajevo',
  'EG/Cairo',
  'SY/Damascus',
  'IQ/Baghdad',
  'JO/Amman',
  'SA/Riyadh',
  'AE/Dubai',
  'QA/Doha',
  'MA/Casablanca',
  'US/New York City',
  'CA/Toronto',
];

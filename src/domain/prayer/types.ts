import type { IsoDate } from '../dates';

export const TIME_NAMES = ['imsak', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

/** The five obligatory prayers, named by their start time: `imsak` is the morning prayer. */
export const PRAYER_NAMES = ['imsak', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

export const METHOD_IDS = [
  'diyanet',
  'muslimWorldLeague',
  'ummAlQura',
  'egyptian',
  'karachi',
  'northAmerica',
  'moonsightingCommittee',
  'dubai',
  'kuwait',
  'qatar',
  'singapore',
  'tehran',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];

/** Asr starts when a shadow exceeds its noon length by one object height (standard) or two (hanafi). */
export const ASR_RULES = ['standard', 'hanafi'] as const;
export type AsrRule = (typeof ASR_RULES)[number];

/** Times are HH:mm in the region's time zone. */
export interface PrayerDay extends Record<TimeName, string> {
  regionId: string;
  date: IsoDate;
  source: 'official' | 'computed';
}

/** Degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Region extends Coordinates {
  id: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  province?: string;
  district?: string;
  /** IANA time zone. */
  tz: string;
  method: MethodId;
  /** Defaults to `standard`. */
  asr?: AsrRule;
}

/** The six times of one day as Unix timestamps in milliseconds. */
export type DayTimestamps = Record<TimeName, number>;

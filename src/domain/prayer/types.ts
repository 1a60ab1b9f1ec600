import type { IsoDate } from '../dates';

export const TIME_NAMES = ['imsak', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

/** Times are HH:mm in the region's time zone. */
export interface PrayerDay extends Record<TimeName, string> {
  regionId: string;
  date: IsoDate;
  source: 'official' | 'computed';
}

export interface Region {
  id: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  province?: string;
  district?: string;
  lat: number;
  lon: number;
  /** IANA time zone. */
  tz: string;
}

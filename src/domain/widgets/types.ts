import type { Language } from '../language';
import type { AccentName, ThemeMode } from '../settings';

export const WIDGET_NAMES = ['NextPrayer', 'TodayTimes', 'DailyVerse'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

// Every text is already localised. No field is null or undefined: iOS stores entries in a property list.

interface BaseEntry {
  /** The entry is shown from this time until the next entry's. */
  timestamp: number;
  /** The link that a tap opens. */
  url: string;
  title: string;
}

/** Asks the user to open the app. */
export interface NoticeEntry extends BaseEntry {
  kind: 'notice';
  message: string;
}

export interface LabelledTime {
  label: string;
  time: string;
}

export interface PrayerEntry extends BaseEntry {
  kind: 'prayer';
  regionName: string;
  dateText: string;
  next: LabelledTime & { timestamp: number };
  /** The time after `next`, or an empty string if it is unknown. */
  followingText: string;
  /** Today's six times, in time order. */
  times: (LabelledTime & { isNext: boolean })[];
}

export interface VerseEntry extends BaseEntry {
  kind: 'verse';
  arabic: string;
  /** Empty in the Arabic interface. */
  meaning: string;
  reference: string;
}

export type WidgetEntry = NoticeEntry | PrayerEntry | VerseEntry;

export interface WidgetAppearance {
  language: Language;
  theme: ThemeMode;
  accent: AccentName;
}

/** Each list is in time order and ends with a notice. */
export interface WidgetTimeline {
  appearance: WidgetAppearance;
  prayerEntries: (PrayerEntry | NoticeEntry)[];
  verseEntries: (VerseEntry | NoticeEntry)[];
}

export type WidgetColors = Record<
  'backgroundTop' | 'backgroundBottom' | 'text' | 'soft' | 'bead' | 'highlight' | 'onHighlight',
  `#${string}`
>;

/** The colours to use while the system is in its light and in its dark mode. */
export type WidgetColorSchemes = Record<'light' | 'dark', WidgetColors>;

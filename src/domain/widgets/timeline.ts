import type { DailyVerse } from '../daily/types';
import { addDays, countDaysBetween, type IsoDate, listDates, toLocalDate } from '../dates';
import { type HijriDate, toHijri } from '../hijri/calendar';
import { buildTimeline } from '../prayer/timeline';
import { toTimestamp, toZonedDate } from '../prayer/timeZone';
import type { PrayerDay, TimeName } from '../prayer/types';
import type { NoticeEntry, VerseEntry, WidgetAppearance, WidgetTimeline } from './types';

/** iOS renders every entry in advance, within the widget extension's memory limit. */
export const WIDGET_DAY_COUNT = 7;

/** A plain launch opens onboarding or the last counter where there is one, so Home needs a link of its own. */
export const LAUNCH_URL = 'vird://';
const HOME_URL = 'vird:///?source=widget';

export interface WidgetTexts {
  appName: string;
  nextPrayer: string;
  dailyVerse: string;
  chooseRegion: string;
  refreshTimes: string;
  refreshVerse: string;
  getTimeLabel(name: TimeName): string;
  formatTime(time: string): string;
  formatDates(date: IsoDate, hijriDate: HijriDate): string;
}

export interface WidgetSource {
  appearance: WidgetAppearance;
  region: { name: string; tz: string } | null;
  /** From yesterday, whose isha can fall after midnight. */
  days: readonly PrayerDay[];
  getVerse(date: IsoDate): DailyVerse;
  texts: WidgetTexts;
}

function createNotice(timestamp: number, title: string, message: string): NoticeEntry {
  return { kind: 'notice', timestamp, url: LAUNCH_URL, title, message };
}

function buildPrayerEntries(
  { region, days, texts }: WidgetSource,
  now: number,
): WidgetTimeline['prayerEntries'] {
  if (!region) return [createNotice(now, texts.appName, texts.chooseRegion)];

  const times = buildTimeline(days, region.tz).map((time) => ({
    ...time,
    label: texts.getTimeLabel(time.name),
    time: texts.formatTime(time.time),
  }));
  const midnights = days.map(({ date }) => toTimestamp(date, '00:00', region.tz));
  const changeTimestamps = [...new Set([now, ...midnights, ...times.map((time) => time.timestamp)])]
    .filter((timestamp) => timestamp >= now)
    .sort((a, b) => a - b);

  return changeTimestamps.map((timestamp) => {
    const date = toZonedDate(timestamp, region.tz);
    const todayTimes = times.filter((time) => time.date === date);
    const [next, following] = times.filter(
      (time) => time.timestamp > timestamp && countDaysBetween(date, time.date) <= 1,
    );
    if (!next || todayTimes.length === 0) return createNotice(timestamp, texts.appName, texts.refreshTimes);

    const isAfterMaghrib = todayTimes.some((time) => time.name === 'maghrib' && time.timestamp <= timestamp);
    return {
      kind: 'prayer',
      timestamp,
      url: HOME_URL,
      title: texts.nextPrayer,
      regionName: region.name,
      dateText: texts.formatDates(date, toHijri(isAfterMaghrib ? addDays(date, 1) : date)),
      next: { label: next.label, time: next.time, timestamp: next.timestamp },
      followingText: following ? `${following.label} ${following.time}` : '',
      times: todayTimes.map((time) => ({ label: time.label, time: time.time, isNext: time === next })),
    };
  });
}

/** The verse follows the device's date, as it does on the home screen of the app. */
function buildVerseEntries(
  { appearance, getVerse, texts }: WidgetSource,
  now: number,
): WidgetTimeline['verseEntries'] {
  const today = toLocalDate(now);
  const getLocalMidnight = (date: IsoDate) => Date.parse(`${date}T00:00:00`);
  const verseEntries = listDates(today, WIDGET_DAY_COUNT).map((date): VerseEntry => {
    const { surah, ayah, arabic, meaning, reference } = getVerse(date);
    return {
      kind: 'verse',
      timestamp: Math.max(now, getLocalMidnight(date)),
      url: `vird://quran/${surah}?ayah=${ayah}`,
      title: texts.dailyVerse,
      arabic,
      meaning: appearance.language === 'ar' ? '' : meaning,
      reference: reference[appearance.language],
    };
  });
  const expiry = getLocalMidnight(addDays(today, WIDGET_DAY_COUNT));
  return [...verseEntries, createNotice(expiry, texts.appName, texts.refreshVerse)];
}

/** Everything that the widgets show from `now` on, so that they stay correct while the app is closed. */
export function buildWidgetTimeline(source: WidgetSource, now: number): WidgetTimeline {
  return {
    appearance: source.appearance,
    prayerEntries: buildPrayerEntries(source, now),
    verseEntries: buildVerseEntries(source, now),
  };
}

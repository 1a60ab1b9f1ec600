import type { WidgetEntry, WidgetName, WidgetTimeline } from './types';

export function listWidgetEntries(timeline: WidgetTimeline, widgetName: WidgetName): WidgetEntry[] {
  return widgetName === 'DailyVerse' ? timeline.verseEntries : timeline.prayerEntries;
}

/** The entry to show at `now`. If the clock was set back before the first entry, it is the final notice. */
export function getWidgetEntry(timeline: WidgetTimeline, widgetName: WidgetName, now: number): WidgetEntry {
  const entries = listWidgetEntries(timeline, widgetName);
  const entry = entries.filter(({ timestamp }) => timestamp <= now).at(-1) ?? entries.at(-1);
  if (!entry) throw new RangeError(`The timeline has no entries for widgetName="${widgetName}"`);
  return entry;
}

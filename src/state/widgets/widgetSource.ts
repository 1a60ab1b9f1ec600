import { getDailyVerse } from '../../content/dailyVerse';
import { addDays } from '../../domain/dates';
import type { Language } from '../../domain/language';
import { toZonedDate } from '../../domain/prayer/timeZone';
import { WIDGET_DAY_COUNT, type WidgetSource, type WidgetTexts } from '../../domain/widgets/timeline';
import { i18n } from '../../i18n';
import { FORMATTERS } from '../../i18n/format';
import { formatHijriDate, formatRegionName } from '../../i18n/prayerFormat';
import { selectPrayerDays, selectRegion } from '../prayer/selectors';
import type { RootState } from '../types';

function createWidgetTexts(language: Language): WidgetTexts {
  const t = i18n.getFixedT(language, ['widgets', 'prayer', 'common']);
  const { formatDate, formatTime, joinDetails } = FORMATTERS[language];
  return {
    appName: t('common:appName'),
    nextPrayer: t('nextPrayer'),
    dailyVerse: t('dailyVerse'),
    chooseRegion: t('chooseRegion'),
    refreshTimes: t('refreshTimes'),
    refreshVerse: t('refreshVerse'),
    getTimeLabel: (name) => t(`prayer:times.${name}`),
    formatTime,
    formatDates: (date, hijriDate) =>
      joinDetails(formatDate(date, { withWeekday: true }), formatHijriDate(hijriDate, language)),
  };
}

export function createWidgetSource(state: RootState, now: number): WidgetSource {
  const { language, theme, accent, meaningEdition } = state.settings;
  const region = selectRegion(state);
  return {
    appearance: { language, theme, accent },
    region: region && { name: formatRegionName(region, language), tz: region.tz },
    days: region
      ? selectPrayerDays(state, addDays(toZonedDate(now, region.tz), -1), WIDGET_DAY_COUNT + 1)
      : [],
    getVerse: (date) => getDailyVerse(date, meaningEdition),
    texts: createWidgetTexts(language),
  };
}

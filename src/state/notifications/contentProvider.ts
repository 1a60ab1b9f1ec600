import { weakMapMemoize } from '@reduxjs/toolkit';
import { getDailyHadith } from '../../content/dailyHadith';
import { getDailyVerse } from '../../content/dailyVerse';
import { getDhikr } from '../../content/dhikr';
import { type DhikrRef, splitDhikrId } from '../../domain/counter/dhikrId';
import type { ContentProvider } from '../../domain/notifications/candidates';
import type { PrayerAlertFields } from '../../domain/notifications/records';
import { getRoutinePath } from '../../domain/notifications/reminderRules';
import type { NamedRegion } from '../../domain/regions/types';
import type { Settings } from '../../domain/settings';
import { i18n } from '../../i18n';
import { FORMATTERS } from '../../i18n/format';
import { formatRegionName } from '../../i18n/prayerFormat';

export const HOME_PATH = '';
const DAILY_HADITH_PATH = '?section=hadith';
const DHIKR_TAB_PATH = 'dhikr';

/** A surah or a dua opens for reading. A name or a free dhikr opens in the counter. */
function getItemPath({ dhikrId, label }: DhikrRef): string {
  const { refType, refId } = splitDhikrId(dhikrId);
  const prefix = { surah: 'quran', dua: 'duas', name: 'counter/name', free: 'counter/free' }[refType];
  return `${prefix}/${encodeURIComponent(refType === 'free' ? label : refId)}`;
}

export function createContentProvider(
  { language, meaningEdition }: Pick<Settings, 'language' | 'meaningEdition'>,
  region: NamedRegion | null,
): ContentProvider {
  const t = i18n.getFixedT(language, ['notifications', 'prayer', 'quran']);
  const { formatTime, joinDetails } = FORMATTERS[language];
  const regionName = region && formatRegionName(region, language);

  // Memoized, because Android's plan repeats each title for 30 days.
  const getPrayerTitle = weakMapMemoize(({ id, offsetMinutes }: PrayerAlertFields) => {
    const prayer = t(`prayer:prayers.${id}`);
    if (offsetMinutes >= 0) return t('content.prayer', { prayer });
    return t('content.prayerSoon', { prayer, duration: t('minutes', { count: -offsetMinutes }) });
  });

  return {
    getPrayerContent: (alert, day) => ({
      title: getPrayerTitle(alert),
      body: joinDetails(regionName, formatTime(day[alert.id])),
      path: `sequence/tesbihat?prayer=${alert.id}&date=${day.date}`,
    }),
    getBeforeEndContent: ({ id, beforeEndMinutes }, endTime) => ({
      title: t('content.beforeEnd', { prayer: t(`prayer:prayers.${id}`) }),
      body: joinDetails(
        t(id === 'imsak' ? 'content.untilSunrise' : 'content.untilEnd', {
          duration: t('minutes', { count: beforeEndMinutes }),
          time: formatTime(endTime),
        }),
        regionName,
      ),
      path: HOME_PATH,
    }),
    getDailyContent(id, date) {
      const layer = language === 'ar' ? 'arabic' : 'meaning';
      if (id === 'hadith') {
        const hadith = getDailyHadith(date);
        return {
          title: t('daily.hadith'),
          body: `${hadith[layer]}\n${hadith.citation[language]}`,
          path: DAILY_HADITH_PATH,
        };
      }
      const verse = getDailyVerse(date, meaningEdition);
      const credit = t('quran:meaningCredit', { edition: t(`quran:editions.${verse.edition}`) });
      return {
        title: joinDetails(t('daily.verse'), verse.reference[language]),
        body: layer === 'arabic' ? verse.arabic : `${verse.meaning}\n${credit}`,
        path: `quran/${verse.surah}?ayah=${verse.ayah}`,
      };
    },
    getReminderContent({ id, kind, title, item }) {
      if (kind === 'routine') return { title, body: t('content.routine'), path: getRoutinePath(id) };
      if (!item) return { title, body: t('content.reminder'), path: DHIKR_TAB_PATH };
      const itemTitle = getDhikr(item.dhikrId, item.label).title[language];
      const body = joinDetails(itemTitle !== title && itemTitle, t('content.tapToOpen'));
      return { title, body, path: getItemPath(item) };
    },
    getOpenAppContent: () => ({
      title: t('content.openAppTitle'),
      body: t('content.openAppBody'),
      path: HOME_PATH,
    }),
  };
}

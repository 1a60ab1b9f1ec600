import { useTranslation } from 'react-i18next';
import { getSurah } from '../../content/quran';
import type { Surah, VerseKey, VerseRange } from '../../domain/quran/types';
import { formatNumberRange } from '../../domain/quran/verseKey';
import { useFormat } from '../../i18n/useFormat';

/** The names of surahs and verses in the interface language. */
export function useQuranLabels() {
  const { t } = useTranslation('quran');
  const { language, formatDigits, joinDetails } = useFormat();

  function getSurahName(surah: number): string {
    return getSurah(surah).name[language];
  }

  function formatSurahTitle(surah: number): string {
    return t('surahTitle', { name: getSurahName(surah) });
  }

  function formatSurahDetails({ revelation, verseCount }: Surah): string {
    return joinDetails(t(`revelation.${revelation}`), t('verseCount', { count: verseCount }));
  }

  function formatRange({ surah, fromAyah, toAyah }: VerseRange): string {
    return `${getSurahName(surah)} ${formatDigits(formatNumberRange(fromAyah, toAyah))}`;
  }

  function formatVerse({ surah, ayah }: VerseKey): string {
    return formatRange({ surah, fromAyah: ayah, toAyah: ayah });
  }

  return { getSurahName, formatSurahTitle, formatSurahDetails, formatRange, formatVerse };
}

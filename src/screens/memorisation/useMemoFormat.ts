import { useTranslation } from 'react-i18next';
import { formatRangeTitle, getMemoTitle, type MemoText } from '../../content/memorisation/texts';
import { countDaysBetween, type IsoDate, isSameYear } from '../../domain/dates';
import type { MemoRecord } from '../../domain/memorisation/record';
import type { VerseRange } from '../../domain/quran/types';
import { useFormat } from '../../i18n/useFormat';

/** The labels that the memorisation screens share. */
export function useMemoFormat() {
  const { t } = useTranslation('memorisation');
  const { language, formatDate } = useFormat();

  function formatTitle(record: MemoRecord): string {
    return getMemoTitle(record)[language];
  }

  function formatDueDate(dueDate: IsoDate, today: IsoDate): string {
    const dayCount = countDaysBetween(today, dueDate);
    if (dayCount < 0) return t('overdue', { count: -dayCount });
    if (dayCount === 0) return t('today');
    if (dayCount === 1) return t('tomorrow');
    return formatDate(dueDate, { withYear: !isSameYear(dueDate, today) });
  }

  function formatVerse(surah: number, ayah: number): string {
    return formatRangeTitle({ surah, fromAyah: ayah, toAyah: ayah })[language];
  }

  function formatVerseCount({ fromAyah, toAyah }: VerseRange): string {
    return t('verseCount', { count: toAyah - fromAyah + 1 });
  }

  /** A dua's source, or the extent of a Quranic text. */
  function formatDetails({ source, title, dua, ranges = [] }: MemoText): string {
    if (dua) return language === 'ar' ? dua.arabicSource : dua.source;
    const first = ranges[0];
    const last = ranges[ranges.length - 1];
    if (!first || !last) return '';
    if (source === 'juz')
      return `${formatVerse(first.surah, first.fromAyah)} – ${formatVerse(last.surah, last.toAyah)}`;
    const rangeTitle = formatRangeTitle(first)[language];
    const isNamedAshir = source === 'ashir' && title[language] !== rangeTitle;
    return isNamedAshir ? rangeTitle : formatVerseCount(first);
  }

  return { formatTitle, formatDueDate, formatDetails };
}

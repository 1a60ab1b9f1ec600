import { getRangeVerses, getSurah, getVerseMeaning } from '../../content/quran';
import type { Verse } from '../../domain/quran/types';
import { formatNumberRange } from '../../domain/quran/verseKey';
import type { Settings } from '../../domain/settings';
import type { ShareableText } from '../../domain/shareableText';
import { i18n } from '../../i18n';
import { FORMATTERS } from '../../i18n/format';

/** Two verses that the edition translates as one text are shared together. */
export function createShareableVerse(
  verse: Verse,
  { language, meaningEdition }: Pick<Settings, 'language' | 'meaningEdition'>,
): ShareableText {
  const t = i18n.getFixedT(language, 'quran');
  const { text, edition, fromAyah, toAyah } = getVerseMeaning(verse, meaningEdition);
  const verses = getRangeVerses({ surah: verse.surah, fromAyah, toAyah });
  return {
    passages: verses,
    reading: verses.map(({ reading }) => reading).join('\n'),
    meaning: text,
    source: t('verse.source', {
      name: getSurah(verse.surah).name[language],
      ayahs: FORMATTERS[language].formatDigits(formatNumberRange(fromAyah, toAyah)),
    }),
    meaningCredit: t('meaningCredit', { edition: t(`editions.${edition}`) }),
  };
}

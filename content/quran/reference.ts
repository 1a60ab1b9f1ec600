import type { LocalizedText } from '../../src/domain/language';
import type { VerseRange } from '../../src/domain/quran/types';
import { formatNumberRange } from '../../src/domain/quran/verseKey';
import { toArabicDigits } from '../../src/domain/text/digits';
import { SURAH_NAMES } from './surahNames';

export function formatVerseReference({ surah, fromAyah, toAyah }: VerseRange): LocalizedText {
  const names = SURAH_NAMES[surah - 1];
  if (!names) throw new RangeError(`surah=${surah} is out of range.`);

  const [turkishName, arabicTitle] = names;
  const ayahs = formatNumberRange(fromAyah, toAyah);
  return {
    tr: `${turkishName} sûresi, ${ayahs}`,
    ar: `سورة ${arabicTitle.replace(/\p{M}/gu, '')}، ${toArabicDigits(ayahs)}`,
  };
}

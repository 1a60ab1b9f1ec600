import type { Dua } from '../../domain/duas/types';
import type { LocalizedText } from '../../domain/language';
import { formatAshirRef, formatAyahSpan, NAMED_ASHIRS, parseAshirRef } from '../../domain/memorisation/ashir';
import type { CustomFields, MemoTextRef } from '../../domain/memorisation/record';
import { JUZ_COUNT, SURAH_COUNT } from '../../domain/quran/mushaf';
import type { VerseRange } from '../../domain/quran/types';
import { toArabicDigits } from '../../domain/text/digits';
import { parseInteger } from '../../domain/text/parseInteger';
import { getDhikr } from '../dhikr';
import { findDua } from '../duas';
import { getSurah, listJuz, listSurahs } from '../quran';

/** A text that can be memorised. `ref` is canonical. Finding one parses no surah file. */
export interface MemoText extends MemoTextRef, Partial<CustomFields> {
  title: LocalizedText;
  /** The verses of a surah, a juz or an ashir. */
  ranges?: VerseRange[];
  dua?: Dua;
}

function findSurahText(ref: string): MemoText | undefined {
  const result = parseInteger(ref, { min: 1, max: SURAH_COUNT });
  if (!result.ok) return undefined;
  const surah = result.value;
  return {
    source: 'surah',
    ref: String(surah),
    title: getDhikr(`surah:${surah}`).title,
    ranges: [{ surah, fromAyah: 1, toAyah: getSurah(surah).verseCount }],
  };
}

function findJuzText(ref: string): MemoText | undefined {
  const result = parseInteger(ref, { min: 1, max: JUZ_COUNT });
  if (!result.ok) return undefined;
  const juz = String(result.value);
  return {
    source: 'juz',
    ref: juz,
    title: { tr: `${juz}. Cüz`, ar: `الجزء ${toArabicDigits(juz)}` },
    ranges: listJuz()[result.value - 1]?.segments,
  };
}

export function formatRangeTitle(range: VerseRange): LocalizedText {
  const { name } = getSurah(range.surah);
  const ayahs = formatAyahSpan(range);
  return { tr: `${name.tr} ${ayahs}`, ar: `${name.ar} ${toArabicDigits(ayahs)}` };
}

function findAshirText(ref: string): MemoText | undefined {
  const range = parseAshirRef(ref);
  const surah = range && listSurahs()[range.surah - 1];
  if (!range || !surah || range.toAyah > surah.verseCount) return undefined;
  const canonicalRef = formatAshirRef(range);
  const title = NAMED_ASHIRS.find((ashir) => ashir.ref === canonicalRef)?.title ?? formatRangeTitle(range);
  return { source: 'ashir', ref: canonicalRef, title, ranges: [range] };
}

function findDuaText(ref: string): MemoText | undefined {
  const ashir = NAMED_ASHIRS.find(({ duaId }) => duaId === ref);
  if (ashir) return findAshirText(ashir.ref);
  const dua = findDua(ref);
  return dua && { source: 'dua', ref, title: { tr: dua.title, ar: dua.arabicTitle }, dua };
}

/** Undefined if this build has no such text. */
export function findMemoText(textRef: MemoTextRef & Partial<CustomFields>): MemoText | undefined {
  const { source, ref, customTitle = '', customText, customMeaning } = textRef;
  switch (source) {
    case 'surah':
      return findSurahText(ref);
    case 'juz':
      return findJuzText(ref);
    case 'ashir':
      return findAshirText(ref);
    case 'dua':
      return findDuaText(ref);
    case 'custom':
      if (!customText) return undefined;
      return { source, ref, title: { tr: customTitle, ar: customTitle }, customText, customMeaning };
  }
}

/** For stored records. A text that only a newer version on another device knows is still listed. */
export function getMemoTitle(record: MemoTextRef & Partial<CustomFields>): LocalizedText {
  return findMemoText(record)?.title ?? { tr: 'Ezber', ar: 'محفوظ' };
}

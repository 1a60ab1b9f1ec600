import type { LocalizedText } from '../language';
import type { VerseRange } from '../quran/types';
import { toAsciiDigits } from '../text/digits';
import { cleanText } from '../text/normalize';

interface NamedAshir {
  ref: string;
  title: LocalizedText;
  /** The dua with the same verses, which is memorised as this ashir. */
  duaId?: string;
}

export const NAMED_ASHIRS: readonly NamedAshir[] = [
  { ref: '2:255', title: { tr: 'Âyetü’l-Kürsî', ar: 'آية الكرسي' }, duaId: 'ayetel-kursi' },
  { ref: '2:285-286', title: { tr: 'Âmenerrasûlü', ar: 'خواتيم البقرة' }, duaId: 'amenerrasulu' },
  { ref: '59:22-24', title: { tr: 'Hüvallâhüllezî', ar: 'خواتيم الحشر' } },
  { ref: '59:21-24', title: { tr: 'Lev enzelnâ', ar: 'لو أنزلنا هذا القرآن' } },
  { ref: '2:1-5', title: { tr: 'Elif lâm mîm', ar: 'فواتح البقرة' } },
  { ref: '3:18-19', title: { tr: 'Şehidallâhü', ar: 'شهد الله' } },
  { ref: '3:26-27', title: { tr: 'Kulillâhümme', ar: 'قل اللهم مالك الملك' } },
  { ref: '9:128-129', title: { tr: 'Lekad câeküm', ar: 'خواتيم التوبة' } },
  { ref: '18:1-10', title: { tr: 'Kehf’in ilk on ayeti', ar: 'فواتح الكهف' } },
  { ref: '18:107-110', title: { tr: 'Kehf’in son ayetleri', ar: 'خواتيم الكهف' } },
  { ref: '24:35', title: { tr: 'Nûr ayeti', ar: 'آية النور' } },
  { ref: '48:27-29', title: { tr: 'Lekad sadakallâhü', ar: 'خواتيم الفتح' } },
];

const ASHIR_REF = /^(\d+) ?: ?(\d+)(?: ?[-–] ?(\d+))?$/;

export function formatAyahSpan({ fromAyah, toAyah }: Pick<VerseRange, 'fromAyah' | 'toAyah'>): string {
  return fromAyah === toAyah ? `${fromAyah}` : `${fromAyah}-${toAyah}`;
}

export function formatAshirRef(range: VerseRange): string {
  return `${range.surah}:${formatAyahSpan(range)}`;
}

/** Checks the syntax and the order only; the caller checks that the verses exist. */
export function parseAshirRef(ref: string): VerseRange | null {
  const match = ASHIR_REF.exec(toAsciiDigits(cleanText(ref)));
  if (!match) return null;
  const range = { surah: Number(match[1]), fromAyah: Number(match[2]), toAyah: Number(match[3] ?? match[2]) };
  return range.fromAyah >= 1 && range.fromAyah <= range.toAyah ? range : null;
}

export function intersectRanges(first: VerseRange, second: VerseRange): VerseRange | null {
  const fromAyah = Math.max(first.fromAyah, second.fromAyah);
  const toAyah = Math.min(first.toAyah, second.toAyah);
  return first.surah === second.surah && fromAyah <= toAyah ? { surah: first.surah, fromAyah, toAyah } : null;
}

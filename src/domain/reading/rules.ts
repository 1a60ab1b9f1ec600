import type { Vowel } from './sound';

export type ConsonantGroup = 'plain' | 'ra' | 'guttural' | 'uvular' | 'emphatic';

export const CONSONANTS: Record<string, { latin: string; group: ConsonantGroup }> = {
  ء: { latin: "'", group: 'plain' },
  ب: { latin: 'b', group: 'plain' },
  ت: { latin: 't', group: 'plain' },
  ة: { latin: 't', group: 'plain' },
  ث: { latin: 's', group: 'plain' },
  ج: { latin: 'c', group: 'plain' },
  ح: { latin: 'h', group: 'guttural' },
  خ: { latin: 'h', group: 'guttural' },
  د: { latin: 'd', group: 'plain' },
  ذ: { latin: 'z', group: 'plain' },
  ر: { latin: 'r', group: 'ra' },
  ز: { latin: 'z', group: 'plain' },
  س: { latin: 's', group: 'plain' },
  ش: { latin: 'ş', group: 'plain' },
  ص: { latin: 's', group: 'emphatic' },
  ض: { latin: 'd', group: 'emphatic' },
  ط: { latin: 't', group: 'emphatic' },
  ظ: { latin: 'z', group: 'emphatic' },
  ع: { latin: "'", group: 'guttural' },
  غ: { latin: 'ğ', group: 'uvular' },
  ف: { latin: 'f', group: 'plain' },
  ق: { latin: 'k', group: 'uvular' },
  ك: { latin: 'k', group: 'plain' },
  ل: { latin: 'l', group: 'plain' },
  م: { latin: 'm', group: 'plain' },
  ن: { latin: 'n', group: 'plain' },
  ه: { latin: 'h', group: 'plain' },
  و: { latin: 'v', group: 'plain' },
  ي: { latin: 'y', group: 'plain' },
};

export const SUN_LETTERS = 'تثدذرزسشصضطظلن';

/** Different letters that the Uthmani text merges inside a word. */
export const ASSIMILATED_PAIRS = ['دت', 'طت', 'قك'];

/** A short vowel takes its colour from the group of its consonant. */
export const SHORT_VOWELS: Record<ConsonantGroup, Record<Vowel, string>> = {
  plain: { fatha: 'e', kasra: 'i', damma: 'ü', imala: 'e' },
  ra: { fatha: 'a', kasra: 'i', damma: 'u', imala: 'e' },
  guttural: { fatha: 'a', kasra: 'i', damma: 'u', imala: 'e' },
  uvular: { fatha: 'a', kasra: 'ı', damma: 'u', imala: 'e' },
  emphatic: { fatha: 'a', kasra: 'ı', damma: 'u', imala: 'e' },
};

export const LONG_VOWELS: Record<Vowel, string> = { fatha: 'â', kasra: 'î', damma: 'û', imala: 'ê' };

/** Of a pair of these marks, the reader stops at only one. */
export const PAIRED_STOP = '\u06DB';

/** Signs that end a phrase, and the punctuation written for each. */
export const STOPS: Record<string, string> = {
  '\u06D6': ',', // sad-lam: stop permitted
  '\u06D7': ',', // qaf-lam: stop preferred
  '\u06D8': ',', // meem: stop required
  '\u06DA': ',', // jeem: stop permitted
  [PAIRED_STOP]: ',',
  '،': ',',
  ',': ',',
  '؛': ';',
  ':': ':',
  '.': '.',
  '؟': '?',
  '!': '!',
  '\n': '\n',
};

/** Free-standing signs that do not change the reading. */
export const UNREAD_SIGNS = [
  '\u06D9', // lam-alif: do not stop
  '\u06DC', // sakta: a pause without a stop
  '\u06DE', // hizb
  '\u06E9', // prostration
];

export const OPENING_LETTER_GROUPS = 'الم المص الر المر كهيعص طه طسم طس يس ص حم عسق ق ن'.split(' ');

export const OPENING_LETTER_NAMES: Record<string, string> = {
  ا: 'أَلِفْ',
  ح: 'حَا',
  ر: 'رَا',
  س: 'سِينْ',
  ص: 'صَادْ',
  ط: 'طَا',
  ع: 'عَيْنْ',
  ق: 'قَافْ',
  ك: 'كَافْ',
  ل: 'لَامْ',
  م: 'مِيمْ',
  ن: 'نُونْ',
  ه: 'هَا',
  ي: 'يَا',
};

/** Stems whose ordinary spelling omits a long vowel or adds a silent waw. */
export const IRREGULAR_STEMS = [
  { written: 'إِلَه', spoken: 'إِلَاه' },
  { written: 'اِلَه', spoken: 'إِلَاه' },
  { written: 'هَذَا', spoken: 'هَاذَا' },
  { written: 'هَذِه', spoken: 'هَاذِه' },
  { written: 'هَذَيْن', spoken: 'هَاذَيْن' },
  { written: 'هَكَذَا', spoken: 'هَاكَذَا' },
  { written: 'هَؤُلَا', spoken: 'هَاؤُلَا' },
  { written: 'ذَلِك', spoken: 'ذَالِك' },
  { written: 'لَكِن', spoken: 'لَاكِن' },
  { written: 'رَحْمَن', spoken: 'رَحْمَان' },
  { written: 'سَمَوَات', spoken: 'سَمَاوَات' },
  { written: 'إِسْحَق', spoken: 'إِسْحَاق' },
  { written: 'دَاوُد', spoken: 'دَاوُود' },
  { written: 'أُولَئِك', spoken: 'أُلَائِك' },
  { written: 'أُولَٰئِك', spoken: 'أُلَائِك' },
  { written: 'أُولُو', spoken: 'أُلُو' },
  { written: 'أُولِي', spoken: 'أُلِي' },
];

// The lists below hold pronounced consonants only, with every hamza written as ء.

/** A final ha that stays short: it belongs to the root or, in 39:7, is read short. */
export const SHORT_HA_ENDINGS = ['يرضه', 'نفقه', 'ءكره', 'تكره', 'يكره', 'توجه', 'منزه'];

/** Verbs whose first root letter looks like the lam of the article. */
export const LAM_INITIAL_VERBS = ['لعنهم', 'لغو'];

/** Words that start with i although their first vowel is a damma, which here is only an ending. */
export const KASRA_START_WORDS = ['بن', 'سم', 'سمه', 'سمك', 'مرء', 'مش', 'قض', 'مض', 'ءت', 'ءتن'];

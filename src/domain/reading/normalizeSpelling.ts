import { IRREGULAR_STEMS, OPENING_LETTER_GROUPS, OPENING_LETTER_NAMES } from './rules';
import {
  ALIF,
  ALIF_MADDA,
  ALIF_MAQSURA,
  BA,
  DAGGER_ALIF,
  DAMMA,
  DAMMATAN,
  FA,
  FATHA,
  FATHATAN,
  HA,
  HAMZA,
  HAMZA_ABOVE,
  HAMZA_FORMS,
  IQLAB_MEEMS,
  ISHMAM,
  JOINING_ALIF,
  KAF,
  KASRA,
  KASRATAN,
  LAM,
  LOW_DIAMOND,
  MADDA,
  MEEM,
  NUN,
  RECTANGULAR_ZERO,
  ROUNDED_ZERO,
  SAD,
  SEEN,
  SHADDA,
  SMALL_HIGH_YA,
  SMALL_LOW_SEEN,
  SMALL_NUN,
  SMALL_SEEN,
  SMALL_WAW,
  SMALL_YA,
  SUBSCRIPT_ALIF,
  SUKUN,
  TA,
  TASHIL,
  TATWEEL,
  WAW,
  YA,
} from './signs';

interface Rewrite {
  pattern: RegExp;
  replacement: string;
}

function createRewrite(pattern: string, replacement: string): Rewrite {
  return { pattern: new RegExp(pattern, 'g'), replacement };
}

const SHORT_VOWEL = `[${FATHA}${DAMMA}${KASRA}]`;
const VOWEL_SIGN = `[${FATHATAN}-${KASRA}${DAGGER_ALIF}${SUBSCRIPT_ALIF}${LOW_DIAMOND}]`;
const CONJUNCTION = `(?:[${WAW}${FA}]${FATHA})`;
const PREPOSITION = `(?:[${BA}${LAM}]${KASRA}|[${KAF}${LAM}${TA}]${FATHA})`;
const INTERROGATIVE = `(?:[${HAMZA_FORMS}]${FATHA}(?!${ALIF}))`;
const PREFIXES = `^${INTERROGATIVE}?${CONJUNCTION}?${PREPOSITION}?`;
const ARTICLE = `(?:(?:${ALIF}${FATHA}?)?${LAM}${SUKUN}?)`;
/** A consonant that closes the previous syllable: it has a sukun, a shadda or no sign. */
const CLOSING_CONSONANT = `[${BA}-${YA}${HAMZA_FORMS}](?!${VOWEL_SIGN}|$)`;

const SIGN_REWRITES = [
  // Alif with madda is hamza + â, except at a word's end or before a hamza, where it is only â.
  createRewrite(`${FATHA}[${ALIF_MADDA}${MADDA}](?=[${HAMZA_FORMS}]|$)`, FATHA + ALIF),
  createRewrite(`${ALIF_MADDA}|^${ALIF}${MADDA}`, HAMZA + FATHA + ALIF),
  // Tajwid signs are not written.
  createRewrite(`[${MADDA}${IQLAB_MEEMS}${ISHMAM}${SMALL_LOW_SEEN}]`, ''),
  createRewrite(`(${VOWEL_SIGN}+)${SHADDA}`, `${SHADDA}$1`),
  // A combining hamza replaces its seat.
  createRewrite(
    `[${TATWEEL}${DAGGER_ALIF}${ALIF}${WAW}${YA}${ALIF_MAQSURA}]([${FATHATAN}-${SUKUN}]?)${HAMZA_ABOVE}`,
    `${HAMZA}$1`,
  ),
  createRewrite(TATWEEL, ''),
];

const UTHMANI_REWRITES = [
  // A shadda on a word's first letter marks tajwid: min rabbihim.
  createRewrite(`^(.)${SHADDA}`, '$1'),
  createRewrite(`[${ALIF}${WAW}${YA}${ALIF_MAQSURA}]${ROUNDED_ZERO}`, ''),
  createRewrite(ALIF + TASHIL, HAMZA + FATHA),
  createRewrite(SAD + SMALL_SEEN, SEEN),
  createRewrite(SMALL_NUN, NUN),
  createRewrite(ALIF_MAQSURA + SUKUN, YA + SUKUN),
  createRewrite(`${SMALL_HIGH_YA}|${SMALL_YA}(?!$)`, YA),
  createRewrite(`${SMALL_WAW}(?!$)`, WAW),
  // A waw or alif maqsura that only carries a dagger alif is silent: salât, alâ.
  createRewrite(`${FATHA}${WAW}${DAGGER_ALIF}(?!${ALIF_MAQSURA})|${ALIF_MAQSURA}${DAGGER_ALIF}`, DAGGER_ALIF),
];

const ORDINARY_REWRITES = [
  // Signs typed on the neighbouring letter: the article's sukun, tanwin, the fatha of lam-alif.
  createRewrite(`${ALIF}${SUKUN}${LAM}(?!${VOWEL_SIGN})`, ALIF + LAM + SUKUN),
  createRewrite(`([${ALIF}${ALIF_MAQSURA}])(${SHADDA}?${FATHATAN})`, '$2$1'),
  createRewrite(`(^|[^${ALIF}])${LAM}${ALIF}(${SHADDA}?[${FATHA}${DAGGER_ALIF}])`, `$1${LAM}$2${ALIF}`),
  // The kasra of a lam is often omitted in lillâh, and in the article before a joining alif.
  createRewrite(`^${CONJUNCTION}?${LAM}(?=${LAM})`, `$&${KASRA}`),
  createRewrite(`(${PREFIXES}${ALIF}${LAM})${SUKUN}?(?=${ALIF}${CLOSING_CONSONANT})`, `$1${KASRA}`),
  // The silent waw of the name Amr.
  createRewrite(`([${DAMMATAN}${KASRATAN}])${WAW}$`, '$1'),
  // The alif of "ene" is long only at a stop.
  createRewrite(
    `^${CONJUNCTION}?[${HAMZA_FORMS}${ALIF}]${FATHA}${NUN}${FATHA}${ALIF}$`,
    `$&${RECTANGULAR_ZERO}`,
  ),
  // After the article, a stem's first letter may carry a shadda.
  ...IRREGULAR_STEMS.map(({ written, spoken }) =>
    createRewrite(
      `(${PREFIXES}${ARTICLE}?${written[0]}${SHADDA}?)${written.slice(1)}`,
      `$1${spoken.slice(1)}`,
    ),
  ),
];

const TURKISH_STYLE_REWRITES = [
  createRewrite(`${HA}[${LOW_DIAMOND}${SUBSCRIPT_ALIF}]$`, HA + KASRA + SMALL_YA),
  createRewrite(`${LOW_DIAMOND}(?!${DAGGER_ALIF})`, SUBSCRIPT_ALIF),
  // A long û with its damma on the waw (mazlûm), or sharing one waw with a hamza (hâtıûn).
  createRewrite(
    `([${FATHA}-${SUKUN}](?![${ALIF}${WAW}${YA}])[${HAMZA}-${YA}])${WAW}${DAMMA}`,
    `$1${DAMMA}${WAW}`,
  ),
  createRewrite(`([${HAMZA_FORMS}]${DAMMA})(?=${NUN}${FATHA}$)`, `$1${WAW}`),
];

const JOINING_ALIF_REWRITES = [
  createRewrite(`^${ALIF}(?!${VOWEL_SIGN})`, JOINING_ALIF),
  createRewrite(`^(${CONJUNCTION})${ALIF}(?=${CLOSING_CONSONANT})`, `$1${JOINING_ALIF}`),
  // After other prefixes only the article counts: the alif of "kâffeten" and "tâmmen" is long.
  createRewrite(`(${PREFIXES})${ALIF}(?=${LAM}(?!${VOWEL_SIGN})|${LAM}${KASRA}${ALIF})`, `$1${JOINING_ALIF}`),
];

const NAME_OF_GOD_START = `([${ALIF}${JOINING_ALIF}${HAMZA_FORMS}]${FATHA}?${LAM}|^${CONJUNCTION}?${LAM}${KASRA})`;
const NAME_OF_GOD_END = `(?=${HA}(?:${SHORT_VOWEL}|${SUKUN})?(?:${MEEM}${SHADDA}${FATHA})?$)`;
/** The lam of Allâh in normal spelling; no other word has a shadda after a dagger alif. */
export const NAME_OF_GOD_LAM = LAM + DAGGER_ALIF + SHADDA;

const REWRITES = [
  ...SIGN_REWRITES,
  ...UTHMANI_REWRITES,
  ...ORDINARY_REWRITES,
  ...TURKISH_STYLE_REWRITES,
  ...JOINING_ALIF_REWRITES,
  createRewrite(
    `${NAME_OF_GOD_START}${LAM}${SHADDA}?${FATHA}?${DAGGER_ALIF}?${NAME_OF_GOD_END}`,
    `$1${NAME_OF_GOD_LAM}`,
  ),
  // The Uthmani text attaches the vocative yâ, and the hâ of "hâ entüm", to the next word.
  createRewrite(`^${CONJUNCTION}?${YA}${FATHA}${DAGGER_ALIF}(?!$)`, '$& '),
  createRewrite(`^${HA}${FATHA}${DAGGER_ALIF}(?=[${HAMZA_FORMS}]${FATHA})`, '$& '),
];

/** Rewrites a word in any supported spelling as the word or words that `parseWord` reads. */
export function normalizeSpelling(word: string): string[] {
  const letters = word.replaceAll(MADDA, '');
  if (OPENING_LETTER_GROUPS.includes(letters)) {
    return [...letters].map((letter) => OPENING_LETTER_NAMES[letter] ?? letter);
  }
  return REWRITES.reduce((text, { pattern, replacement }) => text.replace(pattern, replacement), word).split(
    ' ',
  );
}

import { NAME_OF_GOD_LAM } from './normalizeSpelling';
import { ASSIMILATED_PAIRS, LAM_INITIAL_VERBS, SHORT_HA_ENDINGS, SUN_LETTERS } from './rules';
import {
  ALIF,
  ALIF_MAQSURA,
  DAGGER_ALIF,
  DAMMA,
  DAMMATAN,
  FA,
  FATHA,
  FATHATAN,
  HA,
  HAMZA,
  HAMZA_FORMS,
  JOINING_ALIF,
  KASRA,
  KASRATAN,
  LAM,
  LOW_DIAMOND,
  RECTANGULAR_ZERO,
  SHADDA,
  SMALL_WAW,
  SMALL_YA,
  SUBSCRIPT_ALIF,
  SUKUN,
  WAW,
  YA,
} from './signs';
import { getConsonants, type Sound, type Vowel, type Word } from './sound';
import { assertKnownLetters, assertVocalised } from './validateWord';

const LONG_VOWEL_SIGNS = DAGGER_ALIF + SUBSCRIPT_ALIF + LOW_DIAMOND;
const LETTER_WITH_SIGNS = new RegExp(`.[${FATHATAN}-${SUKUN}${LONG_VOWEL_SIGNS}${RECTANGULAR_ZERO}]*`, 'gu');
const LONG_VOWEL_SIGN = new RegExp(`[${LONG_VOWEL_SIGNS}]`);
const TANWIN = new RegExp(`[${FATHATAN}${DAMMATAN}${KASRATAN}]`);
/** The text before the article's lam: a joining alif, the prefix li or le, or nothing (26:176). */
const ARTICLE_START = new RegExp(
  `^$|${JOINING_ALIF}$|^([${WAW}${FA}]${FATHA})?${LAM}${SHADDA}?[${KASRA}${FATHA}]$`,
);

const VOWEL_BY_SIGN: Record<string, Vowel> = {
  [FATHA]: 'fatha',
  [FATHATAN]: 'fatha',
  [DAGGER_ALIF]: 'fatha',
  [KASRA]: 'kasra',
  [KASRATAN]: 'kasra',
  [SUBSCRIPT_ALIF]: 'kasra',
  [DAMMA]: 'damma',
  [DAMMATAN]: 'damma',
  [LOW_DIAMOND]: 'imala',
};

const LENGTHENING_LETTERS: Record<Vowel, string[]> = {
  fatha: [ALIF, ALIF_MAQSURA],
  kasra: [YA, ALIF_MAQSURA, SMALL_YA],
  damma: [WAW, SMALL_WAW],
  imala: [],
};

/** Parses one letter with its signs. A consonant without a sign has no vowel. */
function parseLetter(text: string): Sound {
  const letter = text.charAt(0);
  const vowel = VOWEL_BY_SIGN[text.replace(SHADDA, '').charAt(1)] ?? null;
  const isHamza =
    HAMZA_FORMS.includes(letter) || (letter === ALIF && (vowel !== null || text.includes(SUKUN)));
  return {
    letter: isHamza ? HAMZA : letter,
    vowel,
    length: LONG_VOWEL_SIGN.test(text) ? 'long' : 'short',
    isDoubled: text.includes(SHADDA),
    hasTanwin: TANWIN.test(text),
    role: text === NAME_OF_GOD_LAM ? 'nameOfGod' : null,
  };
}

function lengthensVowel(letter: string, previous: Sound): boolean {
  return (
    previous.vowel !== null && !previous.hasTanwin && LENGTHENING_LETTERS[previous.vowel].includes(letter)
  );
}

function getVowelLength(lengtheningText: string, previous: Sound): Sound['length'] {
  if (lengtheningText.includes(RECTANGULAR_ZERO)) return 'longAtStop';
  const isPronounVowel = previous.letter === HA && [SMALL_WAW, SMALL_YA].includes(lengtheningText);
  return isPronounVowel ? 'longUnlessStop' : 'long';
}

/** The seat of tanwin, the alif of the plural and of "mie", and a waw or ya after a dagger alif. */
function isSilentLetter(text: string, previous: Sound): boolean {
  if (text === ALIF) return previous.vowel !== null || previous.letter === WAW;
  if (text === ALIF_MAQSURA) return previous.hasTanwin;
  return (text === WAW || text === YA) && previous.length === 'long';
}

function parseSounds(word: string): Sound[] {
  const sounds: Sound[] = [];
  for (const { 0: text, index } of word.matchAll(LETTER_WITH_SIGNS)) {
    if (text === JOINING_ALIF) continue;
    const sound = parseLetter(text);
    const previous = sounds.at(-1);
    const isBare = sound.vowel === null && !sound.isDoubled;
    if (isBare && previous && lengthensVowel(sound.letter, previous)) {
      previous.length = getVowelLength(text, previous);
      continue;
    }
    if (previous && isSilentLetter(text, previous)) continue;
    if (sound.letter === ALIF_MAQSURA) sound.letter = YA;
    if (isBare && sound.letter === LAM && ARTICLE_START.test(word.slice(0, index))) sound.role = 'articleLam';
    sounds.push(sound);
  }
  return sounds;
}

/** Drops the article's lam before a sun letter, and unmarks a root lam that was taken for the article. */
function resolveArticle(sounds: Sound[]): void {
  const index = sounds.findIndex((sound) => sound.letter === LAM && sound.vowel === null);
  const lam = sounds[index];
  const next = sounds[index + 1];
  if (!lam || !next) return;
  const isSunLetter = SUN_LETTERS.includes(next.letter);
  if (isSunLetter && next.isDoubled) {
    next.role ??= 'sunLetter';
    sounds.splice(index, 1);
  } else if (isSunLetter || LAM_INITIAL_VERBS.includes(getConsonants(sounds.slice(index)))) {
    lam.role = null;
  }
}

/** A shadda after a vowelless consonant marks tajwid: abedtüm. */
function removeAssimilation(sounds: Sound[]): void {
  sounds.forEach((sound, index) => {
    const previous = sounds[index - 1];
    if (previous?.vowel !== null) return;
    const isAssimilated =
      previous.letter === sound.letter || ASSIMILATED_PAIRS.includes(previous.letter + sound.letter);
    if (isAssimilated) sound.isDoubled = false;
  });
}

/** The pronoun -hû or -hî is long after a short vowel, which ordinary spelling does not show. */
function lengthenPronoun(sounds: Sound[]): void {
  const last = sounds.at(-1);
  const previous = sounds.at(-2);
  if (last?.letter !== HA || last.length !== 'short' || last.hasTanwin || last.isDoubled) return;
  if (!previous?.vowel || previous.length !== 'short') return;
  const pronounVowel = previous.vowel === 'kasra' ? 'kasra' : 'damma';
  const hasArticle = sounds.some((sound) => sound.role !== null);
  const isException = SHORT_HA_ENDINGS.some((ending) => getConsonants(sounds).endsWith(ending));
  if (last.vowel === pronounVowel && !hasArticle && !isException) last.length = 'longUnlessStop';
}

/** Parses a word from `normalizeSpelling` into the sounds that it has in mid-phrase. */
export function parseWord(text: string): Word {
  const sounds = parseSounds(text);
  const word = { sounds, joinsPrevious: text.startsWith(JOINING_ALIF) || text[1] === SUKUN };
  assertKnownLetters(sounds, text);
  resolveArticle(sounds);
  removeAssimilation(sounds);
  assertVocalised(word, text);
  lengthenPronoun(sounds);
  return word;
}

import { SHADDA, SUKUN } from '../../src/domain/reading/signs';

interface Letter {
  base: string;
  vowel: string;
  hasShadda: boolean;
}

interface Word {
  text: string;
  /** The word without its marks. */
  spelling: string;
  letters: Letter[];
}

const WORD = /[\u0621-\u064A][\u0621-\u0652]*/g;
const LETTER_WITH_MARKS = /[\u0621-\u064A][\u064B-\u0652]*/g;

/** Removes the differences between typesetting conventions, none of which changes a word. */
function normalizeTypography(text: string): string {
  return (
    text
      .normalize('NFC')
      // Tatweel and superscript alef.
      .replace(/[\u0640\u0670]/g, '')
      // The marks of a lam-alef ligature belong to the lam.
      .replace(/لا([\u064B-\u0652]+)/g, 'ل$1ا')
      // Fathatan belongs to the letter before its alef.
      .replace(/([اى])\u064B/g, '\u064B$1')
      // A dotless yeh that carries a mark or follows a kasra is a yeh.
      .replace(/ى(?=[\u064C-\u0652])|(?<=\u0650\u0651?)ى/g, 'ي')
  );
}

function parseWords(text: string): Word[] {
  return (normalizeTypography(text).match(WORD) ?? []).map((word) => {
    const letters = (word.match(LETTER_WITH_MARKS) ?? []).map((letter) => ({
      base: letter.charAt(0),
      vowel: letter.slice(1).replace(SHADDA, ''),
      hasShadda: letter.includes(SHADDA),
    }));
    return { text: word, spelling: letters.map(({ base }) => base).join(''), letters };
  });
}

/** Compares the letters that are vocalised in both words. A pausal sukun matches any final vowel. */
function haveSameMarks(word: Word, reference: Word): boolean {
  return word.letters.every((letter, index) => {
    const referenceLetter = reference.letters[index];
    if (!letter.vowel || !referenceLetter?.vowel) return true;
    const isFinal = index === word.letters.length - 1;
    if (isFinal && [letter.vowel, referenceLetter.vowel].includes(SUKUN)) return true;
    return letter.vowel === referenceLetter.vowel && letter.hasShadda === referenceLetter.hasShadda;
  });
}

function countMatchingWords(words: Word[], referenceWords: Word[], offset: number): number {
  const mismatchIndex = words.findIndex((word, index) => {
    const reference = referenceWords[offset + index];
    return word.spelling !== reference?.spelling || !haveSameMarks(word, reference);
  });
  return mismatchIndex === -1 ? words.length : mismatchIndex;
}

/** Returns null if `text` occurs in `reference` as consecutive whole words, else the first difference. */
export function findWordingMismatch(text: string, reference: string): string | null {
  const words = parseWords(text);
  if (words.length === 0) return 'text has no Arabic words';

  const referenceWords = parseWords(reference);
  const matchLengths = referenceWords.map((_, offset) => countMatchingWords(words, referenceWords, offset));
  const matchLength = Math.max(0, ...matchLengths);
  const mismatchedWord = words[matchLength];
  if (!mismatchedWord) return null;
  if (matchLength === 0) return `word 1 "${mismatchedWord.text}" is not in the reference`;

  const referenceWord = referenceWords[matchLengths.indexOf(matchLength) + matchLength];
  return `word ${matchLength + 1} is "${mismatchedWord.text}", reference has "${referenceWord?.text ?? ''}"`;
}

// "Three" followed by "and thirty" is 33, not 3.
const COUNT_PATTERNS: Record<number, RegExp> = {
  3: / ثلاثا (?!وثلاثين)| ثلاث مرا[تر] /,
  7: / سبع مرا[تر] /,
  10: / عشرا | عشر مرا[تر] /,
  33: / ثلاثا وثلاثين /,
  34: / أربعا وثلاثين /,
  100: / مائة مرة /,
};

/** Whether `reference` spells out `count` as a number of repetitions. */
export function containsCount(reference: string, count: number): boolean {
  const spellings = parseWords(reference).map(({ spelling }) => spelling);
  return COUNT_PATTERNS[count]?.test(` ${spellings.join(' ')} `) ?? false;
}

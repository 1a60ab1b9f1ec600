/** The 28 letters in abjad order: nine units, nine tens, nine hundreds, then 1000. */
const ABJAD_LETTERS = 'ابجدهوزحطيكلمنسعفصقرشتثخذضظغ';
const LETTERS_PER_MAGNITUDE = 9;
const LEADING_ARTICLE = /^ال/;
const NAME_OF_ALLAH = 'الله';

function getLetterValue(letter: string): number {
  const index = ABJAD_LETTERS.indexOf(letter);
  return ((index % LETTERS_PER_MAGNITUDE) + 1) * 10 ** Math.floor(index / LETTERS_PER_MAGNITUDE);
}

/**
 * The abjad value of a name without its leading article, which only "Allah" keeps.
 * A doubled letter counts once, and a hamza counts as the letter that carries it.
 */
export function computeNameCount(arabic: string): number {
  const letters = [...arabic.normalize('NFD')].filter((letter) => ABJAD_LETTERS.includes(letter)).join('');
  const countedLetters = letters === NAME_OF_ALLAH ? letters : letters.replace(LEADING_ARTICLE, '');
  return [...countedLetters].reduce((sum, letter) => sum + getLetterValue(letter), 0);
}

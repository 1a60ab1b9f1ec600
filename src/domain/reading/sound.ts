export type Vowel = 'fatha' | 'kasra' | 'damma' | 'imala';

/** One pronounced consonant and the vowel after it. */
export interface Sound {
  letter: string;
  vowel: Vowel | null;
  length: 'short' | 'long' | 'longAtStop' | 'longUnlessStop';
  isDoubled: boolean;
  hasTanwin: boolean;
  /** `articleLam` is pronounced; a `sunLetter` has absorbed it; `nameOfGod` is the lam of Allâh. */
  role: 'articleLam' | 'sunLetter' | 'nameOfGod' | null;
}

export interface Word {
  sounds: Sound[];
  /** True after a joining alif: the word takes its first vowel from the previous word. */
  joinsPrevious: boolean;
}

export function createSound(letter: string, vowel: Vowel | null): Sound {
  return { letter, vowel, length: 'short', isDoubled: false, hasTanwin: false, role: null };
}

export function getConsonants(sounds: Sound[]): string {
  return sounds.map((sound) => sound.letter).join('');
}

import { CONSONANTS, LONG_VOWELS, SHORT_VOWELS } from './rules';
import { AYN, DAD, FA, HAMZA, KAF, RA, WAW } from './signs';
import { getConsonants, type Sound } from './sound';

const PREFIX_LETTERS = [WAW, FA, KAF];
const ARD_STEM = HAMZA + RA + DAD;

function getConsonantRule({ letter }: Sound) {
  const rule = CONSONANTS[letter];
  if (!rule) throw new Error(`No consonant rule for letter "${letter}"`);
  return rule;
}

function isBackConsonant(sound: Sound | undefined): boolean {
  return sound !== undefined && !['plain', 'ra'].includes(getConsonantRule(sound).group);
}

/** Whether the consonant after `sounds[index]` turns its e into a, or its ü into u. */
function isColouredByNext(sounds: Sound[], index: number): boolean {
  const [sound, next, afterNext] = sounds.slice(index, index + 3);
  if (!sound || !next || next.role === 'sunLetter') return false; // vessalâtü
  if (next.role === 'nameOfGod') return true; // hüvallâhü, rasûlullâh
  if (next.letter === RA && next.vowel === null && afterNext) {
    // furkân, ard
    return sound.vowel === 'damma'
      ? isBackConsonant(afterNext)
      : getConsonants([sound, next, afterNext]) === ARD_STEM;
  }
  if (!isBackConsonant(next)) return false;
  if (sound.vowel === 'damma') return true; // muhammed
  if (next.vowel === null || next.isDoubled) return true; // na'büdü, mağdûbi
  const isPrefix = index === 0 && PREFIX_LETTERS.includes(sound.letter);
  return getConsonantRule(next).group === 'emphatic' && !isPrefix; // latîf, but vesaddeka
}

function spellVowel(sound: Sound, index: number, sounds: Sound[]): string {
  if (sound.vowel === null) return '';
  if (sound.length === 'long' || sound.length === 'longUnlessStop') return LONG_VOWELS[sound.vowel];
  const { group } = getConsonantRule(sound);
  const vowels = SHORT_VOWELS[group === 'plain' && isColouredByNext(sounds, index) ? 'guttural' : group];
  return vowels[sound.vowel] + (sound.hasTanwin ? 'n' : '');
}

/** Hamza and ayn are written only where a reader would otherwise miss the syllable break. */
function needsApostrophe(sound: Sound, previous: Sound | undefined): boolean {
  if (!previous) return false;
  const repeatsLongVowel =
    sound.vowel === previous.vowel && sound.length === 'long' && previous.length === 'long';
  return sound.vowel === null || previous.vowel === null || sound.isDoubled || repeatsLongVowel;
}

function spellConsonant(sound: Sound, previous: Sound | undefined): string {
  const { latin } = getConsonantRule(sound);
  if (sound.letter === HAMZA || sound.letter === AYN) return needsApostrophe(sound, previous) ? latin : '';
  return sound.isDoubled ? latin + latin : latin;
}

/** Writes one run of sounds in lower-case Turkish letters. */
export function spellSounds(sounds: Sound[]): string {
  return sounds
    .map((sound, index) => spellConsonant(sound, sounds[index - 1]) + spellVowel(sound, index, sounds))
    .join('');
}

import { CONSONANTS, type ConsonantGroup, LONG_VOWELS, SHORT_VOWELS } from './rules';
import { AYN, DAD, FA, HAMZA, KAF, RA, WAW } from './signs';
import { getConsonants, type Sound } from './sound';

const BACK_GROUPS: ConsonantGroup[] = ['guttural', 'uvular', 'emphatic'];
const PREFIX_LETTERS = [WAW, FA, KAF];
const ARD_STEM = HAMZA + RA + DAD;

function getConsonantRule({ letter }: Sound) {
  const rule = CONSONANTS[letter];
  if (!rule) throw new Error(`No consonant rule for letter "${letter}"`);
  return rule;
}

function isInGroup(sound: Sound | undefined, groups: ConsonantGroup[]): boolean {
  return sound !== undefined && groups.includes(getConsonantRule(sound).group);
}

/** Whether the consonants after `sounds[index]` turn its e into a, or its ü into u. */
function isBackedByNext(sounds: Sound[], index: number): boolean {
  const [sound, next, afterNext] = sounds.slice(index, index + 3);
  if (!sound || !next || next.role === 'sunLetter') return false; // vessalâtü
  if (next.role === 'nameOfGod') return true; // hüvallâhü, rasûlullâh
  if (isInGroup(next, BACK_GROUPS)) {
    if (sound.vowel === 'damma') return true; // muhammed
    if (next.vowel === null || next.isDoubled) return true; // na'büdü, mağdûbi
    const isPrefix = index === 0 && PREFIX_LETTERS.includes(sound.letter);
    return isInGroup(next, ['emphatic']) && !isPrefix; // latîf, but vesaddeka
  }
  if (next.vowel !== null || !afterNext) return false;
  if (sound.vowel === 'fatha') return getConsonants([sound, next, afterNext]) === ARD_STEM;
  return isInGroup(afterNext, next.letter === RA ? BACK_GROUPS : ['emphatic']); // furkân, sultân
}

/** Whether the consonants after `sounds[index]` turn its i into ı: rıdâ, rızk, sâdık, but likavm. */
function isKasraBackedByNext(sounds: Sound[], index: number): boolean {
  const [sound, next, afterNext] = sounds.slice(index, index + 3);
  if (!sound || !next || next.role !== null) return false;
  const groups: ConsonantGroup[] = ['uvular', 'emphatic'];
  if (isInGroup(next, groups)) return sound.letter === RA || sounds[index - 1]?.length === 'long';
  return sound.letter === RA && next.vowel === null && isInGroup(afterNext, groups);
}

function spellVowel(sound: Sound, index: number, sounds: Sound[]): string {
  if (sound.vowel === null) return '';
  if (sound.length === 'long' || sound.length === 'longUnlessStop') return LONG_VOWELS[sound.vowel];
  const isBacked =
    sound.vowel === 'kasra' ? isKasraBackedByNext(sounds, index) : isBackedByNext(sounds, index);
  const vowels = SHORT_VOWELS[isBacked ? 'emphatic' : getConsonantRule(sound).group];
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
  if ((sound.letter === HAMZA || sound.letter === AYN) && !needsApostrophe(sound, previous)) return '';
  return sound.isDoubled ? latin + latin : latin;
}

/** Writes one run of sounds in lower-case Turkish letters. */
export function spellSounds(sounds: Sound[]): string {
  return sounds
    .map((sound, index) => spellConsonant(sound, sounds[index - 1]) + spellVowel(sound, index, sounds))
    .join('');
}

import { CONSONANTS, SUN_LETTERS } from './rules';
import { ALIF, FATHA, JOINING_ALIF, KASRA, LAM } from './signs';
import type { Sound, Word } from './sound';

const SUN_LETTER_WITHOUT_SHADDA = new RegExp(`${JOINING_ALIF}${LAM}[${SUN_LETTERS}][${FATHA}-${KASRA}]`);

export function assertKnownLetters(sounds: Sound[], text: string): void {
  // An alif remains only after a letter without a vowel sign, which assertVocalised reports.
  const unknown = sounds.find(({ letter }) => !CONSONANTS[letter] && letter !== ALIF);
  if (!unknown) return;
  const codeUnit = unknown.letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  throw new Error(`Unknown character U+${codeUnit} in word "${text}"`);
}

/** Whether `sound` starts a run of consonants that Arabic does not have. */
function startsInvalidCluster(sound: Sound, index: number, sounds: Sound[]): boolean {
  const next = sounds[index + 1];
  if (sound.vowel !== null || !next) return false;
  // The last letter may be in its pausal form.
  return sound.isDoubled || next.isDoubled || (next.vowel === null && next !== sounds.at(-1));
}

export function assertVocalised({ sounds, joinsPrevious }: Word, text: string): void {
  const lacksSign =
    sounds.every((sound) => sound.vowel === null) ||
    (!joinsPrevious && sounds[0]?.vowel === null) ||
    sounds.some((sound) => sound.letter === ALIF) ||
    sounds.some(startsInvalidCluster) ||
    SUN_LETTER_WITHOUT_SHADDA.test(text);
  if (lacksSign) throw new Error(`Missing vowel sign or shadda in word "${text}"`);
}

import { foldText } from '../../src/domain/text/normalize';

const LONG_VOWEL = /[âêîû]/gi;

/** Keeps only the letters a to z: no diacritics, vowel length, apostrophes, spaces or punctuation. */
export function foldToPlainLetters(reading: string): string {
  return foldText(reading).replace(/[^a-z]/g, '');
}

/** Writes the assimilations that the reference writes: mir rabbihim, mim ba'di, abettüm, kur rabbi. */
function applyTajwid(reading: string): string {
  return reading
    .replace(/n ([ylrmv])/g, '$1 $1')
    .replace(/n( ?b)/g, 'm$1')
    .replace(/d( ?t)/g, 't$1')
    .replace(/l r/g, 'r r');
}

/** The plain fold, with tajwid applied and both colours of a fatha written as a. */
export function foldConventions(reading: string): string {
  return foldToPlainLetters(applyTajwid(foldText(reading))).replaceAll('e', 'a');
}

/** `foldConventions`, but a long vowel is written twice, so that length is compared too. */
export function foldKeepingLength(reading: string): string {
  return foldConventions(reading.replace(LONG_VOWEL, '$&$&'));
}

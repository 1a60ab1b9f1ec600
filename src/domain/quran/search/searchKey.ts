import { foldText } from '../../text/normalize';
import { convertToModernSpelling } from './modernSpelling';

const SEPARATORS = /[^a-z0-9\u0621-\u064A]+/g;

/** Folded words separated by single spaces, without punctuation. */
export function foldWords(text: string): string {
  return foldText(text).replace(SEPARATORS, ' ').trim();
}

/** Also ignores what typists spell differently: hamza (رءوف, رؤوف), doubled vowels and the plural's alif. */
export function foldArabicWords(text: string): string {
  return foldWords(convertToModernSpelling(text).replace(/ء|ئ(?=و)/g, ''))
    .replace(/([اوي])\1+/g, '$1')
    .replace(/وا(?= |$)/g, 'و');
}

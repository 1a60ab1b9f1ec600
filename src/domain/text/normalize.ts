import { toAsciiDigits } from './digits';

const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000E-\u001F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const LATIN_DIACRITICS = /[\u0300-\u036F]/g;
const ARABIC_DIACRITICS = /[\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;
const APOSTROPHES = /['`´‘’ʼʾʿ]/g;
const LETTER_VARIANTS: Record<string, string> = { ı: 'i', ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };

/** Removes control and bidi characters, collapses whitespace and trims. For single-line input. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** A comparison key that ignores case (İ/ı too), diacritics, apostrophes, hyphens and digit script. */
export function foldText(text: string): string {
  return cleanText(
    toAsciiDigits(text)
      .normalize('NFD')
      .replace(LATIN_DIACRITICS, '')
      .replace(ARABIC_DIACRITICS, '')
      .replace(APOSTROPHES, '')
      .replace(/-/g, ' ')
      .toLowerCase()
      .replace(/[ıٱىیةک]/g, (letter) => LETTER_VARIANTS[letter] ?? letter),
  );
}

const ARABIC_INDIC_ZERO = 0x0660;

/** Converts Arabic-Indic (U+0660) and Persian (U+06F0) digits; both blocks start at a multiple of 16. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

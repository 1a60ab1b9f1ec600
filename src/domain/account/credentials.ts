import { MS_PER_MINUTE } from '../dates';
import { toAsciiDigits } from '../text/digits';
import { cleanText } from '../text/normalize';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MS_PER_MINUTE;
export const MAX_EMAIL_LENGTH = 254;

/** A Turkish keyboard capitalises i as İ and has ı on the i key; addresses contain neither. */
export function normalizeEmail(text: string): string {
  return toAsciiDigits(cleanText(text)).normalize('NFKC').replace(/[İı]/g, 'i').toLowerCase();
}

export function normalizeCode(text: string): string {
  return toAsciiDigits(cleanText(text)).replace(/[ -]/g, '');
}

import { toAsciiDigits } from './digits';
import { cleanText } from './normalize';

export interface IntegerRange {
  min: number;
  max: number;
}

export type IntegerError = 'empty' | 'notNumber' | 'notInteger' | 'belowMinimum' | 'aboveMaximum';
type IntegerResult = { ok: true; value: number } | { ok: false; error: IntegerError };

const UNGROUPED_INTEGER = /^[+-]?\d+$/;
// A separator groups thousands only if exactly three digits follow it: 4.444 is 4444, 3,5 is a fraction.
const GROUPED_INTEGER = /^[+-]?[1-9]\d{0,2}([.,\u066C\u060C ])\d{3}(\1\d{3})*$/;
const FRACTION = /^[+-]?[\d.,]*[.,\u066B\u060C]\d+$/;

export function parseInteger(input: string, range: IntegerRange): IntegerResult {
  const text = toAsciiDigits(cleanText(input));
  if (text === '') return { ok: false, error: 'empty' };
  if (!UNGROUPED_INTEGER.test(text) && !GROUPED_INTEGER.test(text)) {
    return { ok: false, error: FRACTION.test(text) ? 'notInteger' : 'notNumber' };
  }
  const value = Number(text.replace(/[^\d-]/g, ''));
  if (value < range.min) return { ok: false, error: 'belowMinimum' };
  if (value > range.max) return { ok: false, error: 'aboveMaximum' };
  return { ok: true, value };
}

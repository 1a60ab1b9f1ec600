import fc from 'fast-check';
import { FORMATTERS } from '../../i18n/format';
import { TARGET_RANGE } from '../counter/tally';
import { parseInteger } from './parseInteger';

test.each([
  ['33', 33],
  ['٣٣', 33],
  ['۳۳', 33],
  [' 33 ', 33],
  ['\u200F٣٣\u200F', 33],
  ['033', 33],
  ['4.444', 4444],
  ['4,444', 4444],
  ['4\u00A0444', 4444],
  ['٤٬٤٤٤', 4444],
  ['100.000', 100_000],
])('%j is %d', (input, value) => {
  expect(parseInteger(input, TARGET_RANGE)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'empty'],
  ['0', 'belowMinimum'],
  ['-5', 'belowMinimum'],
  ['100001', 'aboveMaximum'],
  ['3,5', 'notInteger'],
  ['3.50', 'notInteger'],
  ['0.500', 'notInteger'],
  ['٣٫٥', 'notInteger'],
  ['1e3', 'notNumber'],
  ['0x21', 'notNumber'],
  ['otuz üç', 'notNumber'],
])('%j is refused as %s', (input, error) => {
  expect(parseInteger(input, TARGET_RANGE)).toEqual({ ok: false, error });
});

test('a million digits are refused as too large', () => {
  expect(parseInteger('9'.repeat(1_000_000), TARGET_RANGE)).toEqual({ ok: false, error: 'aboveMaximum' });
});

test('every target parses back from its displayed form', () => {
  fc.assert(
    fc.property(fc.integer(TARGET_RANGE), fc.constantFrom('tr', 'ar'), (value, language) => {
      expect(parseInteger(FORMATTERS[language].formatNumber(value), TARGET_RANGE)).toEqual({
        ok: true,
        value,
      });
    }),
  );
});

import fc from 'fast-check';
import { cleanText } from '../text/normalize';
import { cleanCustomFields, findCustomFieldError, splitCustomText } from './customText';

test('pasted text loses stray spaces, blank lines and bidi marks, and keeps its line breaks', () => {
  const fields = {
    customTitle: ' Kunut\n duası ',
    customText: '\u200F bir  iki\r\n\r\nüç ',
    customMeaning: '\n',
  };
  expect(cleanCustomFields(fields)).toEqual({
    customTitle: 'Kunut duası',
    customText: 'bir iki\nüç',
    customMeaning: '',
  });
});

test.each([
  ['customTitle', 0, 'empty'],
  ['customTitle', 61, 'tooLong'],
  ['customText', 0, 'empty'],
  ['customText', 2000, null],
  ['customText', 2001, 'tooLong'],
  ['customMeaning', 0, null],
])('%s of %i characters has the error %s', (name, length, expected) => {
  expect(findCustomFieldError(name, 'a'.repeat(length))).toBe(expected);
});

test('an Arabic phrase inside a Latin line becomes a line of its own', () => {
  expect(splitCustomText('Önce بسم الله denir')).toEqual([
    { kind: 'latin', text: 'Önce' },
    { kind: 'arabic', text: 'بسم الله' },
    { kind: 'latin', text: 'denir' },
  ]);
});

test('numbers and punctuation take the script of their line', () => {
  expect(splitCustomText('1. بسم الله !')).toEqual([{ kind: 'arabic', text: '1. بسم الله !' }]);
});

test('splitting keeps every word in order', () => {
  const texts = fc
    .array(fc.constantFrom('ilim', 'علم', '33', '🌙', ' ', '\n', '،'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(texts, (text) => {
      expect(
        splitCustomText(text)
          .map((line) => line.text)
          .join(' '),
      ).toBe(cleanText(text));
    }),
  );
});

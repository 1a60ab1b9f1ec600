import { i18n } from '.';
import { ar } from './ar';
import { tr } from './tr';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(messages) {
  return [...new Set(flattenMessages(messages).map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('Turkish and Arabic have the same keys', () => {
  expect(listBaseKeys(ar)).toEqual(listBaseKeys(tr));
});

test.each([
  ['tr', tr],
  ['ar', ar],
])('a plural message in %s has every plural form of the language', (language, messages) => {
  const keys = flattenMessages(messages).map(([key]) => key);
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('Arabic messages use Arabic-Indic digits', () => {
  expect(flattenMessages(ar).filter(([, message]) => /\d|{{count}}/.test(message))).toEqual([]);
});

test.each([
  ['tr', 'En fazla 100.000 olabilir.'],
  ['ar', 'يجب ألا يزيد على ١٠٠٬٠٠٠.'],
])('numbers are formatted for %s', (language, expected) => {
  expect(i18n.getFixedT(language)('integerError.aboveMaximum', { max: 100_000 })).toBe(expected);
});

test('interpolated user text is not interpreted', () => {
  const label = '<b>$t(back) {{label}} $& & ’';
  expect(i18n.getFixedT('tr')('increase', { label })).toBe(`${label}: artır`);
});

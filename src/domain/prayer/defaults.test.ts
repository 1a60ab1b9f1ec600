import { getDefaultAsr, getDefaultMethod } from './defaults';

it.each([
  ['TR', 'diyanet'],
  ['DE', 'diyanet'],
  ['SA', 'ummAlQura'],
  ['EG', 'egyptian'],
  ['US', 'northAmerica'],
  ['JP', 'muslimWorldLeague'],
])('defaults the method in %s to %s', (country, expected) => {
  expect(getDefaultMethod(country)).toBe(expected);
});

it.each([
  ['TR', 'standard'],
  ['PK', 'hanafi'],
])('defaults asr in %s to %s', (country, expected) => {
  expect(getDefaultAsr(country)).toBe(expected);
});

import { findName, getNamesSource, listNames } from './names';

test('lists 99 distinct names', () => {
  expect(new Set(listNames().map((name) => name.arabic)).size).toBe(99);
});

test('the 33rd name is el-Halîm, with a count of 88', () => {
  expect(findName(33)).toMatchObject({ index: 33, reading: 'el-Halîm', count: 88 });
});

test.each([0, 100, 1.5, NaN])('finds no name at index %p', (index) => {
  expect(findName(index)).toBeUndefined();
});

test.each(['tr', 'ar'])('gives each name its own meaning in %s', (language) => {
  expect(new Set(listNames().map((name) => name.meaning[language])).size).toBe(99);
});

test('cites Tirmidhi 3507', () => {
  expect(getNamesSource().citation.tr).toBe('Tirmizî, Deavât, bab 82 (no. 3507)');
});

import { compareNames } from './names';

const REFERENCE_TSV = 'header\n1\tالحليم\t\t\t\t\t88\n';
const NAME = { index: 1, arabic: 'الْحَلِيمُ', count: 88 };

test('accepts a matching name', () => {
  expect(compareNames([NAME], REFERENCE_TSV)).toEqual([]);
});

test.each([{ arabic: 'الْحَكِيمُ' }, { count: 89 }])('reports the mismatch %p', (override) => {
  expect(compareNames([{ ...NAME, ...override }], REFERENCE_TSV)).toEqual([
    expect.stringContaining('Name 1 is'),
  ]);
});

test('reports a missing name', () => {
  expect(compareNames([], REFERENCE_TSV)).toEqual(['Found 0 names, expected 1.']);
});

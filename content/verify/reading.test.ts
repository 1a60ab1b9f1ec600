import { compareReading } from './reading';

test('the plain fold ignores diacritics, hyphens and spaces', () => {
  expect(compareReading('لَهُ الْحَمْدُ', 'lehü-lḥamd.').matchesPlain).toBe(true);
});

test.each([
  ['vowel colour', 'هُوَ اللَّهُ', 'hüve-llâh.'],
  ['tajwid', 'مِنْ مَالٍ', 'mim mâl.'],
  ['stops', 'لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ', 'lehü-lmülk. velehü-lḥamd.'],
])('a difference in %s matches only after the conventions', (_name, arabic, reference) => {
  expect(compareReading(arabic, reference)).toMatchObject({ matchesPlain: false, matchesConventions: true });
});

test.each([
  ['consonant', 'lehü-lḥamz.'],
  ['vowel', 'lehi-lḥamd.'],
  ['doubling', 'lehhü-lḥamd.'],
])('a different %s is not a convention', (_name, reference) => {
  expect(compareReading('لَهُ الْحَمْدُ', reference).matchesConventions).toBe(false);
});

test('vowel length is compared separately', () => {
  expect(compareReading('كِتَابٌ', 'kiteb.')).toMatchObject({ matchesConventions: true, matchesLength: false });
});

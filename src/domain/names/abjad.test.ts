import fc from 'fast-check';
import { computeNameCount } from './abjad';

test.each([
  ['omits the leading article', 'الْحَلِيمُ', 88],
  ['keeps the article of Allah', 'اللَّهُ', 66],
  ['keeps an article inside a compound name', 'مَالِكُ الْمُلْكِ', 212],
  ['counts a doubled letter once', 'الْغَفَّارُ', 1281],
  ['counts a hamza as its carrier', 'الْمُؤْمِنُ', 136],
  ['ignores a hamza without a carrier', 'الرَّءُوفُ', 286],
  ['ignores a superscript alef', 'الرَّحْمَٰنُ', 298],
])('%s', (_, arabic, expected) => {
  expect(computeNameCount(arabic)).toBe(expected);
});

test('is independent of vowel marks', () => {
  const syllable = fc.tuple(
    fc.constantFrom(...'بحقرغم'),
    fc.constantFrom(...'\u064E\u064F\u0650\u0651\u0652'),
  );
  fc.assert(
    fc.property(fc.array(syllable), (syllables) => {
      const unvocalised = syllables.map(([letter]) => letter).join('');
      expect(computeNameCount(syllables.flat().join(''))).toBe(computeNameCount(unvocalised));
    }),
  );
});

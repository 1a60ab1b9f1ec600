import fc from 'fast-check';

import { containsCount, findWordingMismatch } from './narrationWording';

describe('findWordingMismatch', () => {
  test.each([
    ['punctuation', 'جَاءَ، زَيْدٌ.', '" جَاءَ زَيْدٌ "'],
    ['a pausal ending', 'جَاءَ زَيْدْ', 'جَاءَ زَيْدٌ'],
    ['an unvocalised reference', 'جَاءَ زَيْدٌ', 'جاء زيد'],
    ['the position of lam-alef marks', 'إِلَّا', 'إِلاَّ'],
    ['a dotless yeh', 'عَلَيَّ شَيْءٌ', 'عَلَىَّ شَىْءٌ'],
  ])('ignores %s', (_, text, reference) => {
    expect(findWordingMismatch(text, reference)).toBeNull();
  });

  test.each([
    ['a changed vowel', 'كُتِبَ', 'كَتَبَ'],
    ['a changed case ending', 'الدَّرْسُ', 'الدَّرْسَ'],
    ['a missing shadda', 'عَلَمَ', 'عَلَّمَ'],
    ['a missing shadda on lam-alef', 'أَلَا', 'أَلاَّ'],
    ['a changed hamza', 'أن', 'إن'],
    ['alef maksura in place of yeh', 'عَلَى', 'عَلَىَّ'],
    ['part of a word', 'كَتَبَ', 'وَكَتَبَ'],
  ])('reports %s', (_, text, reference) => {
    expect(findWordingMismatch(text, reference)).toContain('word 1');
  });

  test('reports an empty text', () => {
    expect(findWordingMismatch('', 'كَتَبَ')).toBe('text has no Arabic words');
  });

  test('reports any omitted inner word', () => {
    const words = 'خَرَجَ الطَّالِبُ مِنَ الْبَيْتِ إِلَى السُّوقِ صَبَاحًا'.split(' ');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: words.length - 2 }), (omittedIndex) => {
        const text = words.filter((_, index) => index !== omittedIndex).join(' ');
        expect(findWordingMismatch(text, words.join(' '))).toContain(`word ${omittedIndex + 1} `);
      }),
    );
  });
});

describe('containsCount', () => {
  test('finds 33', () => {
    expect(containsCount('قَرَأَ ثَلاَثًا وَثَلاَثِينَ', 33)).toBe(true);
  });

  test('does not read 33 as 3', () => {
    expect(containsCount('قَرَأَ ثَلاَثًا وَثَلاَثِينَ', 3)).toBe(false);
  });
});

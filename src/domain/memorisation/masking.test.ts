import fc from 'fast-check';
import { maskParagraphs, splitIntoWords } from './masking';

const wordCounts = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
const reviewCounts = fc.nat(500);

function createParagraphs(counts, kinds = ['arabic', 'reading']) {
  return counts.map((count) => ({
    lines: kinds.map((kind) => ({ kind, text: Array(count).fill('word').join(' ') })),
    meaning: 'meaning',
  }));
}

function listHiddenFlags(paragraphs, kind, level, reviewCount = 0) {
  return maskParagraphs(paragraphs, level, reviewCount)
    .flatMap(({ lines }) => lines.filter((line) => line.kind === kind))
    .flatMap(({ words }) => words.map(({ isHidden }) => isHidden));
}

function countHidden(flags) {
  return flags.filter(Boolean).length;
}

test.each([
  [0, 0, 0],
  [1, 4, 0],
  [2, 8, 0],
  [3, 8, 8],
])('level %i hides %i of 8 reading words and %i of 8 Arabic words', (level, readingCount, arabicCount) => {
  const paragraphs = createParagraphs([3, 5]);
  expect(countHidden(listHiddenFlags(paragraphs, 'reading', level))).toBe(readingCount);
  expect(countHidden(listHiddenFlags(paragraphs, 'arabic', level))).toBe(arabicCount);
});

test.each(['arabic', 'latin'])('a text with only the %s layer hides more at each level', (kind) => {
  const paragraphs = createParagraphs([3, 5], [kind]);
  const hiddenCounts = [0, 1, 2, 3].map((level) => countHidden(listHiddenFlags(paragraphs, kind, level)));
  expect(hiddenCounts).toEqual([0, 4, 6, 8]);
});

test('level 1 hides half of the reading, to the nearest word', () => {
  fc.assert(
    fc.property(wordCounts, reviewCounts, (counts, reviewCount) => {
      const flags = listHiddenFlags(createParagraphs(counts), 'reading', 1, reviewCount);
      expect(Math.abs(countHidden(flags) - flags.length / 2)).toBeLessThan(1);
    }),
  );
});

test('consecutive reviews hide different halves', () => {
  fc.assert(
    fc.property(wordCounts, reviewCounts, (counts, reviewCount) => {
      const paragraphs = createParagraphs(counts);
      expect(listHiddenFlags(paragraphs, 'reading', 1, reviewCount + 1)).not.toEqual(
        listHiddenFlags(paragraphs, 'reading', 1, reviewCount),
      );
    }),
  );
});

test('a text of 40 words repeats no half in 20 reviews', () => {
  const halves = Array.from({ length: 20 }, (_, reviewCount) =>
    listHiddenFlags(createParagraphs([40]), 'reading', 1, reviewCount).join(),
  );
  expect(new Set(halves).size).toBe(20);
});

test('a pause mark or a hizb mark is part of its word', () => {
  expect(splitIntoWords('۞ لَا رَيْبَ ۛ فِيهِ')).toEqual(['۞ لَا', 'رَيْبَ ۛ', 'فِيهِ']);
});

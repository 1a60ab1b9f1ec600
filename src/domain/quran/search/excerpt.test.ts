import fc from 'fast-check';
import { createExcerpt } from './excerpt';
import { findHighlights } from './fullText';

const joinSpans = (spans) => spans.map(({ text }) => text).join('');

test('a text without highlights is one span', () => {
  expect(createExcerpt('sabır ve namaz', [])).toEqual([{ text: 'sabır ve namaz', isHighlighted: false }]);
});

test('a highlight gets a span of its own', () => {
  expect(createExcerpt('sabır ve namaz', [{ start: 9, end: 14 }])).toEqual([
    { text: 'sabır ve ', isHighlighted: false },
    { text: 'namaz', isHighlighted: true },
  ]);
});

test('a long lead-in becomes an ellipsis', () => {
  const text = `${'kelimeler '.repeat(20)}namaz`;
  expect(joinSpans(createExcerpt(text, findHighlights(text, 'namaz')))).toBe(
    '… kelimeler kelimeler kelimeler namaz',
  );
});

test('a long tail becomes an ellipsis', () => {
  expect(joinSpans(createExcerpt('kelimeler '.repeat(50), []))).toMatch(/^(kelimeler\s){13}…$/);
});

test('an excerpt does not start with a pause mark', () => {
  const text = `${'ب'.repeat(60)} \u06DB فيه هدى`;
  expect(joinSpans(createExcerpt(text, [{ start: text.length - 3, end: text.length }]))).toBe('… فيه هدى');
});

test('an excerpt is a sequence of whole words of the text', () => {
  const words = fc.array(fc.constantFrom('namaz', 've', 'sabredenlerle', 'Allah’ın', 'rahmeti,'), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(words, (sampledWords) => {
      const text = sampledWords.join(' ');
      const excerpt = joinSpans(createExcerpt(text, findHighlights(text, 'namaz'))).replace(/…\s|\s…/g, '');
      expect(` ${text} `).toContain(` ${excerpt} `);
    }),
  );
});

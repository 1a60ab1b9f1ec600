import fc from 'fast-check';
import {
  CLOSING_CHAPTER,
  getPageNumber,
  isValidChapter,
  JAWSHAN_PAGE_COUNT,
  listPageChapters,
} from './pages';

test("a chapter's page lists that chapter", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), (chapter) => {
      expect(listPageChapters(getPageNumber(chapter))).toContain(chapter);
    }),
  );
});

test('the closing prayer is on the last page', () => {
  expect(getPageNumber(CLOSING_CHAPTER)).toBe(JAWSHAN_PAGE_COUNT);
});

test.each([
  [1, true],
  [101, true],
  [0, false],
  [102, false],
  [1.5, false],
  [NaN, false],
])('isValidChapter(%p) is %p', (chapter, expected) => {
  expect(isValidChapter(chapter)).toBe(expected);
});

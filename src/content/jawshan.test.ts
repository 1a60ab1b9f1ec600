import { getChapterRange, JAWSHAN_PAGE_COUNT } from '../domain/jawshan/pages';
import { getJawshanInfo, getJawshanPage } from './jawshan';

const CHAPTER_PAGE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const chapters = CHAPTER_PAGE_NUMBERS.flatMap((pageNumber) => getJawshanPage(pageNumber).chapters);

test.each(CHAPTER_PAGE_NUMBERS)('page %i holds its ten chapters in order', (pageNumber) => {
  const expected = Array.from({ length: 10 }, (_, index) => (pageNumber - 1) * 10 + index + 1);
  expect(getJawshanPage(pageNumber).chapters.map((chapter) => chapter.number)).toEqual(expected);
});

test('the last page is the closing prayer', () => {
  expect(getJawshanPage(JAWSHAN_PAGE_COUNT).kind).toBe('closing');
  expect(getChapterRange(JAWSHAN_PAGE_COUNT)).toBeNull();
});

test.each([0, 12, NaN])('throws for page %p', (pageNumber) => {
  expect(() => getJawshanPage(pageNumber)).toThrow(RangeError);
});

test('only chapters 24, 73 and 86 differ from ten invocations', () => {
  const counts = chapters.map(({ number, invocations }) => [number, invocations.length]);
  expect(Object.fromEntries(counts.filter(([, count]) => count !== 10))).toEqual({ 24: 11, 73: 9, 86: 9 });
});

test('every line has Arabic and a reading if and only if hasArabic is set', () => {
  const lines = [
    chapters[0].basmala,
    ...chapters.flatMap(({ invocations, refrain }) => [...invocations, refrain]),
    ...getJawshanPage(JAWSHAN_PAGE_COUNT).lines,
  ];
  const expectedKeys = getJawshanInfo().hasArabic ? 'arabic,reading,meaning' : 'meaning';
  expect(new Set(lines.map((line) => Object.keys(line).join()))).toEqual(new Set([expectedKeys]));
});

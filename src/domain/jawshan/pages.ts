const CHAPTERS_PER_PAGE = 10;

export const JAWSHAN_CHAPTER_COUNT = 100;

/** The chapter number that stands for the closing prayer in links and in the reading position. */
export const CLOSING_CHAPTER = JAWSHAN_CHAPTER_COUNT + 1;

/** Pages are 1-based: ten pages of chapters, then the closing prayer. */
export const JAWSHAN_PAGE_COUNT = 11;

export function listPageNumbers(): number[] {
  return Array.from({ length: JAWSHAN_PAGE_COUNT }, (_, index) => index + 1);
}

export function isValidChapter(chapter: number): boolean {
  return Number.isInteger(chapter) && chapter >= 1 && chapter <= CLOSING_CHAPTER;
}

export function getPageNumber(chapter: number): number {
  return Math.ceil(chapter / CHAPTERS_PER_PAGE);
}

export function getFirstChapter(pageNumber: number): number {
  return (pageNumber - 1) * CHAPTERS_PER_PAGE + 1;
}

/** The inclusive chapter numbers of a page, or null for the closing prayer's page. */
export function getChapterRange(pageNumber: number): { from: number; to: number } | null {
  if (pageNumber === JAWSHAN_PAGE_COUNT) return null;
  return { from: getFirstChapter(pageNumber), to: pageNumber * CHAPTERS_PER_PAGE };
}

/** `pageNumber` must not be the closing prayer's page. */
export function listPageChapters(pageNumber: number): number[] {
  return Array.from({ length: CHAPTERS_PER_PAGE }, (_, index) => getFirstChapter(pageNumber) + index);
}

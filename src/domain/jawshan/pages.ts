const CHAPTERS_PER_PAGE = 10;

/** Pages are 1-based: ten pages of chapters, then the closing prayer. */
export const JAWSHAN_PAGE_COUNT = 11;

/** The inclusive chapter numbers of a page, or null for the closing prayer's page. */
export function getChapterRange(pageNumber: number): { from: number; to: number } | null {
  if (pageNumber === JAWSHAN_PAGE_COUNT) return null;
  return { from: (pageNumber - 1) * CHAPTERS_PER_PAGE + 1, to: pageNumber * CHAPTERS_PER_PAGE };
}

export const MAX_PAGE_RECORD_COUNT = 500;
/** In UTF-16 code units of JSON. Each takes at most 3 bytes in UTF-8, so a page fits in MAX_SYNC_BODY_BYTES. */
const MAX_PAGE_LENGTH = 300_000;
export const MAX_SYNC_BODY_BYTES = 1024 * 1024;

/** Unique within an account. JSON escapes NUL and lone surrogates, which PostgreSQL cannot store. */
export function getRecordKey(collection: string, id: string): string {
  return JSON.stringify([collection, id]);
}

/** The longest prefix of `items` that fits in one request or response. */
export function takePage<T>(items: readonly T[], getJsonLength: (item: T) => number): T[] {
  const page: T[] = [];
  let pageLength = 0;
  for (const item of items.slice(0, MAX_PAGE_RECORD_COUNT)) {
    pageLength += getJsonLength(item);
    if (pageLength > MAX_PAGE_LENGTH && page.length > 0) break;
    page.push(item);
  }
  return page;
}

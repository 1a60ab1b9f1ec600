import { foldArabicWords } from '../quran/search/searchKey';
import type { Dua, DuaCategory } from './types';

interface SearchKey {
  words: string[];
  /** The words without spaces, since people split and join transliterated words freely. */
  joined: string;
}

interface DuaIndexEntry {
  dua: Dua;
  titles: SearchKey[];
  /** Ordered by relevance, titles first. */
  keys: SearchKey[];
  /** The key of the whole text. It is the costliest, so it is created by the first query that needs it. */
  textKey?: SearchKey;
}

export type DuaIndex = DuaIndexEntry[];

// Folded words for "dua" and "for", which people type around a topic.
const FILLER_WORDS = new Set(['dua', 'duasi', 'dualar', 'dualari', 'icin', 'okunacak', 'okunan', 'دعا']);
const ARABIC_PREFIX = /^[وفب]?ال(?=..)/;
const REPEATED_LATIN_LETTER = /([a-z])\1+/g;
const MIN_JOINED_LENGTH = 6;
// A shorter query matches nearly every text.
const MIN_TEXT_QUERY_LENGTH = 3;

export function createSearchKey(...texts: (string | undefined)[]): SearchKey {
  const words = foldArabicWords(texts.join(' '))
    .replace(REPEATED_LATIN_LETTER, '$1')
    .split(' ')
    .filter((word) => word !== '');
  return { words, joined: words.join('').replace(REPEATED_LATIN_LETTER, '$1') };
}

export function createDuaIndex(duas: Dua[], categories: DuaCategory[]): DuaIndex {
  return duas.map((dua) => {
    const titles = [dua.title, dua.arabicTitle];
    const topics = [...titles, ...(dua.keywords ?? []), dua.group?.tr, dua.group?.ar];
    const categoryTitles = categories
      .filter(({ items }) => items.some(({ dhikrId }) => dhikrId === `dua:${dua.id}`))
      .flatMap(({ title }) => [title.tr, title.ar]);
    return {
      dua,
      titles: titles.map((title) => createSearchKey(title)),
      keys: [
        createSearchKey(...titles),
        createSearchKey(...topics),
        createSearchKey(...topics, ...categoryTitles),
      ],
    };
  });
}

function containsTerm(key: SearchKey, term: string): boolean {
  return key.words.some((word) => word.startsWith(term) || word.replace(ARABIC_PREFIX, '').startsWith(term));
}

function createMatcher({ words, joined }: SearchKey): (key: SearchKey) => boolean {
  const topicWords = words.filter((word) => !FILLER_WORDS.has(word));
  const terms = [...new Set(topicWords.length > 0 ? topicWords : words)];
  if (terms.length === 0) return () => false;
  return (key) =>
    terms.every((term) => containsTerm(key, term)) ||
    (joined.length >= MIN_JOINED_LENGTH && key.joined.includes(joined));
}

/** Matches as the dua search does, but keeps the order of `items`. */
export function filterByQuery<T>(items: readonly T[], query: string, getKey: (item: T) => SearchKey): T[] {
  const matchesQuery = createMatcher(createSearchKey(query));
  return items.filter((item) => matchesQuery(getKey(item)));
}

/** Exact titles come first, then matches in titles, keywords, categories and the text itself. */
export function searchDuaIndex(index: DuaIndex, query: string): Dua[] {
  const queryKey = createSearchKey(query);
  const matchesQuery = createMatcher(queryKey);

  function getRank(entry: DuaIndexEntry): number {
    const { dua, keys } = entry;
    const keyIndex = keys.findIndex(matchesQuery);
    if (keyIndex !== -1 || queryKey.joined.length < MIN_TEXT_QUERY_LENGTH) return keyIndex;
    entry.textKey ??= createSearchKey(dua.reading, dua.arabic, dua.meaning);
    return matchesQuery(entry.textKey) ? keys.length : -1;
  }

  return index
    .map((entry, libraryIndex) => ({
      dua: entry.dua,
      libraryIndex,
      isExact: entry.titles.some((title) => title.joined === queryKey.joined),
      rank: getRank(entry),
    }))
    .filter(({ rank }) => rank !== -1)
    .sort(
      (a, b) => Number(b.isExact) - Number(a.isExact) || a.rank - b.rank || a.libraryIndex - b.libraryIndex,
    )
    .map(({ dua }) => dua);
}

import { createNameKeys } from '../quran/search/names';
import { foldWords } from '../quran/search/searchKey';
import type { Name } from './types';

// People type a name as they call it: "Yâ Latîf", "يا لطيف".
const VOCATIVE = /^(ya|يا) (?=.)/;

function createSearchKeys(text: string): string[] {
  // Turkish devoices a final b or d: Vehhâb is also written Vehhap, and Vedûd Vedut.
  return createNameKeys(text)
    .map((key) => key.replace(/p$/, 'b').replace(/t$/, 'd'))
    .concat(createNameKeys(text));
}

/** Exact matches first, then prefixes. */
export function findNamesByText(names: readonly Name[], query: string): Name[] {
  const queryKeys = createSearchKeys(foldWords(query).replace(VOCATIVE, ''));
  const entries = names.map((name) => ({ name, keys: [name.reading, name.arabic].flatMap(createNameKeys) }));
  const filterNames = (isMatch: (key: string, queryKey: string) => boolean) =>
    entries
      .filter(({ keys }) => keys.some((key) => queryKeys.some((queryKey) => isMatch(key, queryKey))))
      .map(({ name }) => name);
  return [
    ...new Set([
      ...filterNames((key, queryKey) => key === queryKey),
      ...filterNames((key, queryKey) => key.startsWith(queryKey)),
    ]),
  ];
}

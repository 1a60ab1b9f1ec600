import { createNameKeys } from '../quran/search/names';
import { foldWords } from '../quran/search/searchKey';
import type { Name } from './types';

// People type a name as they recite it: "Yâ Latîf", "يا لطيف".
const VOCATIVE = /^(ya|يا) (?=.)/;

/** Turkish devoices a final b or d, so Vehhâb is also typed Vehhap, and Vedûd Vedut. */
function voiceFinalConsonant(key: string): string {
  return key.replace(/p$/, 'b').replace(/t$/, 'd');
}

/** Exact matches first, then prefixes. */
export function findNamesByText(names: readonly Name[], query: string): Name[] {
  const queryKeys = createNameKeys(foldWords(query).replace(VOCATIVE, ''));
  const entries = names.map((name) => ({ name, keys: [name.reading, name.arabic].flatMap(createNameKeys) }));
  const filterNames = (isMatch: (key: string, queryKey: string) => boolean) =>
    entries
      .filter(({ keys }) => keys.some((key) => queryKeys.some((queryKey) => isMatch(key, queryKey))))
      .map(({ name }) => name);
  return [
    ...new Set([
      ...filterNames((key, queryKey) => key === queryKey || key === voiceFinalConsonant(queryKey)),
      ...filterNames((key, queryKey) => key.startsWith(queryKey)),
    ]),
  ];
}

/** Matches by number, then by name, then anywhere in the name or its meaning. An empty query matches all. */
export function searchNames(names: readonly Name[], query: string): readonly Name[] {
  const text = foldWords(query);
  if (text === '') return names;
  const terms = text.split(' ');
  function containsAllTerms({ reading, arabic, meaning }: Name): boolean {
    const searchedText = foldWords([reading, arabic, meaning.tr, meaning.ar].join(' '));
    return terms.every((term) => searchedText.includes(term));
  }
  return [
    ...new Set([
      ...names.filter(({ index }) => index === Number(text)),
      ...findNamesByText(names, query),
      ...names.filter(containsAllTerms),
    ]),
  ];
}

import { foldText } from '../text/normalize';
import type { NamedRegion } from './types';

const MAX_RESULT_COUNT = 50;
/** Latin letters that Unicode normalization does not decompose. */
const LETTER_SPELLINGS: Record<string, string> = { ß: 'ss', æ: 'ae', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ə: 'e' };

export interface SearchEntry {
  region: NamedRegion;
  /** The search keys of the region's own names. */
  nameKeys: string[];
  /** The search keys of its own and its parent's names, each word preceded by a space. */
  fullText: string;
}

function toSearchKey(text: string): string {
  return foldText(text.replace(/[,،./()]/g, ' ')).replace(
    /[ßæøłđðə]/g,
    (letter) => LETTER_SPELLINGS[letter] ?? letter,
  );
}

export function createSearchIndex(items: { region: NamedRegion; aliases: string[] }[]): SearchEntry[] {
  // Parent names and untranslated names repeat, and normalization is the slow step.
  const keysByName = new Map<string, string>();
  function getKey(name: string): string {
    const key = keysByName.get(name) ?? toSearchKey(name);
    keysByName.set(name, key);
    return key;
  }

  return items.map(({ region, aliases }) => {
    const nameKeys = [...Object.values(region.name), ...aliases].map(getKey);
    const parentKeys = Object.values(region.parentName).map(getKey);
    return { region, nameKeys, fullText: ` ${[...nameKeys, ...parentKeys].join(' ')}` };
  });
}

/** A lower rank is a better match. */
function getRank({ nameKeys, fullText }: SearchEntry, queryKey: string, words: string[]): number {
  if (nameKeys.includes(queryKey)) return 0;
  if (nameKeys.some((key) => key.startsWith(queryKey))) return 1;
  return words.every((word) => fullText.includes(` ${word}`)) ? 2 : 3;
}

/** The regions that contain every word of `query`, best first. Equal matches keep the order of `index`. */
export function searchRegions(index: SearchEntry[], query: string): NamedRegion[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return [];

  const words = [...new Set(queryKey.split(' '))];
  return index
    .filter((entry) => words.every((word) => entry.fullText.includes(word)))
    .map((entry) => ({ region: entry.region, rank: getRank(entry, queryKey, words) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => match.region);
}

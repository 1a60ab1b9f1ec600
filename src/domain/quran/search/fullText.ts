import { foldArabicWords, foldWords } from './searchKey';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const MIN_QUERY_LENGTH = 2;
const MIN_LOOSE_LETTER_COUNT = 3;
const MAX_LOOSE_LETTER_COUNT = 100;
const LATIN_WORD = /[A-Za-z\u00C0-\u017F]+(?:['‘’][A-Za-z\u00C0-\u017F]+)*/g;

/** The spaces around an entry let `includes` match word boundaries. */
export function createIndexEntry(foldedText: string): string {
  return ` ${foldedText} `;
}

function findIndexes(entries: string[], isMatch: (entry: string) => boolean): number[] {
  const indexes: number[] = [];
  entries.forEach((entry, index) => {
    if (isMatch(entry)) indexes.push(index);
  });
  return indexes;
}

function listTerms(phrase: string): string[] {
  return phrase.length < MIN_QUERY_LENGTH ? [] : [...new Set(phrase.split(' '))];
}

/** Turkish inflects by suffix, so a term matches the start of a word. `allTerms` includes `phrase`. */
export function findMeaningMatches(
  query: string,
  entries: string[],
): { phrase: number[]; allTerms: number[] } {
  const phrase = foldWords(query);
  const prefixes = listTerms(phrase).map((term) => ` ${term}`);
  if (prefixes.length === 0) return { phrase: [], allTerms: [] };
  const allTerms = findIndexes(entries, (entry) => prefixes.every((prefix) => entry.includes(prefix)));
  return { phrase: allTerms.filter((index) => entries[index]?.includes(` ${phrase}`)), allTerms };
}

/** Ignores alifs and spaces, for spellings such as السموات and ياأيها. */
function findLooseMatches(phrase: string, entries: string[]): number[] {
  const letters = [...phrase.replace(/[ا ]/g, '')];
  if (letters.length < MIN_LOOSE_LETTER_COUNT || letters.length > MAX_LOOSE_LETTER_COUNT) return [];
  const pattern = new RegExp(letters.join('[ا ]*'));
  return findIndexes(entries, (entry) => pattern.test(entry));
}

/** Arabic has prefixes too, so a phrase matches inside words. Whole-word matches come first. */
export function findArabicMatches(query: string, entries: string[]): number[] {
  const phrase = foldArabicWords(query);
  const terms = listTerms(phrase);
  if (terms.length === 0) return [];

  const phraseMatches = findIndexes(entries, (entry) => entry.includes(phrase));
  if (phraseMatches.length > 0) {
    const wholeWordMatches = phraseMatches.filter((index) => entries[index]?.includes(` ${phrase} `));
    return [...new Set([...wholeWordMatches, ...phraseMatches])];
  }
  const looseMatches = findLooseMatches(phrase, entries);
  if (looseMatches.length > 0) return looseMatches;
  return findIndexes(entries, (entry) => terms.every((term) => entry.includes(term)));
}

function findWordRanges(text: string, wordPattern: RegExp, isMatch: (word: string) => boolean): TextRange[] {
  return [...text.matchAll(wordPattern)]
    .filter(([word]) => isMatch(word))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** The words of `meaning` that start with a term of `query`. */
export function findHighlights(meaning: string, query: string): TextRange[] {
  const terms = listTerms(foldWords(query));
  return findWordRanges(meaning, LATIN_WORD, (word) => {
    const foldedWord = foldWords(word);
    return terms.some((term) => foldedWord.startsWith(term));
  });
}

/** The words of `arabic` that contain a term of `query`. A term of one or two letters must be a whole word. */
export function findArabicHighlights(arabic: string, query: string): TextRange[] {
  const terms = listTerms(foldArabicWords(query)).map((term) =>
    term.length < MIN_LOOSE_LETTER_COUNT ? createIndexEntry(term) : term,
  );
  return findWordRanges(arabic, /\S+/g, (word) => {
    const entry = createIndexEntry(foldArabicWords(word));
    return terms.some((term) => entry.includes(term));
  });
}

import { normalizeEncoding } from './encoding';
import { CLOSING_LINES } from './meanings';

// The closing prayer is the only row with neither a chapter number nor an invocation number.
const CLOSING_ROW = /\(\d+,NULL,NULL,'([^']+)'\)/;
const STOP_MARKUP = /<i[^>]*>\(\)<\/i>/g;

/** Edits for the source's ten misspellings. `offset` is a character index within the word. */
const CORRECTIONS = [
  { wordIndex: 2, offset: 5, deleteCount: 1, insertion: '\u0635' }, // seen to sad
  { wordIndex: 14, offset: 4, deleteCount: 0, insertion: ' ' },
  { wordIndex: 27, offset: 10, deleteCount: 1, insertion: '\u062A' }, // teh marbuta to teh
  { wordIndex: 62, offset: 4, deleteCount: 0, insertion: '\u0627' }, // missing alef
  { wordIndex: 66, offset: 6, deleteCount: 1, insertion: '\u0650' }, // damma to kasra
  { wordIndex: 92, offset: 6, deleteCount: 1, insertion: '' }, // extra alef
  { wordIndex: 116, offset: 5, deleteCount: 0, insertion: '\u0648' }, // missing waw
  { wordIndex: 124, offset: 2, deleteCount: 0, insertion: '\u0627' }, // missing alef
  { wordIndex: 130, offset: 10, deleteCount: 0, insertion: ' ' },
  { wordIndex: 206, offset: 14, deleteCount: 1, insertion: '' }, // duplicate kasra
  { wordIndex: 206, offset: 6, deleteCount: 0, insertion: ' ' },
];

/** A later addition that names one teacher and his students. */
const OMITTED_CLAUSE = { firstWordIndex: 114, lastWordIndex: 119 };

/** One Arabic line per entry of `CLOSING_LINES`. All word indexes refer to the uncorrected source. */
export function parseClosingPrayer(sqlDump: string): string[] {
  const rowText = CLOSING_ROW.exec(sqlDump)?.[1];
  if (!rowText) throw new Error('sqlDump has no closing prayer row.');

  const words = rowText.replace(STOP_MARKUP, '').split(' ').map(correctWord);
  return CLOSING_LINES.map(({ firstWordIndex }, lineIndex) => {
    const lineWords = words
      .slice(firstWordIndex, CLOSING_LINES[lineIndex + 1]?.firstWordIndex)
      .filter((_, offset) => !isOmitted(firstWordIndex + offset));
    return normalizeEncoding(lineWords.join(' '));
  });
}

function correctWord(word: string, wordIndex: number): string {
  return CORRECTIONS.filter((correction) => correction.wordIndex === wordIndex).reduce(
    (text, { offset, deleteCount, insertion }) =>
      text.slice(0, offset) + insertion + text.slice(offset + deleteCount),
    word,
  );
}

function isOmitted(wordIndex: number): boolean {
  return wordIndex >= OMITTED_CLAUSE.firstWordIndex && wordIndex <= OMITTED_CLAUSE.lastWordIndex;
}

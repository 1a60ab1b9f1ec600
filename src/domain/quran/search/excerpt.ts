import type { TextRange } from './fullText';

const LEADING_CONTEXT_LENGTH = 40;
const EXCERPT_LENGTH = 120;
// A pause mark is not a word, so it stays with the word before it.
const SPACE_BEFORE_WORD = / [^\u06D6-\u06DC\u06E9]/;

interface ExcerptSpan {
  text: string;
  isHighlighted: boolean;
}

/** The offset of the first space between two words from `fromOffset` on, or the length of `text`. */
function findWordBreak(text: string, fromOffset: number): number {
  const distance = text.slice(fromOffset).search(SPACE_BEFORE_WORD);
  return distance === -1 ? text.length : fromOffset + distance;
}

/** A few lines of whole words around the first highlight. An ellipsis marks each omission. */
export function createExcerpt(text: string, highlights: readonly TextRange[]): ExcerptSpan[] {
  const firstStart = highlights[0]?.start ?? 0;
  const contextStart = firstStart - LEADING_CONTEXT_LENGTH;
  const excerptStart = contextStart > 0 ? Math.min(findWordBreak(text, contextStart) + 1, firstStart) : 0;
  const excerptEnd = findWordBreak(text, excerptStart + EXCERPT_LENGTH);

  const spans = excerptStart > 0 ? [{ text: '… ', isHighlighted: false }] : [];
  let offset = excerptStart;
  for (const { start, end } of highlights.filter((highlight) => highlight.end <= excerptEnd)) {
    spans.push({ text: text.slice(offset, start), isHighlighted: false });
    spans.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  spans.push({ text: text.slice(offset, excerptEnd), isHighlighted: false });
  if (excerptEnd < text.length) spans.push({ text: '\u00A0…', isHighlighted: false });
  return spans.filter((span) => span.text !== '');
}

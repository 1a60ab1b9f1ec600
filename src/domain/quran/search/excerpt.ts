import type { TextRange } from './fullText';

const LEADING_CONTEXT_LENGTH = 40;

export interface ExcerptSpan {
  text: string;
  isHighlighted: boolean;
}

/** The offset of the first word inside the leading context. A pause mark is not a word. */
function findExcerptStart(text: string, highlightStart: number): number {
  const contextStart = highlightStart - LEADING_CONTEXT_LENGTH;
  if (contextStart <= 0) return 0;
  const spaceOffset = text.slice(contextStart, highlightStart).search(/ [^\u06D6-\u06DC\u06E9]/);
  return spaceOffset === -1 ? highlightStart : contextStart + spaceOffset + 1;
}

/** Splits `text` at `highlights`. A long lead-in becomes an ellipsis, so that a short row shows the first match. */
export function createExcerpt(text: string, highlights: readonly TextRange[]): ExcerptSpan[] {
  let offset = findExcerptStart(text, highlights[0]?.start ?? 0);
  const spans = offset > 0 ? [{ text: '… ', isHighlighted: false }] : [];
  for (const { start, end } of highlights) {
    spans.push({ text: text.slice(offset, start), isHighlighted: false });
    spans.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  spans.push({ text: text.slice(offset), isHighlighted: false });
  return spans.filter((span) => span.text !== '');
}

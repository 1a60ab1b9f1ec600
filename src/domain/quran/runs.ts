import { toArabicDigits } from '../text/digits';

interface TextRun {
  text: string;
  isMark: boolean;
}

const NO_BREAK_SPACE = '\u00A0';
const END_OF_AYAH = '\u06DD';
// A pause or sajdah mark with the space before it, or a hizb mark with the space after it.
// Requiring the space excludes U+06DC inside a word (2:245, 7:69), where a split would break the joins.
const MARK_RUN = /( [\u06D6-\u06DC\u06E9]|\u06DE )/;

/** Splits at word boundaries only. A mark's space becomes U+00A0, so the mark wraps with its word. */
export function splitIntoRuns(arabic: string, ayah?: number): TextRun[] {
  const runs = arabic
    .split(MARK_RUN)
    .filter((text) => text !== '')
    .map((text) =>
      MARK_RUN.test(text)
        ? { text: text.replace(' ', NO_BREAK_SPACE), isMark: true }
        : { text, isMark: false },
    );
  if (ayah === undefined) return runs;
  return [...runs, { text: NO_BREAK_SPACE + END_OF_AYAH + toArabicDigits(String(ayah)), isMark: true }];
}

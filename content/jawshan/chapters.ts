import { normalizeEncoding } from './encoding';

interface ArabicChapter {
  invocations: string[];
  refrain: string;
}

const BASMALA_WORD_COUNT = 4;
const CHAPTER_SEPARATOR = '###';
// Each invocation is followed by its number in Arabic-Indic digits. The refrain has no number.
const INVOCATION_NUMBER = /[\u0660-\u0669]+/;

function parseChapter(text: string, chapterIndex: number): ArabicChapter {
  const invocations = text.split(INVOCATION_NUMBER).map((line) => normalizeEncoding(line.trim()));
  const refrain = invocations.pop();
  if (!refrain) throw new Error(`Jawshan chapter ${chapterIndex + 1} has no refrain.`);
  return { invocations, refrain };
}

export function parseChapters(sourceText: string): { basmala: string; chapters: ArabicChapter[] } {
  const words = sourceText.split(' ');
  return {
    basmala: normalizeEncoding(words.slice(0, BASMALA_WORD_COUNT).join(' ')),
    chapters: words.slice(BASMALA_WORD_COUNT).join(' ').split(CHAPTER_SEPARATOR).map(parseChapter),
  };
}

import { joinWords } from './joinWords';
import { normalizeSpelling } from './normalizeSpelling';
import { parseWord } from './parseWord';
import type { Word } from './sound';
import { spellSounds } from './spellSounds';
import { splitPhrases } from './splitPhrases';

/** The first letter of a sentence or of the name of God, with the separator before it. */
const CAPITAL_POSITION = /^.|[.?!] .|\n.| a(?=llâh)/g;

// Three in four words of the Quran are repeats.
const wordCache = new Map<string, Word[]>();

function getWords(text: string): Word[] {
  const words = wordCache.get(text) ?? normalizeSpelling(text).map(parseWord);
  wordCache.set(text, words);
  return words;
}

function readPhrase(words: string[]): string {
  return joinWords(words.flatMap(getWords)).map(spellSounds).join(' ');
}

/**
 * Spells vocalised Arabic (Uthmani, ordinary or Turkish-style) in Turkish letters, stopping at its end.
 * Throws on an unknown character or a word without vowel signs.
 */
export function generateReading(arabic: string): string {
  return splitPhrases(arabic)
    .map(({ words, punctuation }) => readPhrase(words) + punctuation)
    .join(' ')
    .replaceAll('\n ', '\n')
    .replace(/[,\n]+$/, '')
    .replace(CAPITAL_POSITION, (text) => text.replace('i', 'İ').toUpperCase());
}

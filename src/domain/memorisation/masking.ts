import { splitIntoRuns } from '../quran/runs';
import type { MemoLine, MemoParagraph } from './page';
import type { Level } from './schedule';

export interface MaskedWord {
  /** Unique within the page. */
  id: string;
  text: string;
  isHidden: boolean;
}

export interface MaskedLine extends MemoLine {
  words: MaskedWord[];
}

type HiddenShare = 'none' | 'half' | 'threeQuarters' | 'all';

const HIDDEN_SHARES_BY_LEVEL = {
  reading: ['none', 'half', 'all', 'all'],
  arabicWithReading: ['none', 'none', 'none', 'all'],
  singleLayer: ['none', 'half', 'threeQuarters', 'all'],
} as const;

/** A pause, sajdah or hizb mark stays with its word, because splitIntoRuns joins them with U+00A0. */
export function splitIntoWords(text: string): string[] {
  return splitIntoRuns(text)
    .map((run) => run.text)
    .join('')
    .split(' ')
    .map((word) => word.replaceAll('\u00A0', ' '));
}

/** A deterministic pseudorandom bit, by multiplicative hashing. */
function hashToBit(first: number, second: number): number {
  const mixed = Math.imul(first, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 31;
}

/**
 * Selects one index of each adjacent pair. An odd `reviewCount` inverts the selection of the review before it,
 * and the first pair always alternates, so two consecutive reviews never select the same half.
 */
function isInSelectedHalf(index: number, reviewCount: number): boolean {
  const pairIndex = Math.floor(index / 2);
  const offset = pairIndex === 0 ? 0 : hashToBit(pairIndex, Math.floor(reviewCount / 2));
  return (index + offset + reviewCount) % 2 === 0;
}

function isWordHidden(wordIndex: number, share: HiddenShare, reviewCount: number): boolean {
  if (share === 'none' || share === 'all') return share === 'all';
  if (isInSelectedHalf(wordIndex, reviewCount)) return true;
  return share === 'threeQuarters' && isInSelectedHalf(Math.floor(wordIndex / 2), reviewCount);
}

export function hasReading(paragraphs: readonly MemoParagraph[]): boolean {
  return paragraphs.some(({ lines }) => lines.some(({ kind }) => kind === 'reading'));
}

/** Words are indexed across paragraphs, so that the hidden share holds for a page of short verses too. */
export function maskParagraphs(
  paragraphs: readonly MemoParagraph[],
  level: Level,
  reviewCount: number,
): MemoParagraph<MaskedLine>[] {
  const shares = {
    reading: HIDDEN_SHARES_BY_LEVEL.reading[level],
    original: HIDDEN_SHARES_BY_LEVEL[hasReading(paragraphs) ? 'arabicWithReading' : 'singleLayer'][level],
  };
  const wordCounts = { reading: 0, original: 0 };

  function maskLine(line: MemoLine): MaskedLine {
    const layer = line.kind === 'reading' ? 'reading' : 'original';
    const words = splitIntoWords(line.text).map((text, index) => ({
      id: `${layer}:${wordCounts[layer] + index}`,
      text,
      isHidden: isWordHidden(wordCounts[layer] + index, shares[layer], reviewCount),
    }));
    wordCounts[layer] += words.length;
    return { ...line, words };
  }

  return paragraphs.map((paragraph) => ({ ...paragraph, lines: paragraph.lines.map(maskLine) }));
}

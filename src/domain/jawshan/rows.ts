import type { Layers } from '../settings';
import { CLOSING_CHAPTER } from './pages';
import type { JawshanChapter, JawshanInfo, JawshanLine, JawshanPage } from './types';

export interface LineRow {
  kind: 'line' | 'refrain';
  chapter: number;
  line: JawshanLine;
  /** An invocation's 1-based number in its chapter. */
  number?: number;
}

export type JawshanRow = { kind: 'heading'; chapter: number } | LineRow;

const MEANING_ONLY: Layers = { arabic: false, reading: false, meaning: true };

function listChapterRows({ number: chapter, basmala, invocations, refrain }: JawshanChapter): JawshanRow[] {
  const basmalaRows: LineRow[] = basmala ? [{ kind: 'line', chapter, line: basmala }] : [];
  return [
    { kind: 'heading', chapter },
    ...basmalaRows,
    ...invocations.map((line, index): LineRow => ({ kind: 'line', chapter, line, number: index + 1 })),
    { kind: 'refrain', chapter, line: refrain },
  ];
}

/** One row per line, so that the list mounts only the visible lines and keeps its position to the line. */
export function listPageRows(page: JawshanPage): JawshanRow[] {
  if (page.kind === 'chapters') return page.chapters.flatMap(listChapterRows);
  return [
    { kind: 'heading', chapter: CLOSING_CHAPTER },
    ...page.lines.map((line): LineRow => ({ kind: 'line', chapter: CLOSING_CHAPTER, line })),
  ];
}

/** A build without the Arabic shows the meaning whatever `layers` says, or its pages would be empty. */
export function getVisibleLayers(layers: Layers, { hasArabic }: Pick<JawshanInfo, 'hasArabic'>): Layers {
  return hasArabic ? layers : MEANING_ONLY;
}

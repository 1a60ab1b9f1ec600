import type { Dua } from '../../domain/duas/types';
import { formatAyahSpan, intersectRanges } from '../../domain/memorisation/ashir';
import { splitCustomText } from '../../domain/memorisation/customText';
import type { MemoLine, MemoPage, MemoParagraph } from '../../domain/memorisation/page';
import type { ArabicPassage } from '../../domain/passage';
import { PAGE_COUNT } from '../../domain/quran/mushaf';
import type { SelectableEdition, Verse, VerseRange } from '../../domain/quran/types';
import { getPage, getRangeVerses, getSurah, getVerseMeaning } from '../quran';
import type { MemoText } from './texts';

interface PageOptions {
  edition: SelectableEdition;
  includesReading: boolean;
  includesMeaning: boolean;
}

/** The parts of `ranges` on each mushaf page. `ranges` must be consecutive. Parses no surah file. */
function splitRangesByPage(ranges: readonly VerseRange[]): VerseRange[][] {
  const pages: VerseRange[][] = [];
  const firstPage = Math.min(...ranges.map(({ surah }) => getSurah(surah).firstPage));
  for (let pageNumber = firstPage; pageNumber <= PAGE_COUNT; pageNumber += 1) {
    const pageRanges = getPage(pageNumber).segments.flatMap((segment) =>
      ranges.flatMap((range) => intersectRanges(segment, range) ?? []),
    );
    if (pageRanges.length > 0) pages.push(pageRanges);
    else if (pages.length > 0) break;
  }
  return pages;
}

function createLines(passages: readonly ArabicPassage[], reading: string, options: PageOptions): MemoLine[] {
  const lines = passages.map(({ arabic, ayah }): MemoLine => ({ kind: 'arabic', text: arabic, ayah }));
  return options.includesReading ? [...lines, { kind: 'reading', text: reading }] : lines;
}

/** A meaning that covers two verses is shown with both, after their numbers. */
function formatVerseMeaning(verse: Verse, edition: SelectableEdition): string {
  const meaning = getVerseMeaning(verse, edition);
  return meaning.fromAyah === meaning.toAyah ? meaning.text : `(${formatAyahSpan(meaning)}) ${meaning.text}`;
}

function createQuranPage(verses: Verse[], isJuz: boolean, options: PageOptions): MemoPage {
  const paragraphs = verses.map((verse): MemoParagraph => ({
    lines: createLines([verse], verse.reading, options),
    meaning: options.includesMeaning ? formatVerseMeaning(verse, options.edition) : '',
    startedSurah: isJuz && verse.ayah === 1 ? verse.surah : undefined,
  }));
  const editions = new Set(verses.map((verse) => getVerseMeaning(verse, options.edition).edition));
  return { paragraphs, editions: options.includesMeaning ? [...editions] : [] };
}

function createDuaPage(dua: Dua, options: PageOptions): MemoPage {
  const lines = createLines(dua.verses ?? [dua], dua.reading, options);
  return options.includesMeaning
    ? { paragraphs: [{ lines, meaning: dua.meaning }], editions: [dua.meaningEdition] }
    : { paragraphs: [{ lines, meaning: '' }], editions: [] };
}

export function countMemoPages({ ranges }: MemoText): number {
  return ranges ? splitRangesByPage(ranges).length : 1;
}

/** Parses only the surahs on the page at `pageIndex`. */
export function getMemoPage(text: MemoText, pageIndex: number, options: PageOptions): MemoPage {
  if (text.dua) return createDuaPage(text.dua, options);
  if (text.ranges) {
    const pageRanges = splitRangesByPage(text.ranges)[pageIndex];
    if (!pageRanges) throw new RangeError(`pageIndex=${pageIndex} is outside ${text.source} ${text.ref}.`);
    return createQuranPage(pageRanges.flatMap(getRangeVerses), text.source === 'juz', options);
  }
  const lines = splitCustomText(text.customText ?? '');
  return { paragraphs: [{ lines, meaning: text.customMeaning ?? '' }], editions: [] };
}

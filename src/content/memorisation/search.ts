import { formatAshirRef, NAMED_ASHIRS } from '../../domain/memorisation/ashir';
import { createNameKeys } from '../../domain/quran/search/names';
import { resolveReference } from '../../domain/quran/search/reference';
import type { Surah, VerseKey } from '../../domain/quran/types';
import { formatVerseKey } from '../../domain/quran/verseKey';
import { toAsciiDigits } from '../../domain/text/digits';
import { foldText } from '../../domain/text/normalize';
import { listDuas, searchDuas } from '../duas';
import { listJuz, listSurahNameKeys, listSurahs } from '../quran';
import { findMemoText, type MemoText } from './texts';

export const LIBRARY_SOURCES = ['surah', 'juz', 'ashir', 'dua'] as const;
export type LibrarySource = (typeof LIBRARY_SOURCES)[number];

// "Ashir" means ten.
const DEFAULT_ASHIR_LENGTH = 10;

export interface MemoChoice {
  text: MemoText;
  /** Set if the choice stands for any range of this surah; `text` is then the default range. */
  rangeSurah?: Surah;
}

function createChoices(source: LibrarySource, refs: readonly (string | number)[]): MemoChoice[] {
  return refs.flatMap((ref) => findMemoText({ source, ref: String(ref) }) ?? []).map((text) => ({ text }));
}

function createRangeChoices(surahs: readonly Surah[]): MemoChoice[] {
  return surahs.flatMap((surah) => {
    const toAyah = Math.min(DEFAULT_ASHIR_LENGTH, surah.verseCount);
    const text = findMemoText({
      source: 'ashir',
      ref: formatAshirRef({ surah: surah.number, fromAyah: 1, toAyah }),
    });
    return text ? { text, rangeSurah: surah } : [];
  });
}

function listNamedAshirs(): MemoChoice[] {
  return createChoices(
    'ashir',
    NAMED_ASHIRS.map(({ ref }) => ref),
  );
}

function listSourceChoices(source: LibrarySource): MemoChoice[] {
  switch (source) {
    case 'surah':
      return createChoices(
        source,
        listSurahs().map(({ number }) => number),
      );
    case 'juz':
      return createChoices(
        source,
        listJuz().map(({ number }) => number),
      );
    case 'ashir':
      return [...listNamedAshirs(), ...createRangeChoices(listSurahs())];
    case 'dua':
      return createChoices(
        source,
        listDuas().map(({ id }) => id),
      );
  }
}

function resolveQuery(query: string) {
  return resolveReference(query, listSurahs(), listSurahNameKeys());
}

function searchJuz(query: string): MemoChoice[] {
  const juzNumber = /^(?:cuz|جزء|الجزء)? ?(\d+)\.? ?(?:cuz)?$/.exec(foldText(query))?.[1];
  return createChoices('juz', juzNumber ? [juzNumber] : []);
}

/** `firstVerse` is where `query` starts. The ashir ends at a typed last verse, or where the named ashir does. */
function getReferencedAshirRef(firstVerse: VerseKey, query: string): string {
  const verseRef = formatVerseKey(firstVerse);
  const typedRange = /(\d+)\s*[-–]\s*(\d+)\D*$/.exec(toAsciiDigits(query));
  if (typedRange && Number(typedRange[1]) === firstVerse.ayah) return `${verseRef}-${typedRange[2]}`;
  return NAMED_ASHIRS.find(({ ref }) => ref.startsWith(`${verseRef}-`))?.ref ?? verseRef;
}

function searchAshirs(query: string): MemoChoice[] {
  const { surahs, reference } = resolveQuery(query);
  if (reference) return createChoices('ashir', [getReferencedAshirRef(reference, query)]);
  const queryKeys = createNameKeys(query);
  const namedMatches = listNamedAshirs().filter(({ text }) =>
    Object.values(text.title)
      .flatMap(createNameKeys)
      .some((titleKey) => queryKeys.some((queryKey) => titleKey.includes(queryKey))),
  );
  return [...namedMatches, ...createRangeChoices(surahs)];
}

function searchSource(source: LibrarySource, query: string): MemoChoice[] {
  switch (source) {
    case 'surah':
      return createChoices(
        source,
        resolveQuery(query).surahs.map(({ number }) => number),
      );
    case 'juz':
      return searchJuz(query);
    case 'ashir':
      return searchAshirs(query);
    case 'dua':
      return createChoices(
        source,
        searchDuas(query).map(({ id }) => id),
      );
  }
}

/** The matches in `source`, or else in the first other source that has any. A blank `query` lists `source`. */
export function listMemoChoices(source: LibrarySource, query: string): MemoChoice[] {
  if (foldText(query) === '') return listSourceChoices(source);
  for (const searchedSource of new Set([source, ...LIBRARY_SOURCES])) {
    const choices = searchSource(searchedSource, query);
    if (choices.length > 0) return choices;
  }
  return [];
}

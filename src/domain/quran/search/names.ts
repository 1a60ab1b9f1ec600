import type { Surah, VerseKey } from '../types';
import { foldWords } from './searchKey';

// Folded words for "surah" and "verse", which people type around a name.
const FILLER_WORDS = new Set(['sure', 'suresi', 'suresinin', 'ayet', 'ayeti', 'سوره', 'ايه', 'الايه']);
const DEFINITE_ARTICLE = /^(al |e[dlnrstz] |ال)/;
const MIN_SUBSTRING_LENGTH = 3;
const MIN_VERSE_NAME_LENGTH = 5;

const NAMED_VERSES: { verse: VerseKey; names: string[] }[] = [
  { verse: { surah: 2, ayah: 255 }, names: ['Âyetel Kürsî', 'Âyetül Kürsî', 'Kürsî', 'آية الكرسي'] },
  { verse: { surah: 2, ayah: 285 }, names: ['Âmenerrasûlü', 'Âmenerresûlü', 'آمن الرسول'] },
  { verse: { surah: 59, ayah: 21 }, names: ['Lev enzelnâ'] },
  { verse: { surah: 59, ayah: 22 }, names: ['Hüvallâhüllezî'] },
];

/** Comparison keys with and without the article. They ignore spaces and doubled Latin letters. */
export function createNameKeys(name: string): string[] {
  const text = foldWords(name)
    .split(' ')
    .filter((word) => !FILLER_WORDS.has(word))
    .join(' ');
  return [text, text.replace(DEFINITE_ARTICLE, '')]
    .map((variant) => variant.replace(/ /g, '').replace(/([a-z])\1+/g, '$1'))
    .filter((key) => key !== '');
}

/** Exact matches first, then prefixes, then substrings. `surahNameKeys` is parallel to `surahs`. */
export function findSurahsByName(queryKeys: string[], surahs: Surah[], surahNameKeys: string[][]): Surah[] {
  const filterSurahs = (isMatch: (nameKey: string, queryKey: string) => boolean) =>
    surahs.filter((_, index) =>
      surahNameKeys[index]?.some((nameKey) => queryKeys.some((queryKey) => isMatch(nameKey, queryKey))),
    );
  return [
    ...new Set([
      ...filterSurahs((nameKey, queryKey) => nameKey === queryKey),
      ...filterSurahs((nameKey, queryKey) => nameKey.startsWith(queryKey)),
      ...filterSurahs(
        (nameKey, queryKey) => queryKey.length >= MIN_SUBSTRING_LENGTH && nameKey.includes(queryKey),
      ),
    ]),
  ];
}

export function findVerseByName(queryKeys: string[]): VerseKey | null {
  const prefixes = queryKeys.filter((key) => key.length >= MIN_VERSE_NAME_LENGTH);
  const namedVerse = NAMED_VERSES.find(({ names }) =>
    names.flatMap(createNameKeys).some((nameKey) => prefixes.some((prefix) => nameKey.startsWith(prefix))),
  );
  return namedVerse?.verse ?? null;
}

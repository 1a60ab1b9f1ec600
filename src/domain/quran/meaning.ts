import type { SelectableEdition, Verse, VerseMeaning } from './types';

/** The returned `edition` can differ from `preferredEdition`; it is the one to credit. */
export function getVerseMeaning(verse: Verse, preferredEdition: SelectableEdition): VerseMeaning {
  if (preferredEdition === 'rowwad' && verse.alternative) {
    return { ...verse.alternative, fromAyah: verse.ayah, toAyah: verse.ayah };
  }
  const [fromAyah, toAyah] = verse.mergedAyahs ?? [verse.ayah, verse.ayah];
  return { text: verse.meaning, edition: verse.edition, fromAyah, toAyah };
}

/** The meanings of consecutive `verses`, with each merged pair once. */
export function listMeanings(verses: Verse[], preferredEdition: SelectableEdition): VerseMeaning[] {
  return verses.flatMap((verse, index) => {
    const meaning = getVerseMeaning(verse, preferredEdition);
    return index === 0 || meaning.fromAyah === verse.ayah ? [meaning] : [];
  });
}

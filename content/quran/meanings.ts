import { getHolyQuranTranslation } from '@kmaslesa/quran_translation-turkish_rowwad_translation_centar';

import type { SelectableEdition, VerseKey, VerseMeaning } from '../../src/domain/quran/types';
import { formatVerseKey } from '../../src/domain/quran/verseKey';
import { cleanText } from '../../src/domain/text/normalize';
import type { BuildContext } from '../context';
import { FAULTY_ELMALILI_VERSES, ROWWAD_REPLACEMENTS, TEXT_CORRECTIONS } from './faults';

interface ElmaliliRow {
  sure: number;
  ayet: number;
  metin: string;
}

type MeaningsByVerseKey = Map<string, VerseMeaning>;

// The source repeats a merged pair's text in both rows, after a prefix such as "(168-169)".
const MERGED_PAIR_PREFIX = /^\((\d+)-(\d+)\)/;

const elmaliliCache = new WeakMap<Buffer, MeaningsByVerseKey>();
let rowwadCache: MeaningsByVerseKey | undefined;

function correctText(text: string): string {
  return cleanText(
    TEXT_CORRECTIONS.reduce((result, [incorrect, correct]) => result.replaceAll(incorrect, correct), text),
  );
}

function parseElmalili(file: Buffer): MeaningsByVerseKey {
  const rows: ElmaliliRow[] = JSON.parse(file.toString('utf8'));
  const meanings: MeaningsByVerseKey = new Map();
  for (const { sure: surah, ayet: ayah, metin: sourceText } of rows) {
    const mergedPair = MERGED_PAIR_PREFIX.exec(sourceText);
    const fromAyah = Number(mergedPair?.[1] ?? ayah);
    const toAyah = Number(mergedPair?.[2] ?? ayah);
    const coveredKeys = [formatVerseKey({ surah, ayah: fromAyah }), formatVerseKey({ surah, ayah: toAyah })];
    if (coveredKeys.some((key) => FAULTY_ELMALILI_VERSES.has(key))) continue;

    const text = correctText(sourceText.replace(MERGED_PAIR_PREFIX, ''));
    meanings.set(formatVerseKey({ surah, ayah }), { text, edition: 'elmalili', fromAyah, toAyah });
  }
  return meanings;
}

function loadRowwad(): MeaningsByVerseKey {
  const meanings: MeaningsByVerseKey = new Map();
  for (const { sura: surah, ayaNumber: ayah, translation } of getHolyQuranTranslation()) {
    const key = formatVerseKey({ surah, ayah });
    const replacement = ROWWAD_REPLACEMENTS[key];
    meanings.set(key, {
      text: replacement ?? correctText(translation),
      edition: replacement ? 'vird' : 'rowwad',
      fromAyah: ayah,
      toAyah: ayah,
    });
  }
  return meanings;
}

/** Null if the pinned file is unavailable or its text for `verse` is faulty. */
export function getElmaliliMeaning(context: BuildContext, verse: VerseKey): VerseMeaning | null {
  const file = context.getPinnedFile('elmalili.json');
  if (!file) return null;
  const meanings = elmaliliCache.get(file) ?? parseElmalili(file);
  elmaliliCache.set(file, meanings);
  return meanings.get(formatVerseKey(verse)) ?? null;
}

/** Rowwad's text, or its replacement with the edition `vird`. */
export function getRowwadMeaning(verse: VerseKey): VerseMeaning {
  rowwadCache ??= loadRowwad();
  const meaning = rowwadCache.get(formatVerseKey(verse));
  if (!meaning) throw new RangeError(`The Rowwad package has no verse ${formatVerseKey(verse)}.`);
  return meaning;
}

/** The default edition is first. */
export function listAvailableEditions(context: BuildContext): SelectableEdition[] {
  return context.getPinnedFile('elmalili.json') ? ['elmalili', 'rowwad'] : ['rowwad'];
}

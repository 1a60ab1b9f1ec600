import type {
  MeaningEdition,
  SelectableEdition,
  VerseMeaning,
  VerseRange,
} from '../../src/domain/quran/types';
import { formatVerseKey, isInRange } from '../../src/domain/quran/verseKey';
import { generateReading } from '../../src/domain/reading';
import type { BuildContext } from '../context';
import { getElmaliliMeaning, getRowwadMeaning } from './meanings';
import { loadTanzilVerses, type TanzilVerse } from './tanzil';

interface Passage {
  /** Exact Tanzil text. Verses are joined by one space. */
  arabic: string;
  reading: string;
  /** Covers whole verses, even if the range has word indexes. */
  meaning: string;
  edition: MeaningEdition;
}

// Standalone pause, sajdah and hizb marks contain no letter, so they are not words.
const WORD = /\S*\p{Lo}\S*/gu;

function findVerses(range: VerseRange): TanzilVerse[] {
  const verses = loadTanzilVerses().filter((verse) => isInRange(verse, range));
  if (verses.length === 0 || verses.length !== range.toAyah - range.fromAyah + 1) {
    throw new RangeError(`Verse range ${JSON.stringify(range)} is out of bounds.`);
  }
  return verses;
}

function sliceWords(verse: TanzilVerse, fromWord: number | undefined, toWord: number | undefined): string {
  const words = [...verse.text.matchAll(WORD)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const start = fromWord === undefined ? 0 : words[fromWord - 1]?.start;
  const end = toWord === undefined ? verse.text.length : words[toWord - 1]?.end;
  if (start === undefined || end === undefined || start >= end) {
    throw new RangeError(
      `fromWord=${fromWord}, toWord=${toWord} is invalid for ${formatVerseKey(verse)} (${words.length} words).`,
    );
  }
  return verse.text.slice(start, end);
}

/** Null unless Elmalılı covers exactly `range`: no faulty verse, and no merged pair across its bounds. */
function findElmaliliMeanings(context: BuildContext, range: VerseRange): VerseMeaning[] | null {
  const meanings: VerseMeaning[] = [];
  for (const verse of findVerses(range)) {
    const meaning = getElmaliliMeaning(context, verse);
    if (!meaning || meaning.fromAyah < range.fromAyah || meaning.toAyah > range.toAyah) return null;
    if (meaning.toAyah === verse.ayah) meanings.push(meaning);
  }
  return meanings;
}

/** The whole meaning comes from one edition, so that one name credits it. */
export function resolvePassage(
  context: BuildContext,
  range: VerseRange,
  preferredEdition: SelectableEdition = 'elmalili',
): Passage {
  const verses = findVerses(range);
  const verseTexts = verses.map((verse) =>
    sliceWords(
      verse,
      verse.ayah === range.fromAyah ? range.fromWord : undefined,
      verse.ayah === range.toAyah ? range.toWord : undefined,
    ),
  );
  const elmaliliMeanings = preferredEdition === 'elmalili' ? findElmaliliMeanings(context, range) : null;
  const meanings = elmaliliMeanings ?? verses.map(getRowwadMeaning);
  const [edition, secondEdition] = new Set(meanings.map((meaning) => meaning.edition));
  if (!edition || secondEdition) {
    throw new Error(`Verse range ${JSON.stringify(range)} mixes editions ${edition} and ${secondEdition}.`);
  }
  return {
    arabic: verseTexts.join(' '),
    reading: verseTexts.map((text) => generateReading(text)).join('. '),
    meaning: meanings.map((meaning) => meaning.text).join(' '),
    edition,
  };
}

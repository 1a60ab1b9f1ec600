import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Grade, HadithCollection } from '../../src/domain/duas/narration';

/** A line of `hadith/<collection>.jsonl.gz`. Labels such as "35b" are strings and cannot be cited. */
interface CorpusRow {
  numbers: number[];
  numberConfirmed: boolean;
  bookNumber: number | string;
  chapterNumber: number | string | null;
  headingIndex: number;
  grades: { grade: string }[];
  arabic: string;
}

export interface ReferenceHadith {
  numbers: number[];
  isNumberConfirmed: boolean;
  book: number | string;
  chapter: number | string | null;
  grade: Grade | 'fabricated' | 'ungraded';
  arabic: string;
}

// Ordered from the lowest grade. A chain that does not reach the Prophet counts as weak.
const GRADE_PATTERNS: [ReferenceHadith['grade'], RegExp][] = [
  ['fabricated', /mawdu|batil/i],
  ['weak', /daif|shadh|munkar|malool|mursal|maqtu|ma?uquf/i],
  ['hasan', /hasan/i],
  ['sahih', /sahih/i],
];

/** A hadith takes the lowest grade that any listed grader gives it, so "Hasan Sahih" is hasan. */
function getLowestGrade(row: CorpusRow): ReferenceHadith['grade'] {
  const match = GRADE_PATTERNS.find(([, pattern]) => row.grades.some(({ grade }) => pattern.test(grade)));
  return match?.[0] ?? 'ungraded';
}

export function readCollection(collection: HadithCollection, referenceDirectory: string): ReferenceHadith[] {
  const archive = readFileSync(join(referenceDirectory, 'hadith', `${collection}.jsonl.gz`));
  const lines = gunzipSync(archive).toString().trim().split('\n');
  const rows = lines.map((line) => JSON.parse(line) as CorpusRow);
  const booksNumberedFromOne = new Set(
    rows.filter((row) => row.chapterNumber === 1).map((row) => row.bookNumber),
  );

  return rows.map((row) => {
    // The corpus continues Abu Dawud's chapter numbers across most books; printed editions restart at 1.
    const usesHeadingIndex = collection === 'abudawud' && !booksNumberedFromOne.has(row.bookNumber);
    return {
      numbers: row.numbers,
      isNumberConfirmed: row.numberConfirmed,
      book: row.bookNumber,
      chapter: usesHeadingIndex ? row.headingIndex : row.chapterNumber,
      grade: getLowestGrade(row),
      arabic: row.arabic,
    };
  });
}

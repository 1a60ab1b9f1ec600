import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Name } from '../../src/domain/names/types';
import { foldText } from '../../src/domain/text/normalize';
import { createNames, NAMES_NARRATION } from '../names/build';
import { verifyNarratedTexts } from './narration';
import type { VerificationResult } from './result';

const ARABIC_COLUMN = 1;
const ABJAD_COLUMN = 6;

export function compareNames(names: Name[], referenceTsv: string): string[] {
  const rows = referenceTsv
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));
  if (names.length !== rows.length) return [`Found ${names.length} names, expected ${rows.length}.`];

  return names.flatMap(({ index, arabic, count }) => {
    const expectedArabic = rows[index - 1]?.[ARABIC_COLUMN] ?? '';
    const expectedCount = Number(rows[index - 1]?.[ABJAD_COLUMN]);
    return foldText(arabic) === foldText(expectedArabic) && count === expectedCount
      ? []
      : [`Name ${index} is "${arabic}" (${count}), expected "${expectedArabic}" (${expectedCount}).`];
  });
}

export function verifyNames(referenceDirectory: string): VerificationResult {
  const names = createNames();
  const referenceTsv = readFileSync(path.join(referenceDirectory, 'duas', 'names99.tsv'), 'utf8');
  // The narration has a clause between the first name and the other 98.
  const arabic = names
    .slice(1)
    .map((name) => name.arabic)
    .join(' ');
  const narrationResult = verifyNarratedTexts(
    [{ id: 'names', arabic, narration: NAMES_NARRATION }],
    referenceDirectory,
  );
  return {
    summary: `${names.length} names checked for spelling, order, count and citation`,
    failures: [...compareNames(names, referenceTsv), ...narrationResult.failures],
  };
}

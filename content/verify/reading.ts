import { readFileSync } from 'node:fs';
import path from 'node:path';

import { generateReading } from '../../src/domain/reading';
import { computeSha256 } from '../files';
import { loadTanzilVerses } from '../quran/tanzil';
import { REFERENCE_DEVIATIONS, REVIEWED_READINGS_SHA256 } from './readingDeviations';
import { foldConventions, foldKeepingLength, foldToPlainLetters } from './readingFolds';
import type { VerificationResult } from './result';

const ARABIC_LETTER = /[\u0621-\u064A]/;
const REFERENCE_LINE = /^(\d+)\|(\d+)\|(.+)$/gm;

function loadReferenceReadings(referenceDirectory: string): Map<string, string | undefined> {
  const text = readFileSync(path.join(referenceDirectory, 'quran/tr.transliteration.txt'), 'utf8');
  return new Map(
    [...text.matchAll(REFERENCE_LINE)].map(([, surah, ayah, reading]) => [`${surah}:${ayah}`, reading]),
  );
}

/** The number of leading `words` whose reading is closest in length to `referencePhrase`. */
function countPhraseWords(words: string[], referencePhrase: string): number {
  const expectedLength = foldToPlainLetters(referencePhrase).length;
  const getLengthError = (count: number) =>
    Math.abs(foldToPlainLetters(generateReading(words.slice(0, count).join(' '))).length - expectedLength);
  let wordCount = 1;
  while (wordCount < words.length && getLengthError(wordCount + 1) < getLengthError(wordCount))
    wordCount += 1;
  return wordCount;
}

/** Reads a verse with the reference's stops instead of its own pause marks. */
function readWithReferenceStops(arabic: string, reference: string): string {
  const words = arabic.split(' ').filter((word) => ARABIC_LETTER.test(word));
  const referencePhrases = reference.split('.').filter((phrase) => phrase.trim() !== '');
  const phrases = referencePhrases
    .slice(0, -1)
    .map((phrase) => words.splice(0, countPhraseWords(words, phrase)));
  return generateReading([...phrases, words].map((phrase) => phrase.join(' ')).join('. '));
}

export function compareReading(arabic: string, reference: string) {
  const reading = readWithReferenceStops(arabic, reference);
  const foldedReading = foldKeepingLength(reading);
  return {
    reading,
    foldedReading,
    matchesPlain: foldToPlainLetters(generateReading(arabic)) === foldToPlainLetters(reference),
    matchesConventions: foldConventions(reading) === foldConventions(reference),
    matchesLength: foldedReading === foldKeepingLength(reference),
  };
}

/** Compares the generated reading of every verse with Muhammet Abay's transliteration. */
export function verifyReading(referenceDirectory: string): VerificationResult {
  const references = loadReferenceReadings(referenceDirectory);
  const deviationKeys = new Set(
    Object.values(REFERENCE_DEVIATIONS).flatMap((keys) => keys.trim().split(/\s+/)),
  );
  const verses = loadTanzilVerses().map(({ surah, ayah, text }) => {
    const key = `${surah}:${ayah}`;
    const reference = references.get(key) ?? '';
    return { key, reference, ...compareReading(text, reference) };
  });

  const failures = verses
    .filter(({ key, matchesLength }) => !matchesLength && !deviationKeys.has(key))
    .map(({ key, reading, reference }) => `${key}: generated "${reading}", reference "${reference}"`);
  const reviewedVerses = verses.filter(({ key }) => deviationKeys.has(key));
  const reviewedSha256 = computeSha256(reviewedVerses.map((verse) => verse.foldedReading).join('\n'));
  if (reviewedSha256 !== REVIEWED_READINGS_SHA256) {
    failures.push(
      `A reading in REFERENCE_DEVIATIONS changed: review it, then set the sha256 to ${reviewedSha256}.`,
    );
  }

  const formatCount = (field: 'matchesPlain' | 'matchesConventions' | 'matchesLength') => {
    const count = verses.filter((verse) => verse[field]).length;
    return `${count} (${((100 * count) / verses.length).toFixed(1)}%)`;
  };
  const summary =
    `Of ${verses.length} verse readings, ${formatCount('matchesPlain')} match in plain letters, ` +
    `${formatCount('matchesConventions')} after the conventions, and ${formatCount('matchesLength')} in vowel ` +
    `length too; ${deviationKeys.size} are listed deviations of the reference.`;
  return { summary, failures };
}

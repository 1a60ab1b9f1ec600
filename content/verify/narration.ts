import type { HadithCollection, Narration } from '../../src/domain/duas/narration';
import { readCollection, type ReferenceHadith } from './narrationCorpus';
import { containsCount, findWordingMismatch } from './narrationWording';
import type { VerificationResult } from './result';

export interface CitedText {
  /** Names the text in failure messages. */
  id?: string;
  arabic: string;
  narration: Narration;
  /** A repetition count that the hadith must state. */
  narratedCount?: number;
}

function listMismatches({ arabic, narration, narratedCount }: CitedText, hadith: ReferenceHadith): string[] {
  const mismatches = (['book', 'chapter', 'grade'] as const)
    .filter((field) => narration[field] !== hadith[field])
    .map((field) => `${field} is ${narration[field]}, reference has ${hadith[field]}`);
  if (!hadith.isNumberConfirmed) mismatches.push('number is unconfirmed in the reference');

  const wordingMismatch = findWordingMismatch(arabic, hadith.arabic);
  if (wordingMismatch) mismatches.push(wordingMismatch);
  if (narratedCount !== undefined && !containsCount(hadith.arabic, narratedCount)) {
    mismatches.push(`count ${narratedCount} is not in the reference`);
  }
  return mismatches;
}

/** One number can cover several chains with different wordings: one of them must agree in every field. */
function findFailure(text: CitedText, collection: ReferenceHadith[]): string | null {
  const candidates = collection.filter(({ numbers }) => numbers.includes(text.narration.number));
  if (candidates.length === 0) return 'number is not in the reference';

  const mismatchLists = candidates.map((hadith) => listMismatches(text, hadith));
  if (mismatchLists.some((mismatches) => mismatches.length === 0)) return null;
  return mismatchLists.map((mismatches) => mismatches.join('; ')).join(' | ');
}

export function verifyNarratedTexts(
  texts: readonly CitedText[],
  referenceDirectory: string,
): VerificationResult {
  const collections: Partial<Record<HadithCollection, ReferenceHadith[]>> = {};
  const failures = texts.flatMap((text) => {
    const { collection, number } = text.narration;
    collections[collection] ??= readCollection(collection, referenceDirectory);
    const failure = findFailure(text, collections[collection]);
    return failure ? [`${text.id ?? 'text'} (${collection} ${number}): ${failure}`] : [];
  });
  return {
    summary: `${texts.length - failures.length} of ${texts.length} narrated texts confirmed`,
    failures,
  };
}

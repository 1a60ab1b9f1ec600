import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { foldText } from '../../src/domain/text/normalize';
import { CATEGORIES } from '../duas/categories';
import type { CategoryEntry, CustomaryDuaEntry, DuaEntry, NarratedDuaEntry } from '../duas/types';
import { type CitedText, verifyNarratedTexts } from './narration';
import type { VerificationResult } from './result';

function restoreNarratedWording({ arabic, adaptation }: NarratedDuaEntry): string {
  const substitutions = adaptation?.substitutions ?? [];
  return substitutions.reduce((text, { recited, narrated }) => text.replaceAll(recited, narrated), arabic);
}

/** The count is checked against the entry's evidence if it has any, else against its own narration. */
function listEntryCitations(entry: DuaEntry): CitedText[] {
  const { id, evidence } = entry;
  const narratedCount = entry.isCountCustomary ? undefined : entry.count;
  const citedTexts: CitedText[] = evidence ? [{ id, ...evidence, narratedCount }] : [];
  if ('narration' in entry) {
    citedTexts.push({
      id,
      arabic: restoreNarratedWording(entry),
      narration: entry.narration,
      narratedCount: evidence ? undefined : narratedCount,
    });
  }
  return citedTexts;
}

export function listCitedTexts({ id, entries, items = [] }: CategoryEntry): CitedText[] {
  const itemCitations = items.flatMap(({ dhikrId, count, evidence }) =>
    evidence ? { id: `${id}/${dhikrId}`, ...evidence, narratedCount: count === 1 ? undefined : count } : [],
  );
  return [...entries.flatMap(listEntryCitations), ...itemCitations];
}

/** Counts above 1 that neither cite a narration nor are marked as custom. */
export function listUnsupportedCounts({ id, entries, items = [] }: CategoryEntry): string[] {
  const entryIds = entries
    .filter((entry) => (entry.count ?? 1) > 1 && !entry.isCountCustomary)
    .filter((entry) => listEntryCitations(entry).length === 0)
    .map((entry) => entry.id);
  const itemIds = items
    .filter(({ count = 1, evidence }) => count > 1 && !evidence)
    .map(({ dhikrId }) => dhikrId);
  return [...entryIds, ...itemIds].map((name) => `${id}/${name}: count has no source`);
}

// Turkish copies omit hamzas and write the conjunction as a separate word.
function foldToLetters(arabic: string): string {
  return foldText(arabic).replace(/\P{L}/gu, '');
}

export function compareCustomaryTexts(
  entries: CustomaryDuaEntry[],
  references: { arabic: string }[],
): string[] {
  const referenceTexts = references.map(({ arabic }) => foldToLetters(arabic));
  return entries
    .filter(({ arabic }) => !referenceTexts.some((text) => text.includes(foldToLetters(arabic))))
    .map(({ id }) => `${id}: wording is not in the reference`);
}

export function verifyDuas(referenceDirectory: string): VerificationResult {
  const narrated = verifyNarratedTexts(CATEGORIES.flatMap(listCitedTexts), referenceDirectory);
  const customaryEntries = CATEGORIES.flatMap(({ entries }) => entries).filter((entry) => 'source' in entry);
  const references = JSON.parse(readFileSync(join(referenceDirectory, 'duas', 'salawat.json'), 'utf8'));
  return {
    summary: `${narrated.summary}; ${customaryEntries.length} customary texts compared`,
    failures: [
      ...narrated.failures,
      ...CATEGORIES.flatMap(listUnsupportedCounts),
      ...compareCustomaryTexts(customaryEntries, references),
    ],
  };
}

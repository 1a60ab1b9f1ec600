import { HADITH_BY_TOPIC } from '../daily/hadith';
import { MERITS } from '../virtues/merits';
import { RECITATIONS } from '../virtues/recitations';
import { KERAHAT_NARRATION } from '../voluntary/kerahat';
import { OCCASIONAL_PRAYERS } from '../voluntary/occasionalPrayers';
import { TIMED_PRAYERS } from '../voluntary/timedPrayers';
import { verifyNarratedTexts } from './narration';
import type { VerificationResult } from './result';

export function verifyDailyHadith(referenceDirectory: string): VerificationResult {
  return verifyNarratedTexts(HADITH_BY_TOPIC.flat(), referenceDirectory);
}

export function verifyVirtues(referenceDirectory: string): VerificationResult {
  return verifyNarratedTexts([...MERITS, ...RECITATIONS], referenceDirectory);
}

export function verifyVoluntaryPrayers(referenceDirectory: string): VerificationResult {
  const sources = [...TIMED_PRAYERS, ...OCCASIONAL_PRAYERS].map(({ id, source }) => ({ id, ...source }));
  return verifyNarratedTexts([...sources, { id: 'kerahat', ...KERAHAT_NARRATION }], referenceDirectory);
}

import { MERITS } from '../virtues/merits';
import { RECITATIONS } from '../virtues/recitations';
import { verifyNarratedTexts } from './narration';
import type { VerificationResult } from './result';

export function verifyVirtues(referenceDirectory: string): VerificationResult {
  return verifyNarratedTexts([...MERITS, ...RECITATIONS], referenceDirectory);
}

import { HADITH_BY_TOPIC } from '../daily/hadith';
import { verifyNarratedTexts } from './narration';
import type { VerificationResult } from './result';

export function verifyDailyHadith(referenceDirectory: string): VerificationResult {
  return verifyNarratedTexts(HADITH_BY_TOPIC.flat(), referenceDirectory);
}

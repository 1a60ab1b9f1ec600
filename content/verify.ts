import { existsSync } from 'node:fs';

import { verifyDuas } from './verify/duas';
import { verifyHijri } from './verify/hijri';
import { verifyJawshan } from './verify/jawshan';
import { verifyNames } from './verify/names';
import { verifyDailyHadith, verifyVirtues, verifyVoluntaryPrayers } from './verify/narratedTexts';
import { verifyPlaces } from './verify/places';
import { verifyPrayerTimes } from './verify/prayerTimes';
import { verifyQibla } from './verify/qibla';
import { verifyReading } from './verify/reading';
import type { VerificationResult } from './verify/result';

const VERIFIERS: Record<string, (referenceDirectory: string) => VerificationResult> = {
  Duas: verifyDuas,
  'Daily hadith': verifyDailyHadith,
  'Surah virtues': verifyVirtues,
  'Voluntary prayers': verifyVoluntaryPrayers,
  Names: verifyNames,
  Jawshan: verifyJawshan,
  Reading: verifyReading,
  Places: verifyPlaces,
  'Prayer times': verifyPrayerTimes,
  'Hijri calendar': verifyHijri,
  Qibla: verifyQibla,
};

const referenceDirectory = process.env.CONTENT_REFERENCE;
if (!referenceDirectory || !existsSync(referenceDirectory)) {
  console.error(`CONTENT_REFERENCE must be the reference directory; got "${referenceDirectory ?? ''}".`);
  process.exit(1);
}

for (const [name, verify] of Object.entries(VERIFIERS)) {
  const { summary, failures } = verify(referenceDirectory);
  console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${name}: ${summary}`);
  for (const failure of failures) console.error(`  ${failure}`);
  if (failures.length > 0) process.exitCode = 1;
}

import type { VoluntaryPrayer } from '../../src/domain/prayer/voluntaryPrayer';
import type { BuildContext } from '../context';
import { addCitation } from '../narration/narratedEntry';
import { KERAHAT_NARRATION } from './kerahat';
import { OCCASIONAL_PRAYERS } from './occasionalPrayers';
import { TIMED_PRAYERS } from './timedPrayers';

export function buildVoluntaryPrayers(context: BuildContext): void {
  const prayers: VoluntaryPrayer[] = [...TIMED_PRAYERS, ...OCCASIONAL_PRAYERS].map((entry) => ({
    ...entry,
    source: addCitation(entry.source),
  }));
  context.writeJson('voluntary-prayers.json', prayers);
  context.writeJson('kerahat.json', addCitation(KERAHAT_NARRATION));
}

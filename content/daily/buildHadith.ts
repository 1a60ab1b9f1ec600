import type { BuildContext } from '../context';
import { addCitation } from '../narration/narratedEntry';
import { HADITH_BY_TOPIC } from './hadith';

/** Interleaves the topics round-robin, so that consecutive days have different topics. */
export function buildDailyHadith(context: BuildContext): void {
  const dailyHadith = HADITH_BY_TOPIC.flatMap((entries) => entries.map((entry, index) => ({ entry, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ entry }) => addCitation(entry));
  context.writeJson('daily-hadith.json', dailyHadith);
}

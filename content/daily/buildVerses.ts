import type { DailyVerse } from '../../src/domain/daily/types';
import type { SelectableEdition } from '../../src/domain/quran/types';
import type { BuildContext } from '../context';
import { resolvePassage } from '../quran/passage';
import { formatVerseReference } from '../quran/reference';
import { DAILY_VERSE_KEYS } from './verseKeys';

/** Elmalılı starts some verses in lower case, which looks like a typo when the verse is shown alone. */
function capitalizeSentence(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toLocaleUpperCase('tr'));
}

function listDailyVerses(context: BuildContext, preferredEdition: SelectableEdition): DailyVerse[] {
  return DAILY_VERSE_KEYS.map(([surah, ayah]) => {
    // Starting at word 1 drops a leading hizb mark.
    const range = { surah, fromAyah: ayah, toAyah: ayah, fromWord: 1 };
    const { arabic, meaning, edition } = resolvePassage(context, range, preferredEdition);
    const reference = formatVerseReference(range);
    return { surah, ayah, arabic, meaning: capitalizeSentence(meaning), edition, reference };
  });
}

/** One file for each edition, so that the app parses only the chosen one. */
export function buildDailyVerses(context: BuildContext): void {
  context.writeJson('daily/verses-elmalili.json', listDailyVerses(context, 'elmalili'));
  context.writeJson('daily/verses-rowwad.json', listDailyVerses(context, 'rowwad'));
}

import type { DailyVerse } from '../../src/domain/daily/types';
import type { BuildContext } from '../context';
import { resolvePassage } from '../quran/passage';
import { formatVerseReference } from '../quran/reference';
import { DAILY_VERSE_KEYS } from './verseKeys';

export function buildDailyVerses(context: BuildContext): void {
  const verses = DAILY_VERSE_KEYS.map(([surah, ayah]): DailyVerse => {
    // Starting at word 1 drops a leading hizb mark.
    const range = { surah, fromAyah: ayah, toAyah: ayah, fromWord: 1 };
    const { arabic, meaning, edition } = resolvePassage(context, range);
    return { surah, ayah, arabic, meaning, edition, reference: formatVerseReference(range) };
  });
  context.writeJson('daily/verses.json', verses);
}

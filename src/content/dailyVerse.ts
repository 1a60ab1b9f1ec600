import { pickDailyItem } from '../domain/daily/pickDailyItem';
import type { DailyVerse } from '../domain/daily/types';
import type { IsoDate } from '../domain/dates';
import type { SelectableEdition } from '../domain/quran/types';

/** The returned `edition` can differ from `preferredEdition`; it is the one to credit. */
export function getDailyVerse(date: IsoDate, preferredEdition: SelectableEdition): DailyVerse {
  const verses: DailyVerse[] =
    preferredEdition === 'rowwad'
      ? require('../../assets/content/daily/verses-rowwad.json')
      : require('../../assets/content/daily/verses-elmalili.json');
  return pickDailyItem(verses, date);
}

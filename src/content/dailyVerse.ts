import { pickDailyItem } from '../domain/daily/pickDailyItem';
import type { DailyVerse } from '../domain/daily/types';
import type { IsoDate } from '../domain/dates';

export function getDailyVerse(date: IsoDate): DailyVerse {
  return pickDailyItem<DailyVerse>(require('../../assets/content/daily/verses.json'), date);
}

import { pickDailyItem } from '../domain/daily/pickDailyItem';
import type { IsoDate } from '../domain/dates';
import type { NarratedText } from '../domain/duas/narration';

export function listDailyHadith(): readonly NarratedText[] {
  return require('../../assets/content/daily-hadith.json');
}

export function getDailyHadith(date: IsoDate): NarratedText {
  return pickDailyItem(listDailyHadith(), date);
}

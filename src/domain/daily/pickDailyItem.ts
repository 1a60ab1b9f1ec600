import { countDaysBetween, type IsoDate } from '../dates';

const EPOCH_DATE = '1970-01-01';

/** Rotates through `items`, one a day, so that none repeats until all have been shown. */
export function pickDailyItem<Item>(items: readonly Item[], date: IsoDate): Item {
  const item = items.at(countDaysBetween(EPOCH_DATE, date) % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

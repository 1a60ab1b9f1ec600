import type { Tally } from '../../domain/counter/tally';
import { getMonthStart, getYearMonth, type IsoDate } from '../../domain/dates';
import type { KeyValueStorage } from '../../services/types';
import type { TalliesState, TallyMonths } from '../counter/tallies';
import { KEY_PREFIX } from './format';
import { readValue, retryRead } from './reader';
import { decodeTallies, encodeTallies } from './tallyCodec';
import type { WriteQueue } from './writeQueue';

const JOURNAL_KEY = `${KEY_PREFIX}tallyJournal`;
export const MONTH_KEY_PREFIX = `${KEY_PREFIX}tallies/`;

/** Tallies bypass redux-persist, which defers each write to a timer and rewrites the whole slice. */
export interface TallyStorage {
  /** Reads the journal, and the months from the one before `today` onwards. */
  readRecent(storedKeys: readonly string[], today: IsoDate): Promise<TalliesState>;
  readMonthsBefore(month: string): Promise<TallyMonths>;
  /** Enqueues whatever differs from the last read or write. */
  writeChanges(state: TalliesState): void;
}

function listStoredMonths(storedKeys: readonly string[]): string[] {
  return storedKeys
    .filter((key) => key.startsWith(MONTH_KEY_PREFIX))
    .map((key) => key.slice(MONTH_KEY_PREFIX.length));
}

export function createTallyStorage(storage: KeyValueStorage, writeQueue: WriteQueue): TallyStorage {
  const storedArrays = new WeakSet<readonly Tally[]>();
  let storedState: TalliesState | undefined;

  async function readMonths(months: readonly string[]): Promise<TallyMonths> {
    const talliesByMonth: TallyMonths = {};
    // Sequential reads let the JavaScript thread handle touches between months.
    for (const month of months) {
      const tallies = await readValue(storage, MONTH_KEY_PREFIX + month, decodeTallies);
      storedArrays.add(tallies);
      talliesByMonth[month] = tallies;
    }
    return talliesByMonth;
  }

  return {
    async readRecent(storedKeys, today) {
      const storedJournal = storedKeys.includes(JOURNAL_KEY)
        ? await readValue(storage, JOURNAL_KEY, decodeTallies)
        : [];
      const oldestDate = storedJournal.reduce(
        (oldest, { date }) => (date < oldest ? date : oldest),
        getMonthStart(today, -1),
      );
      const firstMonth = getYearMonth(oldestDate);
      const storedMonths = listStoredMonths(storedKeys);
      const months = await readMonths(storedMonths.filter((month) => month >= firstMonth));
      // A kill during compaction leaves journal entries that their month has already superseded.
      const journal = storedJournal.filter(
        ({ id, date, updatedAt }) =>
          !months[getYearMonth(date)]?.some((tally) => tally.id === id && tally.updatedAt >= updatedAt),
      );
      const hasOlderMonths = storedMonths.some((month) => month < firstMonth);
      storedState = { journal, months, firstLoadedMonth: hasOlderMonths ? firstMonth : null };
      return storedState;
    },

    async readMonthsBefore(firstLoadedMonth) {
      const storedKeys = await retryRead(() => storage.getAllKeys());
      return readMonths(listStoredMonths(storedKeys).filter((month) => month < firstLoadedMonth));
    },

    writeChanges(state) {
      if (state === storedState) return;
      if (state.months !== storedState?.months) {
        for (const [month, tallies] of Object.entries(state.months)) {
          if (!storedArrays.has(tallies))
            writeQueue.enqueue(MONTH_KEY_PREFIX + month, encodeTallies(tallies));
          storedArrays.add(tallies);
        }
      }
      // The journal goes last: an entry must reach its month before it leaves the journal.
      writeQueue.enqueue(JOURNAL_KEY, encodeTallies(state.journal));
      storedState = state;
    },
  };
}

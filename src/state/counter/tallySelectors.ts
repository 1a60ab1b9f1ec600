import { lruMemoize } from '@reduxjs/toolkit';
import { groupBy } from '../../domain/collections';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { getRunProgress, type Run, type RunProgress, type Tally } from '../../domain/counter/tally';
import { getYearMonth, type IsoDate } from '../../domain/dates';
import { replaceRecords } from '../../domain/records';
import type { RootState } from '../types';
import type { TalliesState, TallyMonths } from './tallies';

type RunRef = Pick<Run, 'dhikrId' | 'runKey'>;

const monthIndexes = new WeakMap<readonly Tally[], Map<string, Tally[]>>();

function getMonthIndex(monthTallies: readonly Tally[]): Map<string, Tally[]> {
  const index = monthIndexes.get(monthTallies) ?? groupBy(monthTallies, (tally) => tally.runKey);
  monthIndexes.set(monthTallies, index);
  return index;
}

// A tap leaves `months` unchanged, so this cache makes its cost independent of the history's size.
const getRunKeyCache = lruMemoize((_months: TallyMonths) => new Map<string, Tally[]>());

function findCompactedTallies(months: TallyMonths, runKey: string): Tally[] {
  const cache = getRunKeyCache(months);
  const tallies =
    cache.get(runKey) ?? Object.values(months).flatMap((month) => getMonthIndex(month).get(runKey) ?? []);
  cache.set(runKey, tallies);
  return tallies;
}

/** Includes deleted tallies. */
export function selectRunTallies({ tallies }: RootState, run: RunRef): Tally[] {
  const belongsToRun = (tally: Tally) => tally.runKey === run.runKey && tally.dhikrId === run.dhikrId;
  return replaceRecords(
    findCompactedTallies(tallies.months, run.runKey).filter(belongsToRun),
    tallies.journal.filter(belongsToRun),
  );
}

export function selectRunProgress(state: RootState, run: RunRef): RunProgress {
  return getRunProgress(selectRunTallies(state, run));
}

const listCompactedDayTallies = lruMemoize((months: TallyMonths, dhikrId: DhikrId, date: IsoDate) =>
  (months[getYearMonth(date)] ?? []).filter((tally) => tally.date === date && tally.dhikrId === dhikrId),
);

/** How often a dhikr was counted on `date`, over all its runs. */
export function selectDayCount({ tallies }: RootState, dhikrId: DhikrId, date: IsoDate): number {
  const dayTallies = replaceRecords(
    listCompactedDayTallies(tallies.months, dhikrId, date),
    tallies.journal.filter((tally) => tally.date === date && tally.dhikrId === dhikrId),
  );
  return getRunProgress(dayTallies).count;
}

const listTallies = lruMemoize(({ months, journal }: TalliesState) =>
  replaceRecords(Object.values(months).flat(), journal),
);

/** Every loaded tally, deleted ones included, in no particular order. Linear in the history's size. */
export function selectAllTallies(state: RootState): readonly Tally[] {
  return listTallies(state.tallies);
}

export function selectIsHistoryLoaded(state: RootState, sinceDate?: IsoDate): boolean {
  const { firstLoadedMonth } = state.tallies;
  return (
    firstLoadedMonth === null || (sinceDate !== undefined && getYearMonth(sinceDate) >= firstLoadedMonth)
  );
}

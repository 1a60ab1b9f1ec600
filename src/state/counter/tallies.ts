import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { groupBy } from '../../domain/collections';
import type { Tally } from '../../domain/counter/tally';
import { getYearMonth } from '../../domain/dates';
import { replaceRecords } from '../../domain/records';
import { syncedDataCleared } from '../recordSlice';

/** By YYYY-MM of the tally's date. Each month is one stored value. */
export type TallyMonths = Record<string, readonly Tally[]>;

export interface TalliesState {
  /** The few latest tallies, which override their month's copy. A tap rewrites only this. */
  journal: readonly Tally[];
  months: TallyMonths;
  /** Earlier months are in storage but not in `months`. Null when the whole history is loaded. */
  firstLoadedMonth: string | null;
}

export const tallyWritten = createAction<Tally>('tallies/tallyWritten');
/** Moves the journal, and then the payload, into `months`. Their months must be loaded. */
export const talliesCompacted = createAction<readonly Tally[]>('tallies/talliesCompacted');
export const olderMonthsLoaded = createAction<TallyMonths>('tallies/olderMonthsLoaded');

const initialState: TalliesState = { journal: [], months: {}, firstLoadedMonth: null };

// Written without Immer, because it runs on every tap.
export function talliesReducer(state = initialState, action: UnknownAction): TalliesState {
  if (tallyWritten.match(action)) {
    return { ...state, journal: replaceRecords(state.journal, [action.payload]) };
  }
  if (talliesCompacted.match(action)) {
    const months = { ...state.months };
    const changedTallies = replaceRecords(state.journal, action.payload);
    for (const [month, tallies] of groupBy(changedTallies, (tally) => getYearMonth(tally.date))) {
      months[month] = replaceRecords(months[month] ?? [], tallies);
    }
    return { ...state, months, journal: [] };
  }
  if (olderMonthsLoaded.match(action)) {
    return { ...state, months: { ...action.payload, ...state.months }, firstLoadedMonth: null };
  }
  if (syncedDataCleared.match(action)) {
    const months = Object.fromEntries(Object.keys(state.months).map((month) => [month, []]));
    return { ...state, months, journal: [] };
  }
  return state;
}

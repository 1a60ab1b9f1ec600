import { createSelector } from '@reduxjs/toolkit';
import { counters } from './records';

/** The counters of the free dhikrs that the user named, the most recently changed first. */
export const selectNamedCounters = createSelector([counters.selectAll], (allCounters) =>
  allCounters.filter(({ label }) => label !== '').sort((a, b) => b.updatedAt - a.updatedAt),
);

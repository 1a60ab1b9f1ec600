import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredCalendar } from '../../domain/prayer/storedCalendar';

export const MAX_CALENDAR_COUNT = 5;

/** `recent` is in order of last use, the latest first. */
const initialState: { recent: StoredCalendar[] } = { recent: [] };

const slice = createSlice({
  name: 'calendars',
  initialState,
  reducers: {
    /** Stores a calendar as the most recently used, and evicts the least recently used over the limit. */
    calendarStored(state, { payload: calendar }: PayloadAction<StoredCalendar>) {
      const otherCalendars = state.recent.filter(({ calendarId }) => calendarId !== calendar.calendarId);
      state.recent = [calendar, ...otherCalendars].slice(0, MAX_CALENDAR_COUNT);
    },
  },
});

export const calendarsReducer = slice.reducer;
export const { calendarStored } = slice.actions;

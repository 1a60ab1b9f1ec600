import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NamedRegion } from '../../domain/regions/types';

/** This device's own prayer state. It is not synced. */
interface PrayerStatus {
  /** The region resolved from the device's coordinates. It takes precedence over the synced region. */
  deviceRegion: NamedRegion | null;
  /** The device's time zone when the user last chose or confirmed the region. */
  confirmedTimeZone: string | null;
  /** The calendar whose missing days the user agreed to have computed. */
  computedCalendarId: string | null;
}

const initialState: PrayerStatus = { deviceRegion: null, confirmedTimeZone: null, computedCalendarId: null };

const slice = createSlice({
  name: 'prayerStatus',
  initialState,
  reducers: {
    prayerStatusChanged(state, { payload }: PayloadAction<Partial<PrayerStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const prayerStatusReducer = slice.reducer;
export const { prayerStatusChanged } = slice.actions;

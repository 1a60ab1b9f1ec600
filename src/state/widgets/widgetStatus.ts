import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The timeline that this device last published. It is not synced. */
interface WidgetStatus {
  /** Identifies the timeline's inputs. */
  signature: string;
  /** The time of its first entry. */
  timestamp: number;
}

export const UNPUBLISHED_STATUS: WidgetStatus = { signature: '', timestamp: 0 };

const slice = createSlice({
  name: 'widgetStatus',
  initialState: UNPUBLISHED_STATUS,
  reducers: {
    widgetStatusChanged(state, { payload }: PayloadAction<WidgetStatus>) {
      Object.assign(state, payload);
    },
  },
});

export const widgetStatusReducer = slice.reducer;
export const { widgetStatusChanged } = slice.actions;

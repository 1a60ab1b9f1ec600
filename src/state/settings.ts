import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_LAYERS, DEFAULT_SETTINGS, type Layers, type Settings } from '../domain/settings';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;

export function selectLayers({ settings }: { settings: Settings }): Layers {
  return settings.layers ?? DEFAULT_LAYERS[settings.language];
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageStatus',
  initialState: { isWriteFailing: false },
  reducers: {
    writeStatusChanged(state, { payload: isWriteFailing }: PayloadAction<boolean>) {
      state.isWriteFailing = isWriteFailing;
    },
  },
});

export const storageStatusReducer = slice.reducer;
export const { writeStatusChanged } = slice.actions;

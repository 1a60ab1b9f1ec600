import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Identifies one pass through a record's pages. A grade from any device changes `reviewCount`. */
interface ReviewKey {
  id: string;
  reviewCount: number;
  isPractice: boolean;
}

interface ReviewPosition extends ReviewKey {
  pageIndex: number;
}

/** Not part of the synced record, where a page turn would overwrite another device's grade. */
interface ReviewPositionsState {
  byId: Record<string, ReviewPosition>;
}

const initialState: ReviewPositionsState = { byId: {} };

const slice = createSlice({
  name: 'reviewPositions',
  initialState,
  reducers: {
    reviewPageChanged(state, { payload }: PayloadAction<ReviewPosition>) {
      state.byId[payload.id] = payload;
    },
    reviewPositionCleared(state, { payload: id }: PayloadAction<string>) {
      delete state.byId[id];
    },
  },
});

export const reviewPositionsReducer = slice.reducer;
export const { reviewPageChanged, reviewPositionCleared } = slice.actions;

export function selectReviewPageIndex(
  { reviewPositions }: { reviewPositions: ReviewPositionsState },
  { id, reviewCount, isPractice }: ReviewKey,
): number {
  const position = reviewPositions.byId[id];
  return position?.reviewCount === reviewCount && position.isPractice === isPractice ? position.pageIndex : 0;
}

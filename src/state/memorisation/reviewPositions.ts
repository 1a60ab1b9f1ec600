import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { countReviews, type MemoRecord } from '../../domain/memorisation/record';

interface ReviewPosition {
  pageIndex: number;
  /** The record's review count when the position was saved. A grade from any device invalidates it. */
  reviewCount: number;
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
    reviewPageChanged(state, { payload }: PayloadAction<{ record: MemoRecord; pageIndex: number }>) {
      const { record, pageIndex } = payload;
      state.byId[record.id] = { pageIndex, reviewCount: countReviews(record) };
    },
  },
});

export const reviewPositionsReducer = slice.reducer;
export const { reviewPageChanged } = slice.actions;

export function selectReviewPageIndex(
  { reviewPositions }: { reviewPositions: ReviewPositionsState },
  record: MemoRecord,
): number {
  const position = reviewPositions.byId[record.id];
  return position?.reviewCount === countReviews(record) ? position.pageIndex : 0;
}

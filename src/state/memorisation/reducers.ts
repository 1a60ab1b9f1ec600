import { memoRecords } from './records';
import { reviewPositionsReducer } from './reviewPositions';

export const memorisationReducers = {
  memoRecords: memoRecords.reducer,
  reviewPositions: reviewPositionsReducer,
};

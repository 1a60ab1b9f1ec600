import { JAWSHAN_POSITION_ID } from '../../domain/duas/records';
import type { AppThunk, RootState } from '../types';
import { jawshanPositions } from './records';

/** The chapter at which reading resumes. */
export function selectJawshanChapter(state: RootState): number {
  return jawshanPositions.selectById(state, JAWSHAN_POSITION_ID)?.chapter ?? 1;
}

/** Writes only a change, so that opening the reader never overwrites a position from another device. */
export function saveJawshanChapter(chapter: number): AppThunk {
  return (dispatch, getState) => {
    if (chapter === selectJawshanChapter(getState())) return;
    dispatch(jawshanPositions.saveRecord({ id: JAWSHAN_POSITION_ID, chapter }));
  };
}

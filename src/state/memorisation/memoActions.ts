import { toLocalDate } from '../../domain/dates';
import {
  applyGrade,
  type CustomFields,
  getMemoRecordId,
  isDue,
  type MemoRecord,
  type MemoTextRef,
} from '../../domain/memorisation/record';
import { createSchedule, type Grade } from '../../domain/memorisation/schedule';
import { checkRecordCapacity } from '../subscription/recordLimit';
import type { AppThunk, Undo } from '../types';
import { memoRecords, selectActiveMemoCount } from './records';
import { reviewPositionCleared } from './reviewPositions';

function updateMemoRecord(id: string, changes: Partial<MemoRecord>): AppThunk {
  return (dispatch, getState) => {
    const record = memoRecords.selectById(getState(), id);
    if (record) dispatch(memoRecords.saveRecord({ ...record, ...changes }));
  };
}

/** Adds a record, or resumes the existing one with its schedule. Call it through useRecordLimit. */
export function activateMemoRecord({ source, ref }: MemoTextRef, customFields?: CustomFields): AppThunk {
  return (dispatch, getState, { services }) => {
    const id = getMemoRecordId({ source, ref });
    const storedRecord = memoRecords.selectTable(getState())[id];
    if (storedRecord?.deleted === false) return dispatch(updateMemoRecord(id, { active: true }));

    // A deleted text starts again from level 0, but its past reviews stay in the statistics.
    const reviewCounts = storedRecord?.reviewCounts ?? {};
    const schedule = createSchedule(toLocalDate(services.clock.now()));
    dispatch(
      memoRecords.saveRecord({ id, source, ref, active: true, reviewCounts, ...customFields, ...schedule }),
    );
    dispatch(reviewPositionCleared(id));
  };
}

export function pauseMemoRecord(id: string): AppThunk {
  return updateMemoRecord(id, { active: false });
}

export function editCustomText(id: string, fields: CustomFields): AppThunk {
  return updateMemoRecord(id, fields);
}

/** The undo restores the record as paused if another record has since filled the free tier's last slot. */
export function deleteMemoRecord(id: string): AppThunk<Undo> {
  return (dispatch, getState) => {
    const previousActiveCount = selectActiveMemoCount(getState());
    const restoreRecord = dispatch(memoRecords.deleteRecord(id));
    return () => {
      const hasCapacity =
        selectActiveMemoCount(getState()) < previousActiveCount ||
        dispatch(checkRecordCapacity('memorisation', selectActiveMemoCount));
      dispatch(restoreRecord);
      if (!hasCapacity) dispatch(pauseMemoRecord(id));
    };
  };
}

/** Returns null, having changed nothing, if the record is not due. */
export function gradeReview(id: string, grade: Grade): AppThunk<Undo | null> {
  return (dispatch, getState, { services }) => {
    const record = memoRecords.selectById(getState(), id);
    const today = toLocalDate(services.clock.now());
    if (!record || !isDue(record, today)) return null;
    return dispatch(memoRecords.saveRecord(applyGrade(record, grade, today)));
  };
}

import { canAddRecord, type LimitedRecordKind } from '../../domain/entitlement';
import type { AppThunk, RootState } from '../types';
import { selectEntitlement } from './entitlement';

/** Returns whether one more record of `kind` may be added now. */
export function checkRecordCapacity(
  kind: LimitedRecordKind,
  selectRecordCount: (state: RootState) => number,
): AppThunk<boolean> {
  return (_dispatch, getState, { services }) =>
    canAddRecord(kind, selectRecordCount(getState()), selectEntitlement(getState()), services.clock.now());
}

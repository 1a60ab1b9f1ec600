import { addToTally, type QadaPrayer, type QadaTally } from '../../domain/qada/tally';
import type { AppThunk, Undo } from '../types';
import { qada, selectQadaTally } from './qada';

const OLDEST_UPDATED_AT = 1;

function saveTally(prayer: QadaPrayer, { owed, completed }: QadaTally): AppThunk {
  return (dispatch, getState) => {
    const fields = { id: prayer, owed, completed };
    const hasSynced = qada.selectById(getState(), prayer)?.syncedAt !== undefined;
    if (owed > 0 || completed > 0 || hasSynced) {
      dispatch(qada.saveRecord(fields));
      return;
    }
    // A tally that returned to zero before its first sync counts as untouched: any other version wins.
    dispatch(qada.recordsReplaced([{ ...fields, deleted: false, updatedAt: OLDEST_UPDATED_AT }]));
  };
}

/** Undo subtracts the difference that `update` made, so it keeps changes that were made or synced since. */
export function updateQada(
  prayers: readonly QadaPrayer[],
  update: (tally: QadaTally) => QadaTally,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const reversals = prayers.map((prayer) => {
      const before = selectQadaTally(getState(), prayer);
      const after = update(before);
      dispatch(saveTally(prayer, after));
      return { prayer, owed: before.owed - after.owed, completed: before.completed - after.completed };
    });
    return () => {
      for (const { prayer, ...difference } of reversals) {
        dispatch(saveTally(prayer, addToTally(selectQadaTally(getState(), prayer), difference)));
      }
    };
  };
}

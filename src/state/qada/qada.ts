import { createSelector } from '@reduxjs/toolkit';
import {
  EMPTY_TALLY,
  type QadaPrayer,
  type QadaRecord,
  type QadaTally,
  sumTallies,
} from '../../domain/qada/tally';
import { createRecordSlice } from '../recordSlice';

/** A prayer has no record until its tally is first changed, so a new device has nothing to upload. */
export const qada = createRecordSlice<'qada', QadaRecord>('qada');

type QadaState = Parameters<typeof qada.selectTable>[0];

export function selectQadaTally(state: QadaState, prayer: QadaPrayer): QadaTally {
  return qada.selectById(state, prayer) ?? EMPTY_TALLY;
}

export const selectQadaTotal = createSelector([qada.selectAll], (records) => sumTallies(records));

import { createSelector } from '@reduxjs/toolkit';
import { findDua } from '../../content/duas';
import type { AppThunk } from '../types';
import { duaFavorites } from './records';

/** Newest first. Omits a synced favourite whose dua this build does not have. */
export const selectFavoriteDuas = createSelector([duaFavorites.selectAll], (favorites) =>
  [...favorites].sort((a, b) => b.addedAt - a.addedAt).flatMap(({ id }) => findDua(id) ?? []),
);

export function addFavorite(duaId: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(duaFavorites.saveRecord({ id: duaId, addedAt: services.clock.now() }));
  };
}

import { duaFavorites, jawshanPositions } from './records';

export const duasReducers = {
  duaFavorites: duaFavorites.reducer,
  jawshanPositions: jawshanPositions.reducer,
};

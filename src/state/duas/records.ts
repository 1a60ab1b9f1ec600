import type { DuaFavorite, JawshanPosition } from '../../domain/duas/records';
import { createRecordSlice } from '../recordSlice';

export const duaFavorites = createRecordSlice<'duaFavorites', DuaFavorite>('duaFavorites');
export const jawshanPositions = createRecordSlice<'jawshanPositions', JawshanPosition>('jawshanPositions');

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Entitlement, FREE_ENTITLEMENT } from '../../domain/entitlement';

const slice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_state, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

export const entitlementReducer = slice.reducer;
export const { entitlementChanged } = slice.actions;

export function selectEntitlement(state: { entitlement: Entitlement }): Entitlement {
  return state.entitlement;
}

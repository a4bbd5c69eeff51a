import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Entitlement, NO_ENTITLEMENT} from '../../models/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_state, {payload}: PayloadAction<Entitlement>) => payload,
  },
  selectors: {
    selectEntitlement: state => state,
    selectIsExplorer: state => state.explorer,
  },
});

export const {entitlementChanged} = entitlementSlice.actions;
export const {selectEntitlement, selectIsExplorer} = entitlementSlice.selectors;

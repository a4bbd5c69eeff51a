import {createSlice} from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {explorer: false},
  reducers: {},
  selectors: {
    selectIsExplorer: state => state.explorer,
  },
});

export const {selectIsExplorer} = entitlementSlice.selectors;

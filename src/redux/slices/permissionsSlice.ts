import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PermissionStatuses} from '../../models/permissions';

const initialState: PermissionStatuses = {camera: 'denied', location: 'denied'};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChanged: (_state, {payload}: PayloadAction<PermissionStatuses>) => payload,
  },
  selectors: {
    selectCameraPermission: state => state.camera,
    selectLocationPermission: state => state.location,
  },
});

export const {permissionsChanged} = permissionsSlice.actions;
export const {selectCameraPermission, selectLocationPermission} = permissionsSlice.selectors;

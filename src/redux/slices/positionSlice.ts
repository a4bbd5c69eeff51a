import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PositionSample} from '../../models/pose';
import {permissionsChanged} from './permissionsSlice';

interface PositionState {
  sample: PositionSample | null;
  areServicesDisabled: boolean;
}

const initialState: PositionState = {sample: null, areServicesDisabled: false};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionUpdated: (_state, {payload}: PayloadAction<PositionSample>) => ({
      sample: payload,
      areServicesDisabled: false,
    }),
    positionExpired: () => initialState,
    locationServicesDisabled: () => ({sample: null, areServicesDisabled: true}),
  },
  extraReducers: builder => {
    builder.addCase(permissionsChanged, (state, {payload}) =>
      payload.location === 'granted' ? state : initialState,
    );
  },
  selectors: {
    selectPosition: state => state.sample,
  },
});

export const {positionUpdated, positionExpired, locationServicesDisabled} = positionSlice.actions;
export const {selectPosition} = positionSlice.selectors;

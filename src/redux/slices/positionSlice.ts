import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PositionSample} from '../../models/pose';
import {permissionsChanged} from './permissionsSlice';

/** An older sample no longer describes where the user stands, unless a watch has run since. */
const MAX_POSITION_AGE_MS = 30_000;

interface PositionState {
  sample: PositionSample | null;
  areServicesDisabled: boolean;
  watchCount: number;
}

const initialState: PositionState = {sample: null, areServicesDisabled: false, watchCount: 0};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionWatchStarted(state, {payload: nowMs}: PayloadAction<number>) {
      if (state.watchCount === 0 && state.sample && nowMs - state.sample.at > MAX_POSITION_AGE_MS) {
        state.sample = null;
      }
      state.watchCount++;
    },
    positionWatchStopped(state) {
      state.watchCount--;
    },
    positionUpdated(state, {payload}: PayloadAction<PositionSample>) {
      state.sample = payload;
      state.areServicesDisabled = false;
    },
    locationServicesDisabled(state) {
      state.sample = null;
      state.areServicesDisabled = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(permissionsChanged, (state, {payload}) =>
      payload.location === 'granted' ? state : {...initialState, watchCount: state.watchCount},
    );
  },
  selectors: {
    selectPosition: state => state.sample,
  },
});

export const {
  positionWatchStarted,
  positionWatchStopped,
  positionUpdated,
  locationServicesDisabled,
} = positionSlice.actions;
export const {selectPosition} = positionSlice.selectors;

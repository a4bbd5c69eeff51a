import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The degrees that the user added to the compass heading. It is never persisted. */
export const headingCorrectionSlice = createSlice({
  name: 'headingCorrection',
  initialState: 0,
  reducers: {
    headingCorrected: (_state, {payload}: PayloadAction<number>) => payload,
  },
  selectors: {
    selectHeadingCorrectionDeg: state => state,
  },
});

export const {headingCorrected} = headingCorrectionSlice.actions;
export const {selectHeadingCorrectionDeg} = headingCorrectionSlice.selectors;

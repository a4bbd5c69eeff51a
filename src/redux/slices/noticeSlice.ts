import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A short message that the snackbar shows over any screen. */
export interface Notice {
  message: string;
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_state, {payload}: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
  selectors: {
    selectNotice: state => state,
  },
});

export const {noticeShown, noticeDismissed} = noticeSlice.actions;
export const {selectNotice} = noticeSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {HistoryEntry} from '../../models/history';

/** A short message that the snackbar shows over any screen. */
export interface Notice {
  message: string;
  /** Adds an Undo action that restores this entry. */
  deletedEntry?: HistoryEntry;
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

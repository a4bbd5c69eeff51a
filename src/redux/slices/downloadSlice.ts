import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const downloadSlice = createSlice({
  name: 'download',
  initialState: {progress: null as number | null},
  reducers: {
    downloadProgressed: (_state, {payload}: PayloadAction<number>) => ({progress: payload}),
    downloadEnded: () => ({progress: null}),
  },
  selectors: {
    /** From 0 to 1, or null when no download is running. */
    selectDownloadProgress: state => state.progress,
  },
});

export const {downloadProgressed, downloadEnded} = downloadSlice.actions;
export const {selectDownloadProgress} = downloadSlice.selectors;

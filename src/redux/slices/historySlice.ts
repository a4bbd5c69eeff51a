import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {HistoryEntry} from '../../models/history';
import type {HistoryChange} from '../../services/storage/HistoryDatabase';

interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  entries: readonly HistoryEntry[];
}

const initialState: HistoryState = {status: 'loading', entries: []};

/** Freezing the array stops Immer from traversing the footprint of every entry. */
function createState(status: HistoryState['status'], entries: HistoryEntry[]): HistoryState {
  return {status, entries: Object.freeze(entries)};
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyLoaded: (_state, {payload}: PayloadAction<HistoryEntry[]>) =>
      createState('ready', payload),
    historyLoadFailed: () => createState('failed', []),
    historyEntryChanged(state, {payload: {placeId, entry}}: PayloadAction<HistoryChange>) {
      const entries = (original(state) ?? state).entries.filter(other => other.placeId !== placeId);
      if (entry) {
        const index = entries.findIndex(other => other.at <= entry.at);
        entries.splice(index === -1 ? entries.length : index, 0, entry);
      }
      return createState(state.status, entries);
    },
  },
  selectors: {
    selectHistoryStatus: state => state.status,
    selectHistoryEntries: state => state.entries,
    selectHistoryEntry: (state, placeId: string) =>
      state.entries.find(entry => entry.placeId === placeId),
  },
});

export const {historyLoaded, historyLoadFailed, historyEntryChanged} = historySlice.actions;
export const {selectHistoryStatus, selectHistoryEntries, selectHistoryEntry} =
  historySlice.selectors;

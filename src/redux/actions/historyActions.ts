import uuid from 'react-native-uuid';
import {i18n} from '../../assets/strings/i18n';
import {computePlaceDistanceM} from '../../domain/geo/footprint';
import type {HistoryEntry} from '../../models/history';
import type {Place} from '../../models/place';
import type {HistoryChange} from '../../services/storage/HistoryDatabase';
import {historyEntryChanged, historyLoaded, historyLoadFailed} from '../slices/historySlice';
import {noticeShown} from '../slices/noticeSlice';
import {selectPosition} from '../slices/positionSlice';
import type {AppThunk} from '../store';

/** Resolves to null when storage failed, which a notice has then reported. */
type HistoryThunk = AppThunk<Promise<HistoryChange | null>>;

function createEntry(
  place: Place,
  action: HistoryEntry['action'],
  distanceM: number | null,
): HistoryEntry {
  return {id: uuid.v4(), placeId: place.id, action, at: new Date().toISOString(), distanceM, place};
}

/** The state changes only after the write, so the list never shows what is not stored. */
function updateEntry(
  placeId: string,
  computeEntry: (previousEntry: HistoryEntry | null) => HistoryEntry | null,
): HistoryThunk {
  return async (dispatch, _getState, {history}) => {
    const change = await history.updateEntry(placeId, computeEntry).catch(() => null);
    dispatch(
      change
        ? historyEntryChanged(change)
        : noticeShown({message: i18n.t('storage.historyNotSaved')}),
    );
    return change;
  };
}

export function loadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {history}) => {
    dispatch(await history.readEntries().then(historyLoaded, () => historyLoadFailed()));
  };
}

export function recordIdentification(place: Place, distanceM: number): HistoryThunk {
  return updateEntry(place.id, previousEntry =>
    createEntry(place, previousEntry?.action ?? 'identified', distanceM),
  );
}

/** Restores what `change` replaced, unless the user has saved or deleted the place since. */
export function revertIdentification(change: HistoryChange): HistoryThunk {
  return updateEntry(change.placeId, currentEntry =>
    currentEntry?.id === change.entry?.id ? change.previousEntry : currentEntry,
  );
}

export function savePlace(place: Place): HistoryThunk {
  return (dispatch, getState) => {
    const position = selectPosition(getState());
    const distanceM = position && computePlaceDistanceM(position, place);
    return dispatch(updateEntry(place.id, () => createEntry(place, 'saved', distanceM)));
  };
}

export function deleteHistoryEntry(entry: HistoryEntry): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(updateEntry(entry.placeId, () => null))) {
      const message = i18n.t('storage.entryDeleted', {name: entry.place.name});
      dispatch(noticeShown({message, deletedEntry: entry}));
    }
  };
}

export function restoreHistoryEntry(entry: HistoryEntry): HistoryThunk {
  return updateEntry(entry.placeId, () => entry);
}

export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {history}) => {
    try {
      await history.clear();
      dispatch(historyLoaded([]));
      dispatch(noticeShown({message: i18n.t('storage.historyCleared')}));
    } catch {
      dispatch(noticeShown({message: i18n.t('storage.historyNotCleared')}));
    }
  };
}

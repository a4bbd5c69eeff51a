import type {Unsubscribe} from '../../services/unsubscribe';
import type {AppStore, AppThunk} from '../store';
import {loadHistory} from './historyActions';
import {startPlaceLoading} from './placeActions';

/**
 * Loads the history, and keeps the places around the user loaded. The returned function closes the
 * files: Android can restart the app within one process, and an open file cannot be deleted.
 */
export function openStoredContent(subscribeToStore: AppStore['subscribe']): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {cache, history}) => {
    dispatch(loadHistory());
    cache.deleteExpiredRows();
    const stopPlaceLoading = dispatch(startPlaceLoading(subscribeToStore));
    return () => {
      stopPlaceLoading();
      Promise.allSettled([cache.close(), history.close()]);
    };
  };
}

import {useEffect} from 'react';
import {loadHistory} from '../redux/actions/historyActions';
import {startPlaceLoading} from '../redux/actions/placeActions';
import {useAppStore} from '../redux/hooks';

/** Loads the history, and keeps the places around the user loaded. Neither delays the launch. */
export function useStoredContent(): void {
  const store = useAppStore();
  useEffect(() => {
    store.dispatch(loadHistory());
    return store.dispatch(startPlaceLoading(store.subscribe));
  }, [store]);
}

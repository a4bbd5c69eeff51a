import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {loadLaunchState} from '../redux/actions/launchActions';
import {refreshPermissions} from '../redux/actions/permissionActions';
import {openStoredContent} from '../redux/actions/storageActions';
import {useAppDispatch, useAppStore} from '../redux/hooks';
import {useEntitlementSync} from './useEntitlementSync';

/** Runs the app-wide work of launch and resume. Returns true once the first screen can render. */
export function useAppLifecycle(): boolean {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    dispatch(loadLaunchState()).then(() => setIsReady(true));
  }, [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(refreshPermissions());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEntitlementSync(isReady);
  useEffect(() => dispatch(openStoredContent(store.subscribe)), [dispatch, store]);

  return isReady;
}

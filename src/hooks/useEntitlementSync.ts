import {useEffect} from 'react';
import {verifyEntitlement, watchPurchases} from '../redux/actions/purchaseActions';
import {useAppDispatch} from '../redux/hooks';
import {useIsForeground} from './useIsForeground';

/** Keeps the entitlement in step with the store, once the persisted one `isLoaded`. */
export function useEntitlementSync(isLoaded: boolean): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => (isLoaded ? dispatch(watchPurchases()) : undefined), [dispatch, isLoaded]);

  useEffect(() => {
    if (isLoaded && isForeground) {
      dispatch(verifyEntitlement());
    }
  }, [dispatch, isLoaded, isForeground]);
}

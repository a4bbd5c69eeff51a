import {useEffect} from 'react';
import {startPositionWatch} from '../redux/actions/positionActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectLocationPermission} from '../redux/slices/permissionsSlice';
import {useIsScreenActive} from './useIsScreenActive';

/** Keeps `selectPosition` current while the calling screen is visible and `isEnabled` holds. */
export function usePositionWatch(isEnabled: boolean = true): void {
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector(selectLocationPermission) === 'granted';
  const shouldWatch = useIsScreenActive() && isGranted && isEnabled;

  useEffect(
    () => (shouldWatch ? dispatch(startPositionWatch()) : undefined),
    [dispatch, shouldWatch],
  );
}

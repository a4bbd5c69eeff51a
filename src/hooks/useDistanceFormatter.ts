import {useCallback} from 'react';
import {formatDistance} from '../assets/strings/formatDistance';
import {useAppSelector} from '../redux/hooks';
import {selectUnits} from '../redux/slices/settingsSlice';

/** Returns a formatter for distances in the user's units. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const units = useAppSelector(selectUnits);
  return useCallback(distanceM => formatDistance(distanceM, units), [units]);
}

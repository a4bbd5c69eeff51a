import uuid from 'react-native-uuid';
import type {Place} from '../../models/place';
import {selectLocationPermission} from '../slices/permissionsSlice';
import {guidanceEventOccurred} from '../slices/guidanceSlice';
import type {AppThunk} from '../store';

export function startGuidance(place: Place): AppThunk {
  return (dispatch, getState) => {
    const hasLocationPermission = selectLocationPermission(getState()) === 'granted';
    dispatch(
      guidanceEventOccurred({
        type: 'started',
        id: uuid.v4(),
        place,
        hasLocationPermission,
        at: Date.now(),
      }),
    );
  };
}

export function stopGuidance(): AppThunk {
  return dispatch => {
    dispatch(guidanceEventOccurred({type: 'cancelled'}));
  };
}

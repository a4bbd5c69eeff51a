import type {Unsubscribe} from '../../services/unsubscribe';
import {
  locationServicesDisabled,
  positionUpdated,
  positionWatchStarted,
  positionWatchStopped,
} from '../slices/positionSlice';
import type {AppThunk} from '../store';

export function startPositionWatch(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {services}) => {
    dispatch(positionWatchStarted(Date.now()));
    const stopWatching = services.location.watchPosition({
      continuesInBackground: false,
      onSample: sample => dispatch(positionUpdated(sample)),
      onServicesDisabled: () => dispatch(locationServicesDisabled()),
    });
    return () => {
      stopWatching();
      dispatch(positionWatchStopped());
    };
  };
}

import type {Unsubscribe} from '../../services/unsubscribe';
import {
  locationServicesDisabled,
  positionExpired,
  positionUpdated,
  selectPosition,
} from '../slices/positionSlice';
import type {AppThunk} from '../store';

/** An older sample no longer describes where the user stands. */
const MAX_POSITION_AGE_MS = 30_000;

export function startPositionWatch(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {services}) => {
    const lastSample = selectPosition(getState());
    if (lastSample && Date.now() - lastSample.at > MAX_POSITION_AGE_MS) {
      dispatch(positionExpired());
    }
    return services.location.watchPosition({
      continuesInBackground: false,
      onSample: sample => dispatch(positionUpdated(sample)),
      onServicesDisabled: () => dispatch(locationServicesDisabled()),
    });
  };
}

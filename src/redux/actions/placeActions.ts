import type {Unsubscribe} from '../../services/unsubscribe';
import {surroundingsChanged} from '../slices/placesSlice';
import {selectPosition} from '../slices/positionSlice';
import type {AppStore, AppThunk} from '../store';

/** Keeps the places slice loaded around the user's position. */
export function startPlaceLoading(subscribeToStore: AppStore['subscribe']): AppThunk<Unsubscribe> {
  return (dispatch, getState, {surroundings}) => {
    function publishSurroundings(): void {
      const {status, items: places} = surroundings.places.getSnapshot();
      const {items: buildings} = surroundings.buildings.getSnapshot();
      dispatch(surroundingsChanged({status, places, buildings}));
    }

    let lastPosition: unknown = null;
    function followPosition(): void {
      const position = selectPosition(getState());
      if (position && position !== lastPosition) {
        lastPosition = position;
        surroundings.setCenter(position);
      }
    }

    const subscriptions = [
      surroundings.places.subscribe(publishSurroundings),
      surroundings.buildings.subscribe(publishSurroundings),
      subscribeToStore(followPosition),
      surroundings.start(),
    ];
    followPosition();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

export function retryPlaces(): AppThunk {
  return (_dispatch, _getState, {surroundings}) => surroundings.reload();
}

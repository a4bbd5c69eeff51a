import type {Scene} from '../domain/identification/scene';
import type {AreaStatus} from '../models/area';
import {useAppSelector} from '../redux/hooks';
import {selectPlaces, selectPlacesStatus} from '../redux/slices/placesSlice';

/** A scene lags the store, so an empty one counts as loading until it has the store's places. */
export function useScenePlacesStatus(scene: Scene | null): AreaStatus {
  const status = useAppSelector(selectPlacesStatus);
  const places = useAppSelector(selectPlaces);
  const isOutdated = scene?.targets.length === 0 && scene.places !== places;
  return status === 'ready' && isOutdated ? 'loading' : status;
}

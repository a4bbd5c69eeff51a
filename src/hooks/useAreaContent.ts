import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import type {AreaStatus} from '../models/area';
import type {Coordinate} from '../models/geo';
import type {Building, Place} from '../models/place';
import {createSurroundingsLoader} from '../redux/actions/cacheActions';
import {useAppDispatch} from '../redux/hooks';

export interface AreaContentView {
  status: AreaStatus;
  places: readonly Place[];
  buildings: readonly Building[];
  retry(): void;
}

/** Loads what surrounds `center`, apart from what surrounds the user. */
export function useAreaContent(center: Coordinate | null): AreaContentView {
  const dispatch = useAppDispatch();
  const [loader] = useState(() => dispatch(createSurroundingsLoader()));
  const places = useSyncExternalStore(loader.places.subscribe, loader.places.getSnapshot);
  const buildings = useSyncExternalStore(loader.buildings.subscribe, loader.buildings.getSnapshot);

  useEffect(() => loader.start(), [loader]);

  useEffect(() => {
    if (center) {
      loader.setCenter(center);
    }
  }, [loader, center]);

  return useMemo(
    () => ({
      status: places.status,
      places: places.items,
      buildings: buildings.items,
      retry: () => loader.reload(),
    }),
    [loader, places, buildings.items],
  );
}

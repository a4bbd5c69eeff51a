import {useCallback, useEffect, useState} from 'react';
import {normalizeOffsetDeg} from '../domain/geo/sphere';
import {
  CITY_ZOOM,
  createProjector,
  MAX_ZOOM,
  MIN_ZOOM,
  STREET_ZOOM,
} from '../domain/map/projection';
import type {MapViewport} from '../models/map';
import {getStoredAreas} from '../redux/actions/cacheActions';
import {useAppDispatch, useAppSelector, useAppStore} from '../redux/hooks';
import type {RootState} from '../redux/rootReducer';
import {selectHistoryEntries} from '../redux/slices/historySlice';
import {selectPosition} from '../redux/slices/positionSlice';
import type {AppThunk} from '../redux/store';

/** A viewport that rests nearer than this to its target, in points, was not moved by the user. */
const MIN_DRAG_DISTANCE = 20;

export interface MapNavigation {
  /** Where the map was last sent. */
  target: MapViewport;
  /** Where the map is, or is heading. */
  viewport: MapViewport;
  moveTo(viewport: MapViewport): void;
  zoomBy(levels: number): void;
  /** Moves to the user's position, as soon as there is one. */
  locateUser(): void;
  reportViewport(viewport: MapViewport): void;
}

function selectUserViewport(state: RootState): MapViewport | null {
  const position = selectPosition(state);
  return position && {center: {lat: position.lat, lon: position.lon}, zoom: STREET_ZOOM};
}

/** Centres on the phone's time zone, in which each degree of longitude is four minutes. */
function getWorldViewport(): MapViewport {
  const lon = normalizeOffsetDeg(-new Date().getTimezoneOffset() / 4);
  return {center: {lat: 32, lon}, zoom: 2.5};
}

/** Without a position: the newest stored area, else the newest history entry, else the world. */
function findFallbackViewport(): AppThunk<Promise<MapViewport>> {
  return async (dispatch, getState) => {
    const [area] = await dispatch(getStoredAreas());
    const center = area?.circle.center ?? selectHistoryEntries(getState())[0]?.place;
    return center ? {center, zoom: CITY_ZOOM} : getWorldViewport();
  };
}

/** Returns null until the starting viewport is known. */
export function useMapNavigation(): MapNavigation | null {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const hasPosition = useAppSelector(state => selectPosition(state) !== null);
  const [target, setTarget] = useState<MapViewport | null>(null);
  const [restingViewport, setRestingViewport] = useState<MapViewport | null>(null);
  const [isLocating, setIsLocating] = useState(true);

  const moveTo = useCallback((destination: MapViewport) => {
    setIsLocating(false);
    setTarget(destination);
    setRestingViewport(null);
  }, []);

  useEffect(() => {
    dispatch(findFallbackViewport()).then(fallback => setTarget(current => current ?? fallback));
  }, [dispatch]);

  useEffect(() => {
    const userViewport = isLocating && hasPosition && selectUserViewport(store.getState());
    if (userViewport) {
      moveTo(userViewport);
    }
  }, [hasPosition, isLocating, moveTo, store]);

  const reportViewport = useCallback(
    (reported: MapViewport) => {
      setRestingViewport(reported);
      const offset = target && createProjector(reported)(target.center.lat, target.center.lon);
      if (offset && Math.hypot(offset.x, offset.y) > MIN_DRAG_DISTANCE) {
        setIsLocating(false);
      }
    },
    [target],
  );

  if (!target) {
    return null;
  }
  const viewport = restingViewport ?? target;
  return {
    target,
    viewport,
    moveTo,
    zoomBy: levels =>
      moveTo({
        center: viewport.center,
        zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, viewport.zoom + levels)),
      }),
    locateUser: () => setIsLocating(true),
    reportViewport,
  };
}

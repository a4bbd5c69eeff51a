import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {normalizeOffsetDeg} from '../../domain/geo/sphere';
import {sliceTrack} from '../../domain/guidance/routeTrack';
import {type CameraOrientation, computeFacingDeg} from '../../domain/pose/orientation';
import {useOrientationListener} from '../../hooks/useOrientationListener';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import type {ActiveSession} from '../../models/guidance';
import {useAppSelector} from '../../redux/hooks';
import {selectBuildings, selectPlaces} from '../../redux/slices/placesSlice';
import {AppMap} from '../map/AppMap';

/** The map moves on after this much progress; following each sample would redraw it every second. */
const REFRAME_STEP_M = 30;
/** The enlarged map shows this much of the route, close enough to tell the streets apart. */
const DETAIL_LENGTH_M = 300;
const MIN_HEADING_CHANGE_DEG = 10;

/** Follows the facing direction in coarse steps, since each one is a render. */
function useCoarseFacingDeg(orientation: RouteCamera['orientation']): number | null {
  const [facingDeg, setFacingDeg] = useState<number | null>(null);
  const followFacing = useCallback(
    (current: CameraOrientation) => {
      const currentDeg = computeFacingDeg(current);
      if (
        facingDeg === null ||
        Math.abs(normalizeOffsetDeg(currentDeg - facingDeg)) > MIN_HEADING_CHANGE_DEG
      ) {
        setFacingDeg(currentDeg);
      }
    },
    [facingDeg],
  );
  useOrientationListener(orientation, followFacing);
  return facingDeg;
}

interface RouteMapProps {
  session: ActiveSession;
  orientation: RouteCamera['orientation'];
  isEnlarged: boolean;
}

export function RouteMap({session, orientation, isEnlarged}: RouteMapProps): ReactElement {
  const {track, alongM} = session.progress;
  const allPlaces = useAppSelector(selectPlaces);
  // The coloured footprints of other landmarks would compete with the route.
  const places = useMemo(
    () => allPlaces.filter(({id, category}) => category === 'park' || id === session.place.id),
    [allPlaces, session.place.id],
  );
  const buildings = useAppSelector(selectBuildings);
  const headingDeg = useCoarseFacingDeg(orientation);
  const startM = Math.floor(alongM / REFRAME_STEP_M) * REFRAME_STEP_M;
  const rerouteStart = session.routeRequest?.from;
  const framing = useMemo(() => {
    const points = sliceTrack(track, startM, isEnlarged ? startM + DETAIL_LENGTH_M : Infinity);
    if (rerouteStart) {
      points.push([rerouteStart.lat, rerouteStart.lon]);
    }
    return {points};
  }, [isEnlarged, rerouteStart, startM, track]);
  const route = useMemo(
    () => ({
      points: track.route.route,
      pathStartIndex: track.pathStartM > 0 ? 1 : 0,
      pathEndIndex: track.route.pathEndIndex,
    }),
    [track],
  );

  return (
    <AppMap
      framing={framing}
      places={places}
      buildings={buildings}
      route={route}
      destination={session.place}
      user={{position: session.position, headingDeg}}
    />
  );
}

import {useEffect, useState} from 'react';
import {IDLE_SESSION, isTracking} from '../domain/guidance/guidanceSession';
import type {GuidanceSession} from '../models/guidance';
import type {Place} from '../models/place';
import {startGuidance, stopGuidance} from '../redux/actions/guidanceActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectGuidanceSession} from '../redux/slices/guidanceSlice';
import {useKeepAwake} from './useKeepAwake';

/** Guides to `place` for as long as the calling screen is mounted, visible or not. */
export function useGuidanceSession(place: Place): GuidanceSession {
  const dispatch = useAppDispatch();
  // Until then the store holds the end of the previous session.
  const [hasStarted, setHasStarted] = useState(false);
  const session = useAppSelector(state =>
    hasStarted ? selectGuidanceSession(state) : IDLE_SESSION,
  );
  useKeepAwake(isTracking(session));

  useEffect(() => {
    dispatch(startGuidance(place));
    setHasStarted(true);
    return () => dispatch(stopGuidance());
  }, [dispatch, place]);

  return session;
}

import {useEffect} from 'react';
import {type GuidanceSession, isTracking} from '../domain/guidance/guidanceSession';
import type {Place} from '../models/place';
import {startGuidance, stopGuidance} from '../redux/actions/guidanceActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectGuidanceSession} from '../redux/slices/guidanceSlice';
import {useKeepAwake} from './useKeepAwake';

/** Guides to `place` for as long as the caller is mounted, visible or not. */
export function useGuidanceSession(place: Place): GuidanceSession {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectGuidanceSession);
  useKeepAwake(isTracking(session));

  useEffect(() => {
    dispatch(startGuidance(place));
    return () => dispatch(stopGuidance());
  }, [dispatch, place]);

  return session;
}

import {useEffect, useMemo} from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {computeLocalDistanceM} from '../domain/geo/planeGeometry';
import {computeViewpoint} from '../domain/guidance/groundDots';
import type {Viewport} from '../domain/pose/projection';
import type {LocalPoint} from '../models/geo';
import type {ActiveSession} from '../models/guidance';
import type {OrientationTracking} from './useCameraOrientation';
import {useViewport} from './useViewport';

/** Spans the time between two samples. It follows the user's own motion, so it is never reduced. */
const VIEWPOINT_TIMING = {duration: 1000, easing: Easing.linear, reduceMotion: ReduceMotion.Never};
/** A longer move, as after the screen was locked, would rush the trail past the user. */
const MAX_GLIDE_DISTANCE_M = 20;

/** What the UI thread needs to project a point of the route's frame. */
export interface RouteCamera {
  orientation: OrientationTracking['orientation'];
  viewpoint: SharedValue<LocalPoint>;
  viewport: Viewport;
}

/** The viewpoint is in the frame of one route, so the caller remounts for another. */
export function useRouteCamera(
  {progress, position}: ActiveSession,
  orientation: RouteCamera['orientation'],
): RouteCamera {
  const viewport = useViewport();
  const {eastM, northM} = computeViewpoint(progress, position);
  const viewpoint = useSharedValue({eastM, northM});

  useEffect(() => {
    const target = {eastM, northM};
    const isJump = computeLocalDistanceM(viewpoint.get(), target) > MAX_GLIDE_DISTANCE_M;
    viewpoint.set(isJump ? target : withTiming(target, VIEWPOINT_TIMING));
  }, [eastM, northM, viewpoint]);

  return useMemo(() => ({orientation, viewpoint, viewport}), [orientation, viewpoint, viewport]);
}

import type {Coordinate, LocalPoint} from '../../models/geo';
import type {RouteProgress, RouteTrack} from '../../models/guidance';
import {computeLocalDistanceM} from '../geo/planeGeometry';
import {getTrackPoint, projectOntoSegments, toTrackPoint, type TrackMatch} from './routeTrack';

const ARRIVAL_DISTANCE_M = 15;
const OFF_ROUTE_DISTANCE_M = 25;
/** With more of the route left, something lies between the user and a destination this near. */
const MAX_REMAINING_AT_ARRIVAL_M = 40;
/** Weighs a metre skipped along the route against a metre of offset from it. */
const SKIP_WEIGHT = 0.4;
/** A position further along than this is found by a search of the whole route. */
const MAX_STEP_M = 60;
const WALKING_SPEED_M_PER_S = 1.35;

export function getRemainingM({track, alongM}: RouteProgress): number {
  return track.lengthM - alongM;
}

export function estimateWalkingMinutes(distanceM: number): number {
  return Math.max(1, Math.round(distanceM / WALKING_SPEED_M_PER_S / 60));
}

function findCheapestMatch(
  matches: TrackMatch[],
  computeCost: (match: TrackMatch) => number,
): TrackMatch {
  return matches.reduce((best, match) => (computeCost(match) < computeCost(best) ? match : best));
}

function findNearestMatch(track: RouteTrack, point: LocalPoint): TrackMatch {
  return findCheapestMatch(projectOntoSegments(track, point, 0, Infinity), ({offsetM}) => offsetM);
}

/**
 * Moves forward only, and prefers a short step, so that noise cannot carry the progress onto the
 * other leg of a hairpin. A user who has left that point for another part of the route, by a
 * shortcut or by walking back, continues from there.
 */
export function advanceProgress(progress: RouteProgress, position: Coordinate): RouteProgress {
  const {track} = progress;
  const point = toTrackPoint(track, position);
  const forwardMatch = findCheapestMatch(
    projectOntoSegments(track, point, progress.alongM, progress.alongM + MAX_STEP_M),
    ({alongM, offsetM}) => Math.hypot(offsetM, SKIP_WEIGHT * (alongM - progress.alongM)),
  );
  if (forwardMatch.offsetM <= OFF_ROUTE_DISTANCE_M) {
    return {...progress, alongM: forwardMatch.alongM};
  }

  const {alongM, offsetM} = findNearestMatch(track, point);
  if (offsetM > OFF_ROUTE_DISTANCE_M) {
    return progress;
  }
  const passedTurnCount = track.turns.filter(turn => turn.alongM <= alongM).length;
  return {track, alongM, nextPromptIndex: passedTurnCount};
}

/**
 * Where the route crosses unmapped ground, its straight line is no path to keep to. There the user
 * is off the route only on moving away from the far end of that line.
 */
export function isOffRoute({track, alongM}: RouteProgress, position: Coordinate): boolean {
  const point = toTrackPoint(track, position);
  const isCrossingGap = (startM: number, endM: number): boolean =>
    endM > startM &&
    alongM >= startM - OFF_ROUTE_DISTANCE_M &&
    alongM <= endM &&
    computeLocalDistanceM(point, getTrackPoint(track, endM)) <=
      endM - startM + OFF_ROUTE_DISTANCE_M;

  // The first comparison settles nearly every sample without a search of the whole route.
  return (
    computeLocalDistanceM(point, getTrackPoint(track, alongM)) > OFF_ROUTE_DISTANCE_M &&
    findNearestMatch(track, point).offsetM > OFF_ROUTE_DISTANCE_M &&
    !isCrossingGap(0, track.pathStartM) &&
    !isCrossingGap(track.pathEndM, track.lengthM)
  );
}

/**
 * Measures to the end of the route, which is the `featurePoint`, never to a footprint. Passing it
 * on the wrong side of a fence or on another level is no arrival; stepping over to it is.
 */
export function hasArrived(progress: RouteProgress, position: Coordinate): boolean {
  const {track, alongM} = progress;
  const point = toTrackPoint(track, position);
  const distanceM = computeLocalDistanceM(point, getTrackPoint(track, track.lengthM));
  const offsetM = computeLocalDistanceM(point, getTrackPoint(track, alongM));
  return (
    distanceM <= ARRIVAL_DISTANCE_M &&
    (getRemainingM(progress) <= MAX_REMAINING_AT_ARRIVAL_M || distanceM < offsetM / 2)
  );
}

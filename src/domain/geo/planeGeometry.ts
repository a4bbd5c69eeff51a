import type {LocalPoint} from '../../models/geo';
import {normalizeBearingDeg, RADIANS_PER_DEGREE} from './sphere';

export const FRAME_ORIGIN: LocalPoint = {eastM: 0, northM: 0};
export const NORTH: LocalPoint = {eastM: 0, northM: 1};

export function computeLocalBearingDeg(from: LocalPoint, to: LocalPoint): number {
  return normalizeBearingDeg(
    Math.atan2(to.eastM - from.eastM, to.northM - from.northM) / RADIANS_PER_DEGREE,
  );
}

export function computeLocalDistanceM(from: LocalPoint, to: LocalPoint): number {
  const eastDeltaM = to.eastM - from.eastM;
  const northDeltaM = to.northM - from.northM;
  return Math.sqrt(eastDeltaM * eastDeltaM + northDeltaM * northDeltaM);
}

/** Returns the point `distanceM` from the frame's origin along `bearingDeg`. */
export function createPolarPoint(bearingDeg: number, distanceM: number): LocalPoint {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {eastM: Math.sin(bearingRad) * distanceM, northM: Math.cos(bearingRad) * distanceM};
}

/** Returns the distance from `point` to the line through `origin` along the unit vector `direction`. */
export function computeAcrossDistanceM(
  origin: LocalPoint,
  direction: LocalPoint,
  point: LocalPoint,
): number {
  return Math.abs(
    (point.eastM - origin.eastM) * direction.northM -
      (point.northM - origin.northM) * direction.eastM,
  );
}

export interface RayCrossings {
  /** To the first crossing; Infinity without one. */
  distanceM: number;
  /** An odd count means that the ray starts inside the ring. */
  count: number;
}

/** Intersects a closed ring with the ray from `origin` along the unit vector `direction`. */
export function intersectRing(
  origin: LocalPoint,
  direction: LocalPoint,
  ring: LocalPoint[],
): RayCrossings {
  let distanceM = Infinity;
  let count = 0;
  let previousAcrossM = 0;
  let previousAlongM = 0;
  for (let index = 0; index < ring.length; index++) {
    const eastM = ring[index].eastM - origin.eastM;
    const northM = ring[index].northM - origin.northM;
    const acrossM = eastM * direction.northM - northM * direction.eastM;
    const alongM = eastM * direction.eastM + northM * direction.northM;
    if (index > 0 && acrossM > 0 !== previousAcrossM > 0) {
      const crossingM =
        alongM + ((previousAlongM - alongM) * acrossM) / (acrossM - previousAcrossM);
      if (crossingM > 0) {
        count++;
        distanceM = Math.min(distanceM, crossingM);
      }
    }
    previousAcrossM = acrossM;
    previousAlongM = alongM;
  }
  return {distanceM, count};
}

export function subtractPoint(point: LocalPoint, origin: LocalPoint): LocalPoint {
  'worklet';
  return {eastM: point.eastM - origin.eastM, northM: point.northM - origin.northM};
}

import type {LocalPoint} from '../../models/geo';
import {findNearestSegmentPoint} from '../geo/localFrame';
import {
  computeLocalBearingDeg,
  computeLocalDistanceM,
  createPolarPoint,
  FRAME_ORIGIN,
  intersectRing,
  NORTH,
} from '../geo/planeGeometry';
import {normalizeOffsetDeg} from '../geo/sphere';

const SILHOUETTE_STEP_DEG = 1.5;
const MAX_SILHOUETTE_POINT_COUNT = 48;

/** The rings of a footprint, in a frame whose origin is the user. */
export type Outline = LocalPoint[][];

/** A range of bearings. */
export interface Sector {
  bearingDeg: number;
  widthDeg: number;
}

/** Returns the angle from `headingDeg` to the nearest bearing of `sector`; 0 inside it. */
export function computeSectorOffsetDeg({bearingDeg, widthDeg}: Sector, headingDeg: number): number {
  return Math.max(0, Math.abs(normalizeOffsetDeg(bearingDeg - headingDeg)) - widthDeg / 2);
}

export function isInsideOutline(point: LocalPoint, outline: Outline): boolean {
  return (
    outline.reduce((count, ring) => count + intersectRing(point, NORTH, ring).count, 0) % 2 === 1
  );
}

/** Returns the distance to the outline's first crossing along `bearingDeg`; Infinity without one. */
function castRay(outline: Outline, bearingDeg: number): number {
  const direction = createPolarPoint(bearingDeg, 1);
  let distanceM = Infinity;
  for (let index = 0; index < outline.length; index++) {
    distanceM = Math.min(
      distanceM,
      intersectRing(FRAME_ORIGIN, direction, outline[index]).distanceM,
    );
  }
  return distanceM;
}

export function computeOutlineDistanceM(outline: Outline): number {
  let distanceM = Infinity;
  for (const ring of outline) {
    for (let index = 1; index < ring.length; index++) {
      const point = findNearestSegmentPoint(ring[index - 1], ring[index]);
      distanceM = Math.min(distanceM, computeLocalDistanceM(FRAME_ORIGIN, point));
    }
  }
  return distanceM;
}

/** Returns a sector that contains the outline; 360° wide for one that surrounds the user. */
export function computeOutlineSector(outline: Outline, centerBearingDeg: number): Sector {
  let minOffsetDeg = Infinity;
  let maxOffsetDeg = -Infinity;
  for (const ring of outline) {
    // Accumulating the steps between vertices follows a ring that wraps behind the user.
    let offsetDeg = 0;
    for (let index = 0; index < ring.length; index++) {
      const bearingDeg = computeLocalBearingDeg(FRAME_ORIGIN, ring[index]);
      offsetDeg += normalizeOffsetDeg(bearingDeg - centerBearingDeg - offsetDeg);
      minOffsetDeg = Math.min(minOffsetDeg, offsetDeg);
      maxOffsetDeg = Math.max(maxOffsetDeg, offsetDeg);
    }
  }
  return {
    bearingDeg: centerBearingDeg + (minOffsetDeg + maxOffsetDeg) / 2,
    widthDeg: Math.min(360, maxOffsetDeg - minOffsetDeg),
  };
}

/** Evenly spaced points of the side that faces the user, from left to right. */
export interface Silhouette {
  /** Null where the view passes between two parts of the footprint. */
  points: (LocalPoint | null)[];
  /** The angle that each point stands for. */
  stepDeg: number;
}

export function sampleSilhouette(outline: Outline, sector: Sector): Silhouette {
  const count = Math.min(
    Math.ceil(sector.widthDeg / SILHOUETTE_STEP_DEG),
    MAX_SILHOUETTE_POINT_COUNT,
  );
  const stepDeg = sector.widthDeg / count;
  const points: Silhouette['points'] = [];
  for (let index = 0; index < count; index++) {
    const bearingDeg = sector.bearingDeg - sector.widthDeg / 2 + (index + 0.5) * stepDeg;
    const distanceM = castRay(outline, bearingDeg);
    points.push(distanceM === Infinity ? null : createPolarPoint(bearingDeg, distanceM));
  }
  return {points, stepDeg};
}

export interface AimPoint {
  /** The unsigned angle between the heading and the point. */
  offsetDeg: number;
  distanceM: number;
}

/** Returns where the aim ray first meets the outline, else the outline point nearest in angle. */
export function findAimPoint(outline: Outline, headingDeg: number): AimPoint {
  const distanceM = castRay(outline, headingDeg);
  if (distanceM < Infinity) {
    return {offsetDeg: 0, distanceM};
  }
  let nearest: AimPoint = {offsetDeg: Infinity, distanceM};
  for (const ring of outline) {
    for (let index = 1; index < ring.length; index++) {
      const bearingDeg = computeLocalBearingDeg(FRAME_ORIGIN, ring[index]);
      const offsetDeg = Math.abs(normalizeOffsetDeg(bearingDeg - headingDeg));
      if (offsetDeg < nearest.offsetDeg) {
        nearest = {offsetDeg, distanceM: computeLocalDistanceM(FRAME_ORIGIN, ring[index])};
      }
    }
  }
  return nearest;
}

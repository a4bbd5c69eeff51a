import {computeLocalBearingDeg, computeLocalDistanceM} from '../geo/planeGeometry';
import {normalizeOffsetDeg, RADIANS_PER_DEGREE} from '../geo/sphere';
import {CAMERA_HEIGHT_M} from '../pose/orientation';
import type {Sector, Silhouette} from './outline';
import {findOccludedSlope} from './skyline';
import type {Viewpoint} from './viewpoints';

/** Footprints are simplified to 1 m, so a wall this close in front of a place may be its own. */
const WALL_TOLERANCE_M = 1;

/** A contiguous part of a place that shows from one viewpoint, as a rectangle of angles. */
export interface VisibleRegion extends Sector {
  bottomDeg: number;
  topDeg: number;
}

export interface VisibilitySubject {
  silhouette: Silhouette;
  heightM: number;
  /** The building that is, or holds, the place. It does not occlude the place. */
  ownBuildingId: string | undefined;
}

function toElevationDeg(slope: number): number {
  return Math.atan(slope) / RADIANS_PER_DEGREE;
}

/** Widens `region`, which covers `pointCount` silhouette points, by the region of the next point. */
function extendRegion(region: VisibleRegion, pointCount: number, next: VisibleRegion): void {
  const offsetDeg = normalizeOffsetDeg(next.bearingDeg - region.bearingDeg);
  const leftDeg = Math.min(-region.widthDeg / 2, offsetDeg - next.widthDeg / 2);
  const rightDeg = Math.max(region.widthDeg / 2, offsetDeg + next.widthDeg / 2);
  region.bearingDeg += (leftDeg + rightDeg) / 2;
  region.widthDeg = rightDeg - leftDeg;
  region.bottomDeg += (next.bottomDeg - region.bottomDeg) / (pointCount + 1);
  region.topDeg += (next.topDeg - region.topDeg) / (pointCount + 1);
}

/** Returns the regions that show above the skyline, from all `viewpoints` together. */
export function findVisibleRegions(
  {silhouette: {points, stepDeg}, heightM, ownBuildingId}: VisibilitySubject,
  viewpoints: Viewpoint[],
): VisibleRegion[] {
  const regions: VisibleRegion[] = [];
  for (const {offset, skyline} of viewpoints) {
    let runLength = 0;
    for (let index = 0; index < points.length; index++) {
      const point = points[index];
      if (!point) {
        runLength = 0;
        continue;
      }
      const bearingDeg = computeLocalBearingDeg(offset, point);
      const distanceM = Math.max(computeLocalDistanceM(offset, point), WALL_TOLERANCE_M);
      const topSlope = (heightM - CAMERA_HEIGHT_M) / distanceM;
      const occludedSlope = skyline
        ? findOccludedSlope(skyline, bearingDeg, distanceM - WALL_TOLERANCE_M, ownBuildingId)
        : -Infinity;
      if (topSlope <= occludedSlope) {
        runLength = 0;
        continue;
      }
      const bottomDeg = toElevationDeg(Math.max(occludedSlope, -CAMERA_HEIGHT_M / distanceM));
      const region = {bearingDeg, widthDeg: stepDeg, bottomDeg, topDeg: toElevationDeg(topSlope)};
      if (runLength === 0) {
        regions.push(region);
      } else {
        extendRegion(regions[regions.length - 1], runLength, region);
      }
      runLength++;
    }
  }
  return regions;
}

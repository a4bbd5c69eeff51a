import type {LocalFrame} from '../../models/geo';
import type {Place} from '../../models/place';
import {computeExtentM, getFootprintRings} from '../geo/footprint';
import {toLocalPoint} from '../geo/localFrame';
import {createPolarPoint, FRAME_ORIGIN} from '../geo/planeGeometry';
import {computeBearingDeg, computeDistanceM, RADIANS_PER_DEGREE} from '../geo/sphere';
import type {LabelAnchor} from '../labels/labelAnchor';
import type {BuildingGrid} from './buildingGrid';
import {
  computeOutlineDistanceM,
  computeOutlineSector,
  isInsideOutline,
  type Outline,
  sampleSilhouette,
  type Sector,
} from './outline';
import {findContainingBuilding} from './skyline';
import type {Viewpoint} from './viewpoints';
import {findVisibleRegions, type VisibleRegion} from './visibility';

export const MAX_TARGET_DISTANCE_M = 3000;
/** Stands in for an unknown height, and for the trees and furniture by which open ground shows. */
const DEFAULT_HEIGHT_M = 5;
const DEFAULT_WIDTH_M = 5;

/** A place as seen from one position. Nothing in it depends on where the camera points. */
export interface Target {
  place: Place;
  /** To the nearest point of the footprint; 0 inside it. */
  distanceM: number;
  anchor: LabelAnchor;
  /** Empty for a place without a footprint. */
  outline: Outline;
  sector: Sector;
  /** From every viewpoint. */
  regions: VisibleRegion[];
  isOccluded: boolean;
  /** A node within a building, such as a museum on one floor: only the building shows. */
  isIndoors: boolean;
}

export interface Observer {
  frame: LocalFrame;
  viewpoints: Viewpoint[];
  grid: BuildingGrid | null;
}

export function hasKnownHeight(place: Place): boolean {
  return place.heightM !== null || place.estimatedHeightM !== null;
}

/** A square or park, as opposed to the grounds of a fort, whose walls are a solid feature. */
export function isOpenGround(place: Place): boolean {
  const {kind, category} = place;
  return (
    kind === 'area' &&
    category !== 'fort' &&
    (category === 'square' || category === 'park' || !hasKnownHeight(place))
  );
}

export function isPeak(place: Place): boolean {
  return place.featureType === 'Peak';
}

function findEnclosingBuildingId(place: Place, grid: BuildingGrid | null): string | undefined {
  return place.polygon || !grid
    ? undefined
    : findContainingBuilding(grid, toLocalPoint(grid.frame, place.lat, place.lon))?.id;
}

/** Returns null for a place beyond `MAX_TARGET_DISTANCE_M`. */
export function createTarget(place: Place, {frame, viewpoints, grid}: Observer): Target | null {
  const centerDistanceM = computeDistanceM(frame.origin, place);
  const excessDistanceM = centerDistanceM - MAX_TARGET_DISTANCE_M;
  if (excessDistanceM > 0 && excessDistanceM > computeExtentM(place)) {
    return null;
  }
  const outline = getFootprintRings(place).map(ring =>
    ring.map(vertex => toLocalPoint(frame, vertex[0], vertex[1])),
  );
  const hasOutline = outline.length > 0;
  const edgeDistanceM = hasOutline ? computeOutlineDistanceM(outline) : centerDistanceM;
  const distanceM = isInsideOutline(FRAME_ORIGIN, outline) ? 0 : edgeDistanceM;
  if (distanceM > MAX_TARGET_DISTANCE_M) {
    return null;
  }

  const bearingDeg = computeBearingDeg(frame.origin, place);
  const center = createPolarPoint(bearingDeg, centerDistanceM);
  const heightM = place.heightM ?? place.estimatedHeightM ?? DEFAULT_HEIGHT_M;
  const halfWidthM = (place.estimatedWidthM ?? DEFAULT_WIDTH_M) / 2;
  const sector = hasOutline ? computeOutlineSector(outline, bearingDeg) : {bearingDeg, widthDeg: 0};
  const silhouette = hasOutline
    ? sampleSilhouette(outline, sector)
    : {points: [center], stepDeg: (2 * Math.atan2(halfWidthM, distanceM)) / RADIANS_PER_DEGREE};
  const enclosingBuildingId = findEnclosingBuildingId(place, grid);
  const regions = findVisibleRegions(
    {silhouette, heightM, ownBuildingId: enclosingBuildingId ?? place.id},
    // Terrain is unknown, so nothing says how far a peak rises above the roofs.
    isPeak(place) ? viewpoints.map(({offset}) => ({offset, skyline: null})) : viewpoints,
  );
  const anchor = {
    eastM: center.eastM,
    northM: center.northM,
    bearingDeg,
    distanceM: centerDistanceM,
    heightM: isOpenGround(place) ? 0 : heightM,
  };
  return {
    place,
    distanceM,
    anchor,
    outline,
    sector,
    regions,
    isOccluded: regions.length === 0,
    isIndoors: enclosingBuildingId !== undefined,
  };
}

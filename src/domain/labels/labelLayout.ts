import {normalizeOffsetDeg, RADIANS_PER_DEGREE} from '../geo/sphere';
import type {CameraOrientation} from '../pose/orientation';
import type {Viewport} from '../pose/projection';
import {isAnchorInView, type LabelAnchor, projectAnchor} from './labelAnchor';

const PLATE_GAP = 6;
const MIN_LEADER_LENGTH = 8;
const EDGE_MARGIN = 8;
/** Leaves room for the arrow beside a pinned label. */
const PINNED_EDGE_MARGIN = 32;
const SIDE_LABEL_HEIGHT_FRACTION = 0.75;
/** Within this angle of straight behind, a pinned label keeps its side. */
const SIDE_HYSTERESIS_DEG = 10;

/** Where plates may go: the centres of rows that avoid the reticle, the banner and the controls. */
export interface LabelArea {
  viewport: Viewport;
  rowCenters: number[];
  plateHeight: number;
}

export interface LabelRequest {
  id: string;
  anchor: LabelAnchor;
  width: number;
  /** Pins the label to the screen's edge while its place is out of view. */
  isPersistent: boolean;
}

export interface LabelPlacement {
  rowIndex: number;
  /** The plate's left edge and vertical centre. */
  left: number;
  centerY: number;
  width: number;
  anchorX: number;
  anchorY: number;
  isPinned: boolean;
}

export interface LabelLayout {
  /** The pitch at which the rows were assigned. */
  pitchDeg: number;
  /** Has no entry for a label that is out of view or finds no free row. */
  placements: Record<string, LabelPlacement | undefined>;
}

export const EMPTY_LABEL_LAYOUT: LabelLayout = {pitchDeg: 0, placements: {}};

/** Returns the label's position along the screen's width, with no row yet; null when out of view. */
function placeHorizontally(
  {anchor, width, isPersistent}: LabelRequest,
  previous: LabelPlacement | undefined,
  orientation: CameraOrientation,
  viewport: Viewport,
): LabelPlacement | null {
  'worklet';
  const point = projectAnchor(anchor, orientation, viewport);
  const isPinned = !isAnchorInView(point, viewport, previous?.isPinned === false);
  if (isPinned && !isPersistent) {
    return null;
  }
  const offsetDeg = normalizeOffsetDeg(anchor.bearingDeg - orientation.headingDeg);
  if (isPinned && Math.abs(offsetDeg) > 90) {
    const keepsSide = previous && Math.abs(offsetDeg) > 180 - SIDE_HYSTERESIS_DEG;
    const isLeft = keepsSide ? previous.anchorX < 0 : offsetDeg < 0;
    point.x = (isLeft ? -100 : 100) * viewport.width;
    point.y = viewport.height / 2;
  }
  const margin = isPersistent ? PINNED_EDGE_MARGIN : EDGE_MARGIN;
  const left = Math.max(margin, Math.min(viewport.width - margin - width, point.x - width / 2));
  return {rowIndex: -1, left, centerY: 0, width, anchorX: point.x, anchorY: point.y, isPinned};
}

function isOverlapping(first: LabelPlacement, second: LabelPlacement): boolean {
  'worklet';
  return (
    first.left < second.left + second.width + PLATE_GAP &&
    second.left < first.left + first.width + PLATE_GAP
  );
}

function isRowFree(row: LabelPlacement[], placement: LabelPlacement): boolean {
  'worklet';
  for (let index = 0; index < row.length; index++) {
    if (isOverlapping(row[index], placement)) {
      return false;
    }
  }
  return true;
}

/** A label pinned to a side keeps low, which leaves the rows above the horizon to those in view. */
function getPreferredY({isPinned, anchorX, anchorY}: LabelPlacement, viewport: Viewport): number {
  'worklet';
  const isBesideScreen = isPinned && (anchorX < 0 || anchorX > viewport.width);
  return isBesideScreen ? viewport.height * SIDE_LABEL_HEIGHT_FRACTION : anchorY;
}

/** Returns the nearest free row above the anchor, else the nearest below it, else -1. */
function findFreeRow(
  placement: LabelPlacement,
  {viewport, rowCenters, plateHeight}: LabelArea,
  placedRows: LabelPlacement[][],
  reservedRows: LabelPlacement[][] | null,
): number {
  'worklet';
  const maxCenterAbove = getPreferredY(placement, viewport) - MIN_LEADER_LENGTH - plateHeight / 2;
  let rowAboveIndex = -1;
  for (let index = 0; index < rowCenters.length; index++) {
    const isAbove = rowCenters[index] <= maxCenterAbove;
    if (!isAbove && rowAboveIndex >= 0) {
      break;
    }
    if (
      isRowFree(placedRows[index], placement) &&
      (!reservedRows || isRowFree(reservedRows[index], placement))
    ) {
      if (!isAbove) {
        return index;
      }
      rowAboveIndex = index;
    }
  }
  return rowAboveIndex;
}

/**
 * Lays out `requests`, which are ordered nearest first. A label keeps its row while the user turns,
 * and gives it up only to a nearer label that finds no other. Tilting by more than a row's height
 * assigns all rows anew.
 */
export function layOutLabels(
  requests: LabelRequest[],
  orientation: CameraOrientation,
  area: LabelArea,
  previousLayout: LabelLayout,
): LabelLayout {
  'worklet';
  const {viewport, rowCenters, plateHeight} = area;
  const tiltRad = Math.abs(orientation.pitchDeg - previousLayout.pitchDeg) * RADIANS_PER_DEGREE;
  const keepsRows = tiltRad * viewport.focalLength < plateHeight;
  const reservedRows = rowCenters.map((): LabelPlacement[] => []);
  const placedRows = rowCenters.map((): LabelPlacement[] => []);

  const candidates = requests.map(request => {
    const previous = previousLayout.placements[request.id];
    const placement = placeHorizontally(request, previous, orientation, viewport);
    if (placement && previous && keepsRows) {
      placement.rowIndex = rowCenters.indexOf(previous.centerY);
      reservedRows[placement.rowIndex]?.push(placement);
    }
    return placement;
  });

  const placements: LabelLayout['placements'] = {};
  candidates.forEach((placement, index) => {
    if (!placement) {
      return;
    }
    if (placement.rowIndex < 0 || !isRowFree(placedRows[placement.rowIndex], placement)) {
      placement.rowIndex = findFreeRow(placement, area, placedRows, reservedRows);
    }
    if (placement.rowIndex < 0) {
      placement.rowIndex = findFreeRow(placement, area, placedRows, null);
    }
    if (placement.rowIndex >= 0) {
      placement.centerY = rowCenters[placement.rowIndex];
      placedRows[placement.rowIndex].push(placement);
      placements[requests[index].id] = placement;
    }
  });
  return {pitchDeg: keepsRows ? previousLayout.pitchDeg : orientation.pitchDeg, placements};
}

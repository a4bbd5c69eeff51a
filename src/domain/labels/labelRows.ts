import {FREE_LABEL_COUNT} from './selectLabels';

const ROW_GAP = 6;

/** A range of screen heights, in points. */
export interface VerticalRange {
  top: number;
  bottom: number;
}

function countRows(height: number, plateHeight: number): number {
  return Math.max(0, Math.floor((height + ROW_GAP) / (plateHeight + ROW_GAP)));
}

/**
 * Returns the centres of the rows that fit in `freeRange` above and below `reticleRange`, from the
 * top. A screen too crowded for a free user's labels gets further rows over the banners.
 */
export function computeRowCenters(
  freeRange: VerticalRange,
  reticleRange: VerticalRange,
  plateHeight: number,
): number[] {
  const rowHeight = plateHeight + ROW_GAP;
  const lowerRowCount = countRows(freeRange.bottom - reticleRange.bottom, plateHeight);
  const upperRowCount = Math.max(
    countRows(reticleRange.top - freeRange.top, plateHeight),
    FREE_LABEL_COUNT - lowerRowCount,
  );
  const firstUpperCenter = reticleRange.top - plateHeight / 2 - (upperRowCount - 1) * rowHeight;
  const firstLowerCenter = reticleRange.bottom + plateHeight / 2;
  return [
    ...Array.from({length: upperRowCount}, (_, index) => firstUpperCenter + index * rowHeight),
    ...Array.from({length: lowerRowCount}, (_, index) => firstLowerCenter + index * rowHeight),
  ];
}

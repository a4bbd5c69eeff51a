import {normalizeOffsetDeg} from '../geo/sphere';

const MIN_BEHIND_OFFSET_DEG = 135;

/** Returns which way to turn from `headingDeg` to `bearingDeg`. */
export function classifyDirection(
  bearingDeg: number,
  headingDeg: number,
): 'left' | 'right' | 'behind' {
  const offsetDeg = normalizeOffsetDeg(bearingDeg - headingDeg);
  if (Math.abs(offsetDeg) >= MIN_BEHIND_OFFSET_DEG) {
    return 'behind';
  }
  return offsetDeg < 0 ? 'left' : 'right';
}

import type {PoseSample} from '../../models/pose';
import {normalizeOffsetDeg, RADIANS_PER_DEGREE} from '../geo/sphere';
import {computeSectorOffsetDeg} from './outline';
import type {Scene} from './scene';
import {isPeak, type Target} from './target';
import type {VisibleRegion} from './visibility';

const MIN_HEADING_TOLERANCE_DEG = 8;
/** One standard deviation of the sensor and the hand together. */
const PITCH_ERROR_DEG = 2;

/** Three times the width of the full moon: a statue at 150 m, a church at 700 m. */
const MIN_APPARENT_SIZE_DEG = 1.5;
/** Built to be seen from afar, these stand out at a smaller size. */
const MIN_APPARENT_SIZE_BY_TYPE_DEG = new Map([
  ['Lighthouse', 0.3],
  ['Fort', 0.75],
  ['Castle', 0.75],
]);
/** Seven of eight headings fall within this many standard deviations of the true one. */
const MAX_RETICLE_DEVIATIONS = 1.5;
/** A peak's height above the user is unknown, but it is above the horizon. */
const MIN_PEAK_PITCH_DEG = 3;

/** People aim near the middle: the standard deviation, as a fraction of the visible extent. */
const AIM_SPREAD = 0.25;
/** The position's error across the line of sight that the viewpoints leave, per metre of accuracy. */
const RESIDUAL_POSITION_ERROR = 0.3;
/** Terrain and wrong heights can put a place at any pitch, so a mismatch never rules it out. */
const PITCH_OUTLIER_WEIGHT = 0.02;
/** Nearer than this, the position's error outweighs a difference in distance. */
const MIN_WEIGHTED_DISTANCE_M = 20;

export type Aim = Pick<PoseSample, 'headingDeg' | 'headingAccuracyDeg' | 'pitchDeg'>;

export function getHeadingToleranceDeg({headingAccuracyDeg}: Aim): number {
  return Math.max(MIN_HEADING_TOLERANCE_DEG, headingAccuracyDeg);
}

/** Returns one standard deviation of the compass, whose tolerance is taken as two. */
function getHeadingErrorDeg(aim: Aim): number {
  return getHeadingToleranceDeg(aim) / 2;
}

/** A viewpoint from which nothing of `target` shows contributes 0. */
function averageOverViewpoints(
  {regions}: Target,
  {viewpointCount}: Scene,
  getValue: (region: VisibleRegion) => number,
): number {
  return regions.reduce((sum, region) => sum + getValue(region), 0) / viewpointCount;
}

/** Height weighs three times as much as width, since a long, low shape merges with the horizon. */
function computeApparentSizeDeg({widthDeg, bottomDeg, topDeg}: VisibleRegion): number {
  return (topDeg - bottomDeg) ** 0.75 * widthDeg ** 0.25;
}

function getMinApparentSizeDeg({place}: Target): number {
  return MIN_APPARENT_SIZE_BY_TYPE_DEG.get(place.featureType) ?? MIN_APPARENT_SIZE_DEG;
}

export function isLargeEnough(target: Target, scene: Scene): boolean {
  return (
    averageOverViewpoints(target, scene, computeApparentSizeDeg) >= getMinApparentSizeDeg(target)
  );
}

/**
 * True when, from most viewpoints, a large enough part shows within the compass's error, and
 * the camera does not point at what stands in front of that part.
 */
export function isUnderReticle(target: Target, aim: Aim, scene: Scene): boolean {
  if (target.isIndoors || (isPeak(target.place) && aim.pitchDeg < MIN_PEAK_PITCH_DEG)) {
    return false;
  }
  const isRegionUnderReticle = (region: VisibleRegion): boolean =>
    computeApparentSizeDeg(region) >= getMinApparentSizeDeg(target) &&
    computeSectorOffsetDeg(region, aim.headingDeg) <=
      MAX_RETICLE_DEVIATIONS * getHeadingErrorDeg(aim) &&
    (region.bottomDeg <= 0 || aim.pitchDeg >= region.bottomDeg - PITCH_ERROR_DEG);
  return target.regions.filter(isRegionUnderReticle).length >= scene.viewpointCount / 2;
}

function computeGaussian(offsetDeg: number, deviationDeg: number): number {
  return Math.exp(-0.5 * (offsetDeg / deviationDeg) ** 2);
}

/**
 * Returns how well `aim` is explained by the user pointing at `target`, weighted towards tall and
 * near places. Only ratios between targets have a meaning.
 */
export function computeAimLikelihood(target: Target, aim: Aim, scene: Scene): number {
  const distanceM = Math.max(target.distanceM, MIN_WEIGHTED_DISTANCE_M);
  const parallaxRad = (RESIDUAL_POSITION_ERROR * scene.position.accuracyM) / distanceM;
  const headingErrorDeg = Math.hypot(getHeadingErrorDeg(aim), parallaxRad / RADIANS_PER_DEGREE);
  const likelihood = averageOverViewpoints(target, scene, region => {
    const heightDeg = region.topDeg - region.bottomDeg;
    const headingOffsetDeg = normalizeOffsetDeg(region.bearingDeg - aim.headingDeg);
    const pitchOffsetDeg = region.bottomDeg + heightDeg / 2 - aim.pitchDeg;
    const headingDeviationDeg = Math.hypot(headingErrorDeg, AIM_SPREAD * region.widthDeg);
    const pitchDeviationDeg = Math.hypot(PITCH_ERROR_DEG, AIM_SPREAD * heightDeg);
    const headingDensity =
      computeGaussian(headingOffsetDeg, headingDeviationDeg) / headingDeviationDeg;
    const pitchDensity =
      (computeGaussian(pitchOffsetDeg, pitchDeviationDeg) + PITCH_OUTLIER_WEIGHT) /
      pitchDeviationDeg;
    return heightDeg * headingDensity * pitchDensity;
  });
  return likelihood / Math.sqrt(distanceM);
}

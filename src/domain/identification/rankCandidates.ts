import {RADIANS_PER_DEGREE} from '../geo/sphere';
import {
  type Aim,
  computeAimLikelihood,
  getHeadingToleranceDeg,
  isLargeEnough,
  isUnderReticle,
} from './aimFit';
import {type AimPoint, computeSectorOffsetDeg, findAimPoint, isInsideOutline} from './outline';
import type {Scene} from './scene';
import {hasKnownHeight, isOpenGround, MAX_TARGET_DISTANCE_M, type Target} from './target';

const DEFAULT_HALF_WIDTH_M = 10;
const METRES_PER_SCORE_POINT = 100;
/** Features at least this likely, relative to the likeliest, are left for the score to order. */
const MIN_RELATIVE_LIKELIHOOD = 0.5;
/** Lower than this, the camera's axis meets the ground within about 10 m. */
const MAX_GROUND_PITCH_DEG = -8;

/** In rank order. docs/identification.md gives the reason for each. */
enum Tier {
  BestFittingFeature,
  VisibleFeature,
  ContainingArea,
  PeripheralFeature,
  OpenGround,
  Unseen,
}

interface Candidate extends AimPoint {
  target: Target;
  tier: Tier;
  /** Lower is better. */
  score: number;
}

function getConeHalfAngleDeg({place, outline}: Target, distanceM: number, aim: Aim): number {
  // An aim point on an outline has already allowed for the place's width.
  const widthM = outline.length === 0 && hasKnownHeight(place) ? (place.estimatedWidthM ?? 0) : 0;
  const halfWidthM = Math.max(DEFAULT_HALF_WIDTH_M, widthM / 2);
  return getHeadingToleranceDeg(aim) + Math.atan2(halfWidthM, distanceM) / RADIANS_PER_DEGREE;
}

/** Returns null for a target outside the cone. */
function findAimPointInCone(target: Target, aim: Aim): AimPoint | null {
  const offsetDeg = computeSectorOffsetDeg(target.sector, aim.headingDeg);
  // The nearest point has the widest cone, so this rejects most targets without reading an outline.
  if (offsetDeg > getConeHalfAngleDeg(target, target.distanceM, aim)) {
    return null;
  }
  if (target.outline.length === 0) {
    return {offsetDeg, distanceM: target.distanceM};
  }
  const aimPoint = findAimPoint(target.outline, aim.headingDeg);
  return aimPoint.distanceM <= MAX_TARGET_DISTANCE_M &&
    aimPoint.offsetDeg <= getConeHalfAngleDeg(target, aimPoint.distanceM, aim)
    ? aimPoint
    : null;
}

function isPointFeatureOfContainingArea({place, anchor}: Target, scene: Scene): boolean {
  const area = scene.containingAreas[0];
  return area !== undefined && place.kind === 'point' && isInsideOutline(anchor, area.outline);
}

function classifyTarget(target: Target, aim: Aim, scene: Scene): Tier {
  if (target.isOccluded) {
    return Tier.Unseen;
  }
  if (isOpenGround(target.place)) {
    return isLargeEnough(target, scene) ? Tier.OpenGround : Tier.Unseen;
  }
  if (!hasKnownHeight(target.place) || isPointFeatureOfContainingArea(target, scene)) {
    return Tier.BestFittingFeature;
  }
  if (!isLargeEnough(target, scene)) {
    return Tier.Unseen;
  }
  const competesWithArea = scene.containingAreas.length > 0 || scene.adjacentAreas.length > 0;
  return !competesWithArea || isUnderReticle(target, aim, scene)
    ? Tier.BestFittingFeature
    : Tier.PeripheralFeature;
}

/** A feature of unknown height cannot be judged, and keeps its tier. */
function demoteUnlikelyFeatures(candidates: Candidate[], aim: Aim, scene: Scene): void {
  const features = candidates.filter(
    ({tier, target}) => tier === Tier.BestFittingFeature && hasKnownHeight(target.place),
  );
  const likelihoods = features.map(({target}) => computeAimLikelihood(target, aim, scene));
  const minLikelihood = Math.max(...likelihoods) * MIN_RELATIVE_LIKELIHOOD;
  features.forEach((feature, index) => {
    if (likelihoods[index] < minLikelihood) {
      feature.tier = Tier.VisibleFeature;
    }
  });
}

function demoteFeaturesBeyondGround(candidates: Candidate[]): void {
  const groundDistanceM = Math.min(
    ...candidates
      .filter(({tier, offsetDeg}) => tier === Tier.OpenGround && offsetDeg === 0)
      .map(({distanceM}) => distanceM),
  );
  for (const candidate of candidates) {
    if (candidate.tier < Tier.OpenGround && candidate.distanceM > groundDistanceM) {
      candidate.tier = Tier.Unseen;
    }
  }
}

/** Returns the places that the user may be pointing at, best first. */
export function rankCandidates(scene: Scene, aim: Aim): Target[] {
  const candidates: Candidate[] = [];
  for (let index = 0; index < scene.targets.length; index++) {
    const target = scene.targets[index];
    const aimPoint = findAimPointInCone(target, aim);
    if (aimPoint && !scene.adjacentAreas.includes(target)) {
      const {offsetDeg, distanceM} = aimPoint;
      const score = offsetDeg + distanceM / METRES_PER_SCORE_POINT;
      candidates.push({
        target,
        offsetDeg,
        distanceM,
        score,
        tier: classifyTarget(target, aim, scene),
      });
    }
  }
  if (aim.pitchDeg <= MAX_GROUND_PITCH_DEG) {
    demoteFeaturesBeyondGround(candidates);
  }
  demoteUnlikelyFeatures(candidates, aim, scene);
  [...scene.containingAreas, ...scene.adjacentAreas].forEach((target, sizeRank) =>
    candidates.push({
      target,
      offsetDeg: 0,
      distanceM: 0,
      score: sizeRank,
      tier: Tier.ContainingArea,
    }),
  );
  return candidates
    .sort((first, second) => first.tier - second.tier || first.score - second.score)
    .map(({target}) => target);
}

import type {Coordinate} from '../../models/geo';
import type {PositionEstimate} from '../../models/guidance';
import type {PositionSample} from '../../models/pose';
import {createLocalFrame, fromLocalPoint, toLocalPoint} from '../geo/localFrame';
import {computeDistanceM} from '../geo/sphere';

/** A brisk walk. It sets how fast the estimate's uncertainty grows between samples. */
const MAX_SPEED_M_PER_S = 2.5;
/** Reflections move single samples by tens of metres without raising their `accuracyM`. */
const MIN_OUTLIER_DISTANCE_M = 20;
/** This many outliers in a row mean that the user really is elsewhere. */
const OUTLIER_COUNT_TO_RESET = 3;
/** Some receivers claim an accuracy that no phone has. */
const MIN_ACCURACY_M = 3;

function createPositionEstimate(sample: PositionSample): PositionEstimate {
  return {...sample, accuracyM: Math.max(sample.accuracyM, MIN_ACCURACY_M), outlierCount: 0};
}

function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  const frame = createLocalFrame(from);
  const {eastM, northM} = toLocalPoint(frame, to.lat, to.lon);
  return fromLocalPoint(frame, {eastM: eastM * fraction, northM: northM * fraction});
}

/** One step of a Kalman filter for a random walk, with a gate against outliers. */
export function updatePositionEstimate(
  estimate: PositionEstimate | null,
  sample: PositionSample,
): PositionEstimate {
  const measurement = createPositionEstimate(sample);
  if (!estimate) {
    return measurement;
  }

  const reachM = MAX_SPEED_M_PER_S * Math.max(1, (sample.at - estimate.at) / 1000);
  const gateM = reachM + Math.max(MIN_OUTLIER_DISTANCE_M, estimate.accuracyM + sample.accuracyM);
  if (computeDistanceM(estimate, sample) > gateM) {
    const outlierCount = estimate.outlierCount + 1;
    return outlierCount < OUTLIER_COUNT_TO_RESET ? {...estimate, outlierCount} : measurement;
  }

  const variance = estimate.accuracyM ** 2 + reachM ** 2;
  const gain = variance / (variance + measurement.accuracyM ** 2);
  return {
    ...measurement,
    ...interpolateCoordinate(estimate, sample, gain),
    // The errors of consecutive samples are correlated, so averaging at best halves them.
    accuracyM: Math.max(Math.sqrt((1 - gain) * variance), sample.accuracyM / 2),
  };
}

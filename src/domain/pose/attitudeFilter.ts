import type {Attitude} from '../../models/pose';
import {RADIANS_PER_DEGREE} from '../geo/sphere';

// Gains and counts are per sample, for a sensor that reports about 60 times a second.
const REST_GAIN = 0.18;
const NOISE_GAIN = 0.02;
const SETTLING_SAMPLE_COUNT = 30;

// Multiples of the noise estimate.
const MOTION_THRESHOLD = 7;
const DEADBAND = 2;

/** The standard deviation of white noise, divided by its mean reversal. */
const NOISE_PER_REVERSAL = 1.75;
/** A larger reversal is motion. A quaternion component changes by half the angle. */
const MAX_REVERSAL = (3 * RADIANS_PER_DEGREE) / 2;

interface ComponentFilter {
  sample: number;
  delta: number;
  noise: number;
  average: number;
  restSampleCount: number;
  output: number;
}

export type AttitudeFilter = Record<keyof Attitude, ComponentFilter>;

function createComponentFilter(sample: number): ComponentFilter {
  'worklet';
  return {sample, delta: 0, noise: 0, average: sample, restSampleCount: 0, output: sample};
}

/**
 * Noise shows as samples that reverse direction, which a turn does not. A change well above the
 * noise passes unfiltered. A smaller one is averaged, and moves the output only beyond a deadband.
 * Both limits scale with the noise, so a clean sensor is followed exactly.
 */
function updateComponentFilter(filter: ComponentFilter, sample: number): ComponentFilter {
  'worklet';
  const delta = sample - filter.sample;
  const reversal =
    delta * filter.delta < 0 ? Math.min(Math.abs(delta), Math.abs(filter.delta), MAX_REVERSAL) : 0;
  const noise = filter.noise + NOISE_GAIN * (NOISE_PER_REVERSAL * reversal - filter.noise);

  if (Math.abs(sample - filter.average) > MOTION_THRESHOLD * noise) {
    return {sample, delta, noise, average: sample, restSampleCount: 0, output: sample};
  }
  const restSampleCount = Math.min(filter.restSampleCount + 1, SETTLING_SAMPLE_COUNT);
  const average = filter.average + REST_GAIN * (sample - filter.average);
  // The deadband opens gradually, so that the output comes to rest near the mean.
  const deadband = DEADBAND * noise * (restSampleCount / SETTLING_SAMPLE_COUNT) ** 2;
  const output = Math.min(average + deadband, Math.max(average - deadband, filter.output));
  return {sample, delta, noise, average, restSampleCount, output};
}

/** Returns the filter state after `sample`. Pass null as `filter` for the first sample. */
export function updateAttitudeFilter(
  filter: AttitudeFilter | null,
  sample: Attitude,
): AttitudeFilter {
  'worklet';
  const {x, y, z, w} = filter ?? {
    x: createComponentFilter(sample.x),
    y: createComponentFilter(sample.y),
    z: createComponentFilter(sample.z),
    w: createComponentFilter(sample.w),
  };
  // q and -q are the same rotation; the sign nearer to the previous sample keeps the signal continuous.
  const dotProduct =
    sample.x * x.sample + sample.y * y.sample + sample.z * z.sample + sample.w * w.sample;
  const sign = dotProduct < 0 ? -1 : 1;
  return {
    x: updateComponentFilter(x, sign * sample.x),
    y: updateComponentFilter(y, sign * sample.y),
    z: updateComponentFilter(z, sign * sample.z),
    w: updateComponentFilter(w, sign * sample.w),
  };
}

export function getFilteredAttitude({x, y, z, w}: AttitudeFilter): Attitude {
  'worklet';
  const length = Math.hypot(x.output, y.output, z.output, w.output);
  return {x: x.output / length, y: y.output / length, z: z.output / length, w: w.output / length};
}

import type {ReactNode} from 'react';
import {type DerivedValue, useDerivedValue} from 'react-native-reanimated';
import {computeFacingDeg} from '../domain/pose/orientation';
import {useCameraOrientation} from './useCameraOrientation';

interface FacingDirection {
  /** Against true north. Null until the first sample. */
  facingDeg: DerivedValue<number | null>;
  /** The caller renders it, which runs the sensor. */
  sensor: ReactNode;
}

/** Rounds to `stepDeg`, so that what depends on the direction rests while the phone does. */
export function useFacingDirection(isEnabled: boolean, stepDeg: number): FacingDirection {
  const {orientation, sensor} = useCameraOrientation(isEnabled);
  const facingDeg = useDerivedValue(() => {
    const current = orientation.get();
    return current && Math.round(computeFacingDeg(current) / stepDeg) * stepDeg;
  });
  return {facingDeg, sensor};
}

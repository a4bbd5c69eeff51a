import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {useServices} from '../context/ServicesContext';
import {
  type AttitudeFilter,
  getFilteredAttitude,
  updateAttitudeFilter,
} from '../domain/pose/attitudeFilter';
import {type CameraOrientation, computeCameraOrientation} from '../domain/pose/orientation';
import type {Attitude} from '../models/pose';
import {useAppSelector} from '../redux/hooks';
import {selectHeadingCorrectionDeg} from '../redux/slices/headingCorrectionSlice';
import {selectPosition} from '../redux/slices/positionSlice';
import {useIsScreenActive} from './useIsScreenActive';

/** Declination changes little within this many degrees of latitude or longitude. */
const DECLINATION_GRID_DEG = 0.1;

export interface OrientationTracking {
  /** Filtered, and against true north. Null until the first sample. */
  orientation: DerivedValue<CameraOrientation | null>;
  /** 0 until the compass reports an estimate. */
  headingAccuracyDeg: number;
  /** Follows the store's correction; a drag writes it directly to move the labels at once. */
  headingCorrectionDeg: SharedValue<number>;
  /** Draws nothing. The caller renders it, which runs the sensor while the screen is active. */
  sensor: ReactNode;
}

function snapToDeclinationGrid(angleDeg: number | undefined): number | null {
  return angleDeg === undefined
    ? null
    : Math.round(angleDeg / DECLINATION_GRID_DEG) * DECLINATION_GRID_DEG;
}

function useDeclinationDeg(): number {
  const {compass} = useServices();
  const lat = useAppSelector(state => snapToDeclinationGrid(selectPosition(state)?.lat));
  const lon = useAppSelector(state => snapToDeclinationGrid(selectPosition(state)?.lon));
  return useMemo(
    () => (lat === null || lon === null ? 0 : compass.getDeclinationDeg({lat, lon})),
    [compass, lat, lon],
  );
}

function useHeadingAccuracyDeg(isActive: boolean): number {
  const {compass} = useServices();
  const [accuracyDeg, setAccuracyDeg] = useState(0);
  useEffect(
    () =>
      isActive
        ? compass.watchHeadingAccuracy(sampleDeg => setAccuracyDeg(Math.ceil(sampleDeg)))
        : undefined,
    [compass, isActive],
  );
  return accuracyDeg;
}

/** Tracks the rear camera's orientation on the UI thread. A sensor sample causes no render. */
export function useCameraOrientation(isEnabled: boolean = true): OrientationTracking {
  const {AttitudeSensor} = useServices().compass;
  const isActive = useIsScreenActive() && isEnabled;
  const declinationDeg = useDeclinationDeg();
  const storedCorrectionDeg = useAppSelector(selectHeadingCorrectionDeg);
  const headingCorrectionDeg = useSharedValue(storedCorrectionDeg);
  const attitude = useSharedValue<Attitude | null>(null);
  const filter = useSharedValue<AttitudeFilter | null>(null);

  useEffect(
    () => headingCorrectionDeg.set(storedCorrectionDeg),
    [headingCorrectionDeg, storedCorrectionDeg],
  );

  // A reaction depends only on what its first function reads, so writing `filter` does not rerun it.
  useAnimatedReaction(
    () => attitude.get(),
    sample => filter.set(sample && updateAttitudeFilter(filter.get(), sample)),
  );

  const orientation = useDerivedValue(() => {
    const filterState = filter.get();
    const headingOffsetDeg = declinationDeg + headingCorrectionDeg.get();
    return (
      filterState && computeCameraOrientation(getFilteredAttitude(filterState), headingOffsetDeg)
    );
  });

  return {
    orientation,
    headingAccuracyDeg: useHeadingAccuracyDeg(isActive),
    headingCorrectionDeg,
    sensor: isActive && <AttitudeSensor attitude={attitude} />,
  };
}

import type {ComponentType} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Coordinate} from '../../models/geo';
import type {Attitude} from '../../models/pose';
import type {Unsubscribe} from '../unsubscribe';

export interface AttitudeSensorProps {
  attitude: SharedValue<Attitude | null>;
}

export interface Compass {
  /** Renders nothing. While mounted, it writes each unfiltered sample to `attitude`. */
  AttitudeSensor: ComponentType<AttitudeSensorProps>;
  /** Reports 180 for an invalid heading, and 15 where the platform has no estimate. */
  watchHeadingAccuracy(onChange: (accuracyDeg: number) => void): Unsubscribe;
  /** True heading = magnetic heading + declination. */
  getDeclinationDeg(position: Coordinate): number;
}

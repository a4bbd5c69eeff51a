import type {PositionSample} from '../../models/pose';
import type {Unsubscribe} from '../unsubscribe';

export interface PositionWatch {
  /** Keeps samples coming while the screen is locked. */
  continuesInBackground: boolean;
  /** Called about once a second, also while the user stands still. */
  onSample(sample: PositionSample): void;
  /** Called when location services are switched off. Samples resume when they are back on. */
  onServicesDisabled(): void;
}

export interface Location {
  watchPosition(watch: PositionWatch): Unsubscribe;
}

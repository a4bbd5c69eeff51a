import type {PermissionStatuses} from '../../src/models/permissions';
import type {Unsubscribe} from '../../src/services/unsubscribe';
import {type Viewpoint, VIEWPOINTS} from '../seed/viewpoints';

/** The physical truth that the simulated sensors report. `headingDeg` is against true north. */
export interface DeviceState extends Viewpoint {
  /** Clockwise, as the user sees the screen. */
  rollDeg: number;
  accuracyM: number;
  headingAccuracyDeg: number;
  declinationDeg: number;
  hasPositionSignal: boolean;
  areLocationServicesEnabled: boolean;
  isOnline: boolean;
  permissions: PermissionStatuses;
  /** What each system prompt results in. */
  permissionAnswers: PermissionStatuses;
}

const DEFAULT_STATE: DeviceState = {
  ...VIEWPOINTS.fort,
  rollDeg: 0,
  accuracyM: 5,
  headingAccuracyDeg: 5,
  declinationDeg: -4,
  hasPositionSignal: true,
  areLocationServicesEnabled: true,
  isOnline: true,
  permissions: {camera: 'granted', location: 'granted'},
  permissionAnswers: {camera: 'granted', location: 'granted'},
};

export class SimulatedDevice {
  private state: DeviceState;
  private readonly listeners = new Set<() => void>();

  /** The system screens and haptic feedback that the app asked for, in order. */
  readonly requests: string[] = [];

  /** The sensors that are running, one entry per subscription. */
  readonly activeSensors: string[] = [];

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = {...DEFAULT_STATE, ...initialState};
  }

  getState = (): DeviceState => this.state;

  updateState = (changes: Partial<DeviceState>): void => {
    this.state = {...this.state, ...changes};
    [...this.listeners].forEach(listener => listener());
  };

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Calls `onChange` at once, and whenever one of `keys` changes. */
  watchState(keys: (keyof DeviceState)[], onChange: (state: DeviceState) => void): Unsubscribe {
    let previousState = this.state;
    onChange(previousState);
    return this.subscribe(() => {
      const hasChanged = keys.some(key => this.state[key] !== previousState[key]);
      previousState = this.state;
      if (hasChanged) {
        onChange(this.state);
      }
    });
  }

  /** Like `watchState`, with a repeat every `intervalMs`, as a hardware sensor reports at rest. */
  startSensor(
    name: string,
    keys: (keyof DeviceState)[],
    intervalMs: number,
    onSample: (state: DeviceState) => void,
  ): Unsubscribe {
    this.activeSensors.push(name);
    const timer = setInterval(() => onSample(this.state), intervalMs);
    const stopWatching = this.watchState(keys, onSample);
    return () => {
      clearInterval(timer);
      stopWatching();
      this.activeSensors.splice(this.activeSensors.indexOf(name), 1);
    };
  }
}

import {useEffect} from 'react';
import type {AttitudeSensorProps, Compass} from '../../src/services/device/compass';
import type {Location} from '../../src/services/device/location';
import {computeAttitude} from './computeAttitude';
import type {SimulatedDevice} from './SimulatedDevice';

const POSITION_INTERVAL_MS = 1000;
const ATTITUDE_INTERVAL_MS = 33;

export function createSimulatedLocation(device: SimulatedDevice): Location {
  return {
    watchPosition: ({onSample, onServicesDisabled}) =>
      device.startSensor(
        'position',
        ['lat', 'lon', 'accuracyM', 'hasPositionSignal', 'areLocationServicesEnabled'],
        POSITION_INTERVAL_MS,
        ({lat, lon, accuracyM, hasPositionSignal, areLocationServicesEnabled}) => {
          if (!areLocationServicesEnabled) {
            onServicesDisabled();
          } else if (hasPositionSignal) {
            onSample({lat, lon, accuracyM, at: Date.now()});
          }
        },
      ),
  };
}

export function createSimulatedCompass(device: SimulatedDevice): Compass {
  function AttitudeSensor({attitude}: AttitudeSensorProps): null {
    useEffect(
      () =>
        device.startSensor(
          'attitude',
          ['headingDeg', 'pitchDeg', 'rollDeg'],
          ATTITUDE_INTERVAL_MS,
          ({headingDeg, declinationDeg, pitchDeg, rollDeg}) =>
            attitude.set(computeAttitude(headingDeg - declinationDeg, pitchDeg, rollDeg)),
        ),
      [attitude],
    );
    return null;
  }

  return {
    AttitudeSensor,
    watchHeadingAccuracy: onChange =>
      device.watchState(['headingAccuracyDeg'], state => onChange(state.headingAccuracyDeg)),
    getDeclinationDeg: () => device.getState().declinationDeg,
  };
}

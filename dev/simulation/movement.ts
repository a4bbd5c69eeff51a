import {offsetCoordinate} from '../../src/domain/geo/localFrame';
import {normalizeBearingDeg} from '../../src/domain/geo/sphere';
import type {SimulatedDevice} from './SimulatedDevice';

export function turnDevice(
  device: SimulatedDevice,
  headingDeltaDeg: number,
  pitchDeltaDeg: number,
): void {
  const {headingDeg, pitchDeg} = device.getState();
  device.updateState({
    headingDeg: normalizeBearingDeg(headingDeg + headingDeltaDeg),
    pitchDeg: Math.max(-89, Math.min(89, pitchDeg + pitchDeltaDeg)),
  });
}

/** `directionDeg` is relative to the heading. */
export function moveDevice(device: SimulatedDevice, directionDeg: number, distanceM: number): void {
  const state = device.getState();
  device.updateState(offsetCoordinate(state, state.headingDeg + directionDeg, distanceM));
}

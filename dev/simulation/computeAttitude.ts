import {RADIANS_PER_DEGREE} from '../../src/domain/geo/sphere';
import type {Attitude} from '../../src/models/pose';

function createRotation(axis: 'x' | 'z', angleDeg: number): Attitude {
  const halfAngleRad = (angleDeg * RADIANS_PER_DEGREE) / 2;
  return {x: 0, y: 0, z: 0, w: Math.cos(halfAngleRad), [axis]: Math.sin(halfAngleRad)};
}

function multiplyRotations(left: Attitude, right: Attitude): Attitude {
  return {
    x: left.w * right.x + left.x * right.w + left.y * right.z - left.z * right.y,
    y: left.w * right.y - left.x * right.z + left.y * right.w + left.z * right.x,
    z: left.w * right.z + left.x * right.y - left.y * right.x + left.z * right.w,
    w: left.w * right.w - left.x * right.x - left.y * right.y - left.z * right.z,
  };
}

/** Returns the attitude of a phone whose rear camera has this direction. Roll is clockwise. */
export function computeAttitude(
  magneticHeadingDeg: number,
  pitchDeg: number,
  rollDeg: number,
): Attitude {
  return [
    createRotation('z', -magneticHeadingDeg),
    createRotation('x', 90 + pitchDeg),
    createRotation('z', -rollDeg),
  ].reduce(multiplyRotations);
}

import type {Attitude} from '../../models/pose';

/** The quaternion of Reanimated's rotation sensor. */
interface RotationSample {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
}

/** Android's world frame is already east-north-up, but Reanimated reports its axes as (x, z, -y). */
export function convertAndroidRotation({qx, qy, qz, qw}: RotationSample): Attitude {
  'worklet';
  return {x: qx, y: -qz, z: qy, w: qw};
}

/** Core Motion's world frame is north-west-up; a quarter turn about z makes it east-north-up. */
export function convertIosRotation({qx, qy, qz, qw}: RotationSample): Attitude {
  'worklet';
  return {
    x: Math.SQRT1_2 * (qx - qy),
    y: Math.SQRT1_2 * (qy + qx),
    z: Math.SQRT1_2 * (qz + qw),
    w: Math.SQRT1_2 * (qw - qz),
  };
}

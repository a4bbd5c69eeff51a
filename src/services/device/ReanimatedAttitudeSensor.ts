import {Platform} from 'react-native';
import {
  IOSReferenceFrame,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import type {AttitudeSensorProps} from './compass';
import {convertAndroidRotation, convertIosRotation} from './rotationToAttitude';

const SENSOR_CONFIG = {
  // Just under a 60 Hz frame, since Android discards a sample that arrives early.
  interval: 15,
  // The adjustment rebuilds the quaternion from Euler angles, which fail for an upright phone.
  adjustToInterfaceOrientation: false,
  iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
};

const convertRotation = Platform.OS === 'ios' ? convertIosRotation : convertAndroidRotation;

export function ReanimatedAttitudeSensor({attitude}: AttitudeSensorProps): null {
  const {sensor} = useAnimatedSensor(SensorType.ROTATION, SENSOR_CONFIG);

  useAnimatedReaction(
    () => sensor.get(),
    (rotation, previousRotation) => {
      // The value at mount is all zeros, or left over from the last time the sensor ran.
      if (previousRotation !== null) {
        attitude.set(convertRotation(rotation));
      }
    },
  );

  return null;
}

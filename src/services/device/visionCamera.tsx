import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera as VisionCameraView, useCameraDevice} from 'react-native-vision-camera';
import type {Camera, CameraViewProps} from './camera';

/** A 26 mm equivalent lens, the usual main camera. The library reports no field of view. */
const FIELD_OF_VIEW_DEG = 67;

function CameraView({isActive}: CameraViewProps): ReactElement | null {
  // The default is the main lens. A simulator has none.
  const device = useCameraDevice('back');
  if (!device) {
    return null;
  }
  return (
    <VisionCameraView
      device={device}
      isActive={isActive}
      resizeMode="cover"
      orientationSource="interface"
      // Android's default SurfaceView ignores the opacity and transforms of screen transitions.
      implementationMode="compatible"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const visionCamera: Camera = {CameraView, getFieldOfViewDeg: () => FIELD_OF_VIEW_DEG};

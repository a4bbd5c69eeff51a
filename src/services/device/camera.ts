import type {ComponentType} from 'react';

export interface CameraViewProps {
  isActive: boolean;
}

export interface Camera {
  /**
   * Covers its parent with the rear camera's image. Mount at most one: on Android a second view
   * takes the camera from the first, which then stays black.
   */
  CameraView: ComponentType<CameraViewProps>;
  /** Returns the angle along the image's long side, which spans the height of a portrait screen. */
  getFieldOfViewDeg(): number;
}

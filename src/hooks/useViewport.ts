import {useMemo} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useServices} from '../context/ServicesContext';
import {createViewport, type Viewport} from '../domain/pose/projection';

/** Returns the viewport of a camera image that fills the screen. */
export function useViewport(): Viewport {
  const {camera} = useServices();
  const {width, height} = useSafeAreaFrame();
  return useMemo(
    () => createViewport(width, height, camera.getFieldOfViewDeg()),
    [camera, width, height],
  );
}

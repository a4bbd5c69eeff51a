import {useCallback, useEffect, useMemo, useRef} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  computeWorldOffsetX,
  computeWorldSize,
  fromWorldPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  toWorldPoint,
} from '../../domain/map/projection';
import type {MapSize, MapViewport} from '../../models/map';
import type {MapRendererProps} from '../../services/device/map';

/** The viewport of the current frame, with its centre in world coordinates. */
export type MapCamera = {x: number; y: number; zoom: number};

const TRANSITION = {duration: 350, easing: Easing.out(Easing.cubic)};
/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_S = 0.12;
const IDLE_DELAY_MS = 120;
const MAX_ANIMATED_ZOOM_CHANGE = 3;

export function toCamera({center, zoom}: MapViewport): MapCamera {
  return {...toWorldPoint(center), zoom};
}

/** Moves the content by the given points, and keeps the poles out of view. */
function panCamera(camera: MapCamera, deltaX: number, deltaY: number, size: MapSize): MapCamera {
  'worklet';
  const worldSize = computeWorldSize(camera.zoom);
  const minY = Math.min(0.5, size.height / 2 / worldSize);
  return {
    x: camera.x - deltaX / worldSize,
    y: clamp(camera.y - deltaY / worldSize, minY, 1 - minY),
    zoom: camera.zoom,
  };
}

/** Scales the content while the point under `focus` stays where it is. */
function zoomCamera(
  camera: MapCamera,
  scale: number,
  focus: {x: number; y: number},
  size: MapSize,
): MapCamera {
  'worklet';
  const zoom = clamp(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  const growth = 2 ** (zoom - camera.zoom) - 1;
  const deltaX = (size.width / 2 - focus.x) * growth;
  const deltaY = (size.height / 2 - focus.y) * growth;
  return panCamera({x: camera.x, y: camera.y, zoom}, deltaX, deltaY, size);
}

function buildGesture(
  camera: SharedValue<MapCamera>,
  size: MapSize,
  isEnabled: boolean,
): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isEnabled)
    .averageTouches(true)
    .onStart(() => cancelAnimation(camera))
    .onChange(({changeX, changeY}) => camera.set(panCamera(camera.get(), changeX, changeY, size)))
    .onEnd(({velocityX, velocityY}) => {
      const deltaX = velocityX * FLING_PROJECTION_S;
      const deltaY = velocityY * FLING_PROJECTION_S;
      camera.set(withTiming(panCamera(camera.get(), deltaX, deltaY, size), TRANSITION));
    });
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(isEnabled)
    .onChange(({scaleChange, focalX, focalY}) =>
      camera.set(zoomCamera(camera.get(), scaleChange, {x: focalX, y: focalY}, size)),
    );
  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({x, y}) =>
      camera.set(withTiming(zoomCamera(camera.get(), 2, {x, y}, size), TRANSITION)),
    );
  return Gesture.Simultaneous(pan, pinch, doubleTap);
}

/** Animates to a viewport within one screen, and jumps to a more distant one. */
function moveCamera(camera: SharedValue<MapCamera>, target: MapViewport, size: MapSize): void {
  const start = camera.get();
  const {x, y, zoom} = toCamera(target);
  const end = {x: start.x + computeWorldOffsetX(start.x, x), y, zoom};
  const distance = Math.hypot(end.x - start.x, end.y - start.y) * computeWorldSize(start.zoom);
  const isNear = distance < size.height && Math.abs(zoom - start.zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
  camera.set(isNear ? withTiming(end, TRANSITION) : end);
}

/** Holds the camera of the SVG map on the UI thread, and reports it once it is at rest. */
export function useMapCamera({
  size,
  viewport,
  target,
  onViewportChange,
  isInteractive,
}: MapRendererProps): {camera: SharedValue<MapCamera>; gesture: ComposedGesture} {
  const camera = useSharedValue(toCamera(viewport));
  const appliedTargetRef = useRef(target);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (appliedTargetRef.current !== target) {
      appliedTargetRef.current = target;
      moveCamera(camera, target, size);
    }
  }, [camera, size, target]);

  const restartIdleTimer = useCallback(
    (current: MapCamera) => {
      clearTimeout(idleTimerRef.current);
      idleTimerRef.current = setTimeout(
        () => onViewportChange({center: fromWorldPoint(current), zoom: current.zoom}),
        IDLE_DELAY_MS,
      );
    },
    [onViewportChange],
  );
  useEffect(() => () => clearTimeout(idleTimerRef.current), []);

  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (previous && isInteractive) {
        scheduleOnRN(restartIdleTimer, {x: current.x, y: current.y, zoom: current.zoom});
      }
    },
    [isInteractive, restartIdleTimer],
  );

  const gesture = useMemo(
    () => buildGesture(camera, size, isInteractive),
    [camera, isInteractive, size],
  );
  return {camera, gesture};
}

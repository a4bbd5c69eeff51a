import {useCallback, useEffect, useRef} from 'react';
import {type DerivedValue, useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {normalizeOffsetDeg} from '../domain/geo/sphere';
import type {CameraOrientation} from '../domain/pose/orientation';

const MIN_CHANGE_DEG = 0.5;
const THROTTLE_INTERVAL_MS = 100;

/**
 * Calls `listener` on the JS thread, at most ten times a second while the camera moves, and once
 * whenever `listener` itself changes.
 */
export function useOrientationListener(
  orientation: DerivedValue<CameraOrientation | null>,
  listener: (orientation: CameraOrientation) => void,
): void {
  const reported = useSharedValue<CameraOrientation | null>(null);
  const latest = useRef({listener, orientation: null as CameraOrientation | null});
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const callListener = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (latest.current.orientation) {
      latest.current.listener(latest.current.orientation);
    }
  }, []);

  const receiveOrientation = useCallback(
    (current: CameraOrientation) => {
      const isFirst = latest.current.orientation === null;
      latest.current.orientation = current;
      if (isFirst) {
        callListener();
      } else {
        timer.current ??= setTimeout(callListener, THROTTLE_INTERVAL_MS);
      }
    },
    [callListener],
  );

  useAnimatedReaction(
    () => orientation.get(),
    current => {
      const previous = reported.get();
      if (
        current &&
        (!previous ||
          Math.abs(normalizeOffsetDeg(current.headingDeg - previous.headingDeg)) >=
            MIN_CHANGE_DEG ||
          Math.abs(current.pitchDeg - previous.pitchDeg) >= MIN_CHANGE_DEG)
      ) {
        reported.set(current);
        scheduleOnRN(receiveOrientation, current);
      }
    },
  );

  useEffect(() => {
    latest.current.listener = listener;
    callListener();
  }, [callListener, listener]);

  useEffect(() => () => clearTimeout(timer.current), []);
}

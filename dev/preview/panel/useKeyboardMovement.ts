import {type RefObject, useEffect} from 'react';
import type {SimulatedDevice} from '../../simulation/SimulatedDevice';
import {moveDevice, turnDevice} from '../../simulation/movement';

const TURN_STEP_DEG = 3;
const WALK_STEP_M = 3;

const KEY_ACTIONS: Record<string, (device: SimulatedDevice) => void> = {
  ArrowLeft: device => turnDevice(device, -TURN_STEP_DEG, 0),
  ArrowRight: device => turnDevice(device, TURN_STEP_DEG, 0),
  ArrowUp: device => turnDevice(device, 0, TURN_STEP_DEG),
  ArrowDown: device => turnDevice(device, 0, -TURN_STEP_DEG),
  KeyW: device => moveDevice(device, 0, WALK_STEP_M),
  KeyD: device => moveDevice(device, 90, WALK_STEP_M),
  KeyS: device => moveDevice(device, 180, WALK_STEP_M),
  KeyA: device => moveDevice(device, 270, WALK_STEP_M),
};

/** Listens in the panel and in the phone's frame, since either can have the focus. */
export function useKeyboardMovement(
  device: SimulatedDevice | undefined,
  frameRef: RefObject<HTMLIFrameElement | null>,
): void {
  useEffect(() => {
    const controller = new AbortController();
    function onKeyDown(event: KeyboardEvent): void {
      const isTyping = (event.target as Element).matches('input, select');
      if (device && event.code in KEY_ACTIONS && !isTyping && !event.metaKey && !event.ctrlKey) {
        event.preventDefault();
        KEY_ACTIONS[event.code](device);
      }
    }
    for (const target of [window, frameRef.current?.contentWindow]) {
      target?.addEventListener('keydown', onKeyDown, {signal: controller.signal});
    }
    return () => controller.abort();
  }, [device, frameRef]);
}

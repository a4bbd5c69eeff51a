import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {LabelLayout, LabelPlacement} from '../domain/labels/labelLayout';

export const LABEL_FADE_MS = 180;
const ROW_CHANGE_MS = 220;

export interface LabelMotion {
  /** The last placement that the label had, which it keeps while it fades out. */
  placement: SharedValue<LabelPlacement | null>;
  /** Eases between rows. The horizontal position follows the sensor without easing. */
  centerY: SharedValue<number>;
  opacity: SharedValue<number>;
}

export function useLabelMotion(id: string, layout: SharedValue<LabelLayout>): LabelMotion {
  const placement = useSharedValue<LabelPlacement | null>(null);
  const centerY = useSharedValue(0);
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => layout.get().placements[id] ?? null,
    (current, previous) => {
      if (!current) {
        if (previous) {
          opacity.set(withTiming(0, {duration: LABEL_FADE_MS}));
        }
        return;
      }
      placement.set(current);
      if (!previous) {
        centerY.set(current.centerY);
        opacity.set(withTiming(1, {duration: LABEL_FADE_MS}));
      } else if (current.centerY !== previous.centerY) {
        centerY.set(withTiming(current.centerY, {duration: ROW_CHANGE_MS}));
      }
    },
  );

  return {placement, centerY, opacity};
}

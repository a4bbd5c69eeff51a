import {useCallback, useMemo, useState} from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import type {Target} from '../domain/identification/target';
import {
  EMPTY_LABEL_LAYOUT,
  type LabelArea,
  type LabelLayout,
  type LabelRequest,
  layOutLabels,
} from '../domain/labels/labelLayout';
import type {CameraOrientation} from '../domain/pose/orientation';

interface LabelLayoutInput {
  targets: Target[];
  orientation: DerivedValue<CameraOrientation | null>;
  area: LabelArea;
  isPersistent: boolean;
  /** Stands in for a plate's width until it is measured. */
  defaultWidth: number;
}

/** Lays out the labels of `targets` on the UI thread, once per orientation sample. */
export function useLabelLayout({
  targets,
  orientation,
  area,
  isPersistent,
  defaultWidth,
}: LabelLayoutInput): {
  layout: SharedValue<LabelLayout>;
  setPlateWidth(placeId: string, width: number): void;
} {
  const [plateWidths, setPlateWidths] = useState<Record<string, number>>({});
  const layout = useSharedValue(EMPTY_LABEL_LAYOUT);
  const requests = useMemo(
    () =>
      targets.map(({place: {id}, anchor}): LabelRequest => ({
        id,
        anchor,
        width: plateWidths[id] ?? defaultWidth,
        isPersistent,
      })),
    [defaultWidth, isPersistent, plateWidths, targets],
  );

  useAnimatedReaction(
    () => orientation.get(),
    current => {
      if (current) {
        layout.set(layOutLabels(requests, current, area, layout.get()));
      }
    },
  );

  const setPlateWidth = useCallback((placeId: string, width: number) => {
    setPlateWidths(widths => (widths[placeId] === width ? widths : {...widths, [placeId]: width}));
  }, []);

  return {layout, setPlateWidth};
}

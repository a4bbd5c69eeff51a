import {useCallback, useMemo, useRef, useState} from 'react';
import type {DerivedValue} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import type {Target} from '../domain/identification/target';
import {FREE_LABEL_COUNT, selectTargetsInView} from '../domain/labels/selectLabels';
import type {CameraOrientation} from '../domain/pose/orientation';
import {useAppSelector} from '../redux/hooks';
import {selectIsExplorer} from '../redux/slices/entitlementSlice';
import {selectSettings} from '../redux/slices/settingsSlice';
import {useOrientationListener} from './useOrientationListener';
import {useViewport} from './useViewport';

/** Returns the `targets` that have a label, nearest first. It renders only when that set changes. */
export function useLabeledTargets(
  targets: readonly Target[],
  orientation: DerivedValue<CameraOrientation | null>,
): Target[] {
  const isExplorer = useAppSelector(selectIsExplorer);
  const labelCap = useAppSelector(state => selectSettings(state).labelCap);
  const viewport = useViewport();
  const [targetsInView, setTargetsInView] = useState<Target[]>([]);
  const latestTargetsInView = useRef(targetsInView);

  const updateTargetsInView = useCallback(
    (current: CameraOrientation) => {
      const previousIds = latestTargetsInView.current.map(target => target.place.id);
      const selected = isExplorer
        ? selectTargetsInView(targets, current, viewport, labelCap, previousIds)
        : [];
      if (!shallowEqual(selected, latestTargetsInView.current)) {
        latestTargetsInView.current = selected;
        setTargetsInView(selected);
      }
    },
    [isExplorer, labelCap, targets, viewport],
  );
  useOrientationListener(orientation, updateTargetsInView);

  const nearestTargets = useMemo(() => targets.slice(0, FREE_LABEL_COUNT), [targets]);
  return isExplorer ? targetsInView : nearestTargets;
}

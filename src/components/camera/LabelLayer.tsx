import {type ReactElement, useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {type DerivedValue, useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Target} from '../../domain/identification/target';
import {computeRowCenters, type VerticalRange} from '../../domain/labels/labelRows';
import type {CameraOrientation} from '../../domain/pose/orientation';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import {useLabeledTargets} from '../../hooks/useLabeledTargets';
import {useLabelLayout} from '../../hooks/useLabelLayout';
import {useViewport} from '../../hooks/useViewport';
import {useAppSelector} from '../../redux/hooks';
import {selectIsExplorer} from '../../redux/slices/entitlementSlice';
import {FloatingLabel} from './FloatingLabel';
import {getPlateHeight, TYPICAL_PLATE_WIDTH} from './LabelPlate';
import {getReticleRange} from './Reticle';

interface LabelLayerProps {
  /** Every place in range, nearest first. */
  targets: readonly Target[];
  aimedPlaceId: string | undefined;
  orientation: DerivedValue<CameraOrientation | null>;
  /** The heights between the banners and the controls. */
  freeRange: VerticalRange;
  onPress(target: Target): void;
  /** Reports the aimed place while an Explorer's labels have no room for it, and otherwise null. */
  onUnlabeledAimChange(placeId: string | null): void;
}

export function LabelLayer({
  targets,
  aimedPlaceId,
  orientation,
  freeRange,
  onPress,
  onUnlabeledAimChange,
}: LabelLayerProps): ReactElement {
  const formatDistance = useDistanceFormatter();
  const isPersistent = !useAppSelector(selectIsExplorer);
  const viewport = useViewport();
  const plateHeight = getPlateHeight(useWindowDimensions().fontScale);
  const area = useMemo(() => {
    const rowCenters = computeRowCenters(freeRange, getReticleRange(viewport.height), plateHeight);
    return {viewport, rowCenters, plateHeight};
  }, [freeRange, plateHeight, viewport]);

  const labeledTargets = useLabeledTargets(targets, orientation);
  const {layout, setPlateWidth} = useLabelLayout({
    targets: labeledTargets,
    orientation,
    area,
    isPersistent,
    defaultWidth: TYPICAL_PLATE_WIDTH,
  });

  useAnimatedReaction(
    () =>
      aimedPlaceId && !isPersistent && !layout.get().placements[aimedPlaceId] ? aimedPlaceId : null,
    (placeId, previousPlaceId) => {
      if (placeId !== previousPlaceId) {
        scheduleOnRN(onUnlabeledAimChange, placeId);
      }
    },
  );

  // A stable handler spares every label a render on each position update.
  const latest = useRef({labeledTargets, onPress});
  useEffect(() => {
    latest.current = {labeledTargets, onPress};
  });
  const pressLabel = useCallback((placeId: string) => {
    const target = latest.current.labeledTargets.find(({place}) => place.id === placeId);
    if (target) {
      latest.current.onPress(target);
    }
  }, []);

  return (
    <View style={styles.layer}>
      {labeledTargets.map(({place, distanceM, isOccluded}) => (
        <FloatingLabel
          key={place.id}
          place={place}
          distance={formatDistance(distanceM)}
          isAimed={place.id === aimedPlaceId}
          isOccluded={isOccluded}
          isPersistent={isPersistent}
          layout={layout}
          plateHeight={plateHeight}
          onPress={pressLabel}
          onMeasure={setPlateWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, zIndex: 0, overflow: 'hidden', pointerEvents: 'box-none'},
});

import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {clamp, useAnimatedStyle, useDerivedValue} from 'react-native-reanimated';
import {palette, radii} from '../../assets/theme/tokens';
import {subtractPoint} from '../../domain/geo/planeGeometry';
import {computeDistanceM} from '../../domain/geo/sphere';
import {toTrackPoint} from '../../domain/guidance/routeTrack';
import {CAMERA_HEIGHT_M} from '../../domain/pose/orientation';
import {projectToScreen} from '../../domain/pose/projection';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import type {ActiveSession} from '../../models/guidance';
import {LabelPlate} from '../camera/LabelPlate';

/** The leader line starts behind the middle of the plate, whatever the size of its text. */
const POINTER_HEIGHT = 56;
const PLATE_HEIGHT = 44;
const DOT_SIZE = 9;
const EDGE_MARGIN = 8;
const MIN_ANCHOR_HEIGHT_M = 3;

interface DestinationLabelProps {
  session: ActiveSession;
  camera: RouteCamera;
  /** The label stays below this, clear of the instruction. */
  minY: number;
}

export function DestinationLabel({session, camera, minY}: DestinationLabelProps): ReactElement {
  const {place, position, progress} = session;
  const {orientation, viewpoint, viewport} = camera;
  const formatDistance = useDistanceFormatter();
  const [plateWidth, setPlateWidth] = useState(0);
  const {eastM, northM} = toTrackPoint(progress.track, place.featurePoint);
  const heightM = Math.max(place.heightM ?? place.estimatedHeightM ?? 0, MIN_ANCHOR_HEIGHT_M);

  const anchor = useDerivedValue(() => {
    const currentOrientation = orientation.get();
    const offset = subtractPoint({eastM, northM}, viewpoint.get());
    const point =
      currentOrientation &&
      projectToScreen({...offset, upM: heightM - CAMERA_HEIGHT_M}, currentOrientation, viewport);
    return point && point.depthM > 0 ? point : null;
  });
  const pointerStyle = useAnimatedStyle(() => {
    const point = anchor.get();
    return point && point.y - POINTER_HEIGHT >= minY
      ? {opacity: 1, transform: [{translateX: point.x}, {translateY: point.y}]}
      : {opacity: 0};
  });
  const plateStyle = useAnimatedStyle(() => {
    const point = anchor.get();
    if (!point) {
      return {opacity: 0};
    }
    // The plate stays whole while its anchor is in view, and then slides out with it.
    const marginX = plateWidth / 2 + EDGE_MARGIN;
    const overshootX = point.x - clamp(point.x, 0, viewport.width);
    const left = clamp(point.x, marginX, viewport.width - marginX) + overshootX - plateWidth / 2;
    const top = Math.max(point.y - POINTER_HEIGHT - PLATE_HEIGHT / 2, minY);
    return {opacity: 1, transform: [{translateX: left}, {translateY: top}]};
  });

  return (
    <>
      <Animated.View style={[styles.pointer, pointerStyle]}>
        <View style={styles.line} />
        <View style={styles.dot} />
      </Animated.View>
      <Animated.View
        onLayout={({nativeEvent}) => setPlateWidth(nativeEvent.layout.width)}
        style={[styles.plate, plateStyle]}>
        <LabelPlate
          place={place}
          distance={formatDistance(computeDistanceM(position, place.featurePoint))}
          isHighlighted
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  plate: {position: 'absolute', left: 0, top: 0},
  pointer: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -POINTER_HEIGHT,
    height: POINTER_HEIGHT,
    alignItems: 'center',
  },
  line: {flex: 1, width: 1.5, backgroundColor: palette.white},
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
  },
});

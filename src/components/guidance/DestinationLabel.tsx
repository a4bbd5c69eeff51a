import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {palette, radii} from '../../assets/theme/tokens';
import {computeDistanceM} from '../../domain/geo/sphere';
import type {ActiveSession} from '../../domain/guidance/guidanceSession';
import {subtractPoint, toTrackPoint} from '../../domain/guidance/routeTrack';
import {CAMERA_HEIGHT_M} from '../../domain/pose/orientation';
import {projectToScreen} from '../../domain/pose/projection';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import {LabelPlate, MAX_LABEL_WIDTH} from '../camera/LabelPlate';

/** The plate, its leader line and its dot, with room for the largest text. */
const LABEL_HEIGHT = 96;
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
  const {eastM, northM} = toTrackPoint(progress.track, place.featurePoint);
  const heightM = Math.max(place.heightM ?? place.estimatedHeightM ?? 0, MIN_ANCHOR_HEIGHT_M);

  const projectionStyle = useAnimatedStyle(() => {
    const currentOrientation = orientation.get();
    const offset = {
      ...subtractPoint({eastM, northM}, viewpoint.get()),
      upM: heightM - CAMERA_HEIGHT_M,
    };
    const anchor = currentOrientation && projectToScreen(offset, currentOrientation, viewport);
    if (!anchor || anchor.depthM <= 0) {
      return {opacity: 0};
    }
    const top = Math.max(anchor.y - LABEL_HEIGHT, minY);
    return {opacity: 1, transform: [{translateX: anchor.x}, {translateY: top}]};
  });

  return (
    <Animated.View testID="destination-label" style={[styles.label, projectionStyle]}>
      <LabelPlate
        place={place}
        distance={formatDistance(computeDistanceM(position, place.featurePoint))}
        isHighlighted
      />
      <View style={styles.line} />
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: -MAX_LABEL_WIDTH / 2,
    top: 0,
    width: MAX_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  line: {width: 1.5, height: 28, backgroundColor: palette.white},
  dot: {width: 9, height: 9, borderRadius: radii.pill, backgroundColor: palette.white},
});

import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {palette, radii} from '../../assets/theme/tokens';
import {subtractPoint} from '../../domain/geo/planeGeometry';
import {
  computeDotOpacity,
  listGroundDots,
  projectGroundDot,
} from '../../domain/guidance/groundDots';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import type {LocalPoint} from '../../models/geo';
import type {RouteProgress} from '../../models/guidance';

/** Each dot is a circle of this radius that a transform flattens, which needs no layout pass. */
const BASE_RADIUS = 40;
/** From eye height a dot beyond 5 m is flatter than this, and soon too thin to see. */
const MIN_ASPECT_RATIO = 0.33;

const Dot = memo(({eastM, northM, camera}: LocalPoint & {camera: RouteCamera}) => {
  const {orientation, viewpoint, viewport} = camera;
  const projectionStyle = useAnimatedStyle(() => {
    const currentOrientation = orientation.get();
    const offset = subtractPoint({eastM, northM}, viewpoint.get());
    const ellipse = currentOrientation && projectGroundDot(offset, currentOrientation, viewport);
    if (!ellipse) {
      return {opacity: 0};
    }
    return {
      opacity: computeDotOpacity(offset),
      transform: [
        {translateX: ellipse.x},
        {translateY: ellipse.y},
        {rotate: `${ellipse.rotationRad.toFixed(3)}rad`},
        {scaleX: ellipse.majorRadius / BASE_RADIUS},
        {
          scaleY:
            Math.max(ellipse.minorRadius, MIN_ASPECT_RATIO * ellipse.majorRadius) / BASE_RADIUS,
        },
      ],
    };
  });
  return <Animated.View testID="ground-dot" style={[styles.dot, projectionStyle]} />;
});

interface GroundDotsProps {
  progress: RouteProgress;
  camera: RouteCamera;
}

/** Draws the far dots first, so that the near ones overlap them. */
export function GroundDots({progress, camera}: GroundDotsProps): ReactElement[] {
  return listGroundDots(progress)
    .reverse()
    .map(({index, eastM, northM}) => (
      <Dot key={index} eastM={eastM} northM={northM} camera={camera} />
    ));
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    left: -BASE_RADIUS,
    top: -BASE_RADIUS,
    width: 2 * BASE_RADIUS,
    height: 2 * BASE_RADIUS,
    borderRadius: radii.pill,
    borderWidth: 6,
    borderColor: palette.white,
    backgroundColor: palette.mint,
    // Sets the dot off against pale stone in sunlight.
    boxShadow: '0 0 10px rgba(7, 25, 82, 0.45)',
  },
});

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {palette, radii, spacing} from '../../assets/theme/tokens';
import {subtractPoint} from '../../domain/geo/planeGeometry';
import {findEdgeTowards} from '../../domain/guidance/cameraView';
import type {VerticalRange} from '../../domain/labels/labelRows';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import type {LocalPoint} from '../../models/geo';

const SIZE = 56;

interface RouteArrowProps {
  target: LocalPoint;
  camera: RouteCamera;
  freeRange: VerticalRange;
}

/** Sits at the edge of the screen that `target` lies beyond. */
export function RouteArrow({
  target,
  camera,
  freeRange: {top, bottom},
}: RouteArrowProps): ReactElement {
  const {orientation, viewpoint, viewport} = camera;
  const sideY = (top + bottom - SIZE) / 2;
  const placements = {
    left: {x: spacing.md, y: sideY, rotate: '180deg'},
    right: {x: viewport.width - SIZE - spacing.md, y: sideY, rotate: '0deg'},
    bottom: {x: (viewport.width - SIZE) / 2, y: bottom - SIZE - spacing.md, rotate: '90deg'},
  };

  const placementStyle = useAnimatedStyle(() => {
    const currentOrientation = orientation.get();
    const offset = subtractPoint(target, viewpoint.get());
    const edge = currentOrientation && findEdgeTowards(offset, currentOrientation, viewport);
    if (!edge) {
      return {opacity: 0};
    }
    const {x, y, rotate} = placements[edge];
    return {opacity: 1, transform: [{translateX: x}, {translateY: y}, {rotate}]};
  });

  return (
    <Animated.View testID="route-arrow" style={[styles.arrow, placementStyle]}>
      <ArrowRight size={30} strokeWidth={2.75} color={palette.navy} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.white,
    backgroundColor: palette.mint,
    boxShadow: '0 0 12px rgba(7, 25, 82, 0.4)',
  },
});

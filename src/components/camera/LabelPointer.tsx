import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {palette, radii} from '../../assets/theme/tokens';
import type {LabelMotion} from '../../hooks/useLabelMotion';

const LINE_WIDTH = 1.5;
/** The line is scaled from this height, since a transform needs no layout pass. */
const LINE_BASE_HEIGHT = 100;
const DOT_SIZE = 9;
const DIMMED_OPACITY = 0.45;
const ARROW_SIZE = 24;
const ARROW_GAP = 3;

interface LabelPointerProps {
  motion: LabelMotion;
  plateHeight: number;
  isDimmed?: boolean;
}

/** Joins a plate to its place while the place is in view. */
export function LeaderLine({
  motion: {placement, centerY, opacity},
  plateHeight,
  isDimmed,
}: LabelPointerProps): ReactElement {
  const maxOpacity = isDimmed ? DIMMED_OPACITY : 1;
  const lineStyle = useAnimatedStyle(() => {
    const current = placement.get();
    if (!current || current.isPinned) {
      return {opacity: 0};
    }
    const isBesidePlate =
      Math.abs(current.anchorX - current.left - current.width / 2) > current.width / 2 - DOT_SIZE;
    const offsetY = current.anchorY - centerY.get();
    const length = Math.max(
      0,
      Math.abs(offsetY) - (isBesidePlate ? 0 : plateHeight / 2 - DOT_SIZE),
    );
    return {
      opacity: opacity.get() * maxOpacity,
      transform: [
        {translateX: current.anchorX},
        {translateY: current.anchorY - (Math.sign(offsetY) * length) / 2},
        {scaleY: Math.max(length, 1) / LINE_BASE_HEIGHT},
      ],
    };
  });
  const dotStyle = useAnimatedStyle(() => {
    const current = placement.get();
    if (!current || current.isPinned) {
      return {opacity: 0};
    }
    return {
      opacity: opacity.get() * maxOpacity,
      transform: [{translateX: current.anchorX}, {translateY: current.anchorY}],
    };
  });
  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.dot, dotStyle]} />
    </>
  );
}

/** Points from a pinned plate towards its place. */
export function EdgeArrow({
  motion: {placement, centerY, opacity},
}: Pick<LabelPointerProps, 'motion'>): ReactElement {
  const arrowStyle = useAnimatedStyle(() => {
    const current = placement.get();
    if (!current?.isPinned) {
      return {opacity: 0};
    }
    const plateCenterX = current.left + current.width / 2;
    const side = current.anchorX < plateCenterX - 1 ? -1 : 1;
    const angleRad = Math.atan2(current.anchorY - centerY.get(), current.anchorX - plateCenterX);
    return {
      opacity: opacity.get(),
      transform: [
        {translateX: plateCenterX + side * ((current.width + ARROW_SIZE) / 2 + ARROW_GAP)},
        {translateY: centerY.get()},
        {rotate: `${angleRad.toFixed(2)}rad`},
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.arrow, arrowStyle]}>
      <ArrowRight size={16} strokeWidth={2.75} color={palette.navy} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -LINE_WIDTH / 2,
    top: -LINE_BASE_HEIGHT / 2,
    width: LINE_WIDTH,
    height: LINE_BASE_HEIGHT,
    backgroundColor: palette.white,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    boxShadow: '0 0 4px rgba(7, 25, 82, 0.6)',
    pointerEvents: 'none',
  },
  arrow: {
    position: 'absolute',
    left: -ARROW_SIZE / 2,
    top: -ARROW_SIZE / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    pointerEvents: 'none',
  },
});

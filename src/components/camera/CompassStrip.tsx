import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {type DerivedValue, interpolate, useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {palette} from '../../assets/theme/tokens';
import {normalizeOffsetDeg} from '../../domain/geo/sphere';
import type {CameraOrientation} from '../../domain/pose/orientation';
import {AppText} from '../common/AppText';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const POINT_INTERVAL_DEG = 45;
const TICKS_PER_POINT = 9;
const POINTS_PER_DEGREE = 2.8;
const SEGMENT_WIDTH = POINT_INTERVAL_DEG * POINTS_PER_DEGREE;
const STRIP_WIDTH = 280;
const STRIP_HEIGHT = 36;
const TICK_HEIGHT = 12;

/** The ticks of one segment, whose longest tick is at its centre. */
const TICK_PATH = Array.from({length: TICKS_PER_POINT}, (_, index) => {
  const x = ((index + 0.5) * SEGMENT_WIDTH) / TICKS_PER_POINT;
  return `M${x} 1v${index === (TICKS_PER_POINT - 1) / 2 ? TICK_HEIGHT - 2 : 5}`;
}).join('');

interface CompassStripProps {
  orientation: DerivedValue<CameraOrientation | null>;
}

function CompassSegment({orientation, index}: CompassStripProps & {index: number}): ReactElement {
  const {t} = useTranslation();
  const segmentStyle = useAnimatedStyle(() => {
    const current = orientation.get();
    const offsetDeg = current
      ? normalizeOffsetDeg(index * POINT_INTERVAL_DEG - current.headingDeg)
      : 180;
    return {
      opacity: interpolate(Math.abs(offsetDeg), [20, 75], [1, 0.5], 'clamp'),
      transform: [{translateX: offsetDeg * POINTS_PER_DEGREE}],
    };
  });
  return (
    <Animated.View style={[styles.segment, segmentStyle]}>
      <AppText variant="secondaryBold" color="textInverse" maxFontSizeMultiplier={1.1}>
        {t(`camera.compass.points.${COMPASS_POINTS[index]}`)}
      </AppText>
      <Svg width={SEGMENT_WIDTH} height={TICK_HEIGHT}>
        <Path d={TICK_PATH} stroke={palette.white} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}

function CompassStripView({orientation}: CompassStripProps): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {COMPASS_POINTS.map((point, index) => (
        <CompassSegment key={point} orientation={orientation} index={index} />
      ))}
      <View style={styles.needle} />
    </View>
  );
}

export const CompassStrip = memo(CompassStripView);

const styles = StyleSheet.create({
  strip: {width: STRIP_WIDTH, height: STRIP_HEIGHT, overflow: 'hidden', pointerEvents: 'none'},
  segment: {
    position: 'absolute',
    bottom: 2,
    left: (STRIP_WIDTH - SEGMENT_WIDTH) / 2,
    width: SEGMENT_WIDTH,
    alignItems: 'center',
  },
  needle: {
    position: 'absolute',
    bottom: 0,
    left: STRIP_WIDTH / 2 - 1.5,
    width: 3,
    height: TICK_HEIGHT + 2,
    borderRadius: 1.5,
    backgroundColor: palette.mint,
  },
});

import {type ReactElement, useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';

const PULSE_DURATION_MS = 800;

/** A pulsing shape that holds the space of content that is loading. */
export function Skeleton({width, height}: {width: DimensionValue; height: number}): ReactElement {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        {width, height, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted},
        pulseStyle,
      ]}
    />
  );
}

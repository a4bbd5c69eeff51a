import {type ReactElement, useId} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

export interface GradientStop {
  /** From 0 at the top to 1 at the bottom, in ascending order. */
  offset: number;
  color: string;
  opacity?: number;
}

interface VerticalGradientProps {
  stops: readonly GradientStop[];
  /** Gives the gradient its size, since it has none of its own. */
  style: StyleProp<ViewStyle>;
}

export function VerticalGradient({stops, style}: VerticalGradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.gradient, style]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({offset, color, opacity = 1}) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {pointerEvents: 'none'},
});

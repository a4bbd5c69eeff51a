import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';

export const CURVE_HEIGHT = 18;

/** Fills its parent with the brand gradient, whose last `CURVE_HEIGHT` points are a convex curve. */
export function CurvedBackground(): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.gradient}>
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.3" stopColor={colors.headerTop} />
              <Stop offset="1" stopColor={colors.headerBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Svg
        style={styles.curve}
        width="100%"
        height={CURVE_HEIGHT}
        viewBox="0 0 100 18"
        preserveAspectRatio="none">
        <Path d="M0 0H100V1Q50 35 0 1Z" fill={colors.headerBottom} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  gradient: {flex: 1},
  // The overlap hides the seam at fractional pixel densities.
  curve: {marginTop: -1},
});

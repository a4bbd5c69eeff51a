import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';
import {VerticalGradient} from './VerticalGradient';

export const CURVE_HEIGHT = 18;

/** Fills its parent with the brand gradient, whose last `CURVE_HEIGHT` points are a convex curve. */
export function CurvedBackground(): ReactElement {
  const {colors} = useTheme();
  const stops = [
    {offset: 0.3, color: colors.headerTop},
    {offset: 1, color: colors.headerBottom},
  ];
  return (
    <View aria-hidden style={styles.background}>
      <VerticalGradient stops={stops} style={styles.gradient} />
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

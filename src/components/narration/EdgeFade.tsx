import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';

const FADE_HEIGHT = 20;

/** Fades scrolling text into the background at one edge of its parent. */
export function EdgeFade({edge}: {edge: 'top' | 'bottom'}): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const opaqueY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1={opaqueY} x2="0" y2={1 - opaqueY}>
            <Stop offset="0.1" stopColor={colors.background} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  top: {top: 0},
  bottom: {bottom: 0},
});

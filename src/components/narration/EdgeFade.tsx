import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {VerticalGradient} from '../common/VerticalGradient';

/** Fades scrolling text into the background at one edge of its parent. */
export function EdgeFade({edge}: {edge: 'top' | 'bottom'}): ReactElement {
  const color = useTheme().colors.background;
  const stops = [
    {offset: 0.1, color},
    {offset: 1, color, opacity: 0},
  ];
  return <VerticalGradient stops={stops} style={[styles.fade, styles[edge]]} />;
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, height: 20},
  top: {top: 0},
  bottom: {bottom: 0, transform: [{scaleY: -1}]},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import {VerticalGradient} from '../common/VerticalGradient';

/** Fades the map out under the status bar, which keeps the clock readable. */
export function StatusBarScrim(): ReactElement {
  const color = useTheme().colors.background;
  const height = useSafeAreaInsets().top + MIN_TOUCH_SIZE;
  const stops = [
    {offset: 0.3, color, opacity: 0.9},
    {offset: 1, color, opacity: 0},
  ];
  return <VerticalGradient stops={stops} style={[styles.scrim, {height}]} />;
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0, left: 0, right: 0},
});

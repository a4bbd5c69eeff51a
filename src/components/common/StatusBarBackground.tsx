import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../hooks/useTheme';

/** Keeps the white status bar readable on a screen whose header scrolls away. */
export function StatusBarBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.background, {height: useSafeAreaInsets().top}]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {position: 'absolute', left: 0, right: 0, top: 0, backgroundColor: colors.headerTop},
}));

import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';

interface ScreenProps {
  children?: ReactNode;
  /** The open `Sheet`, if any. It hides `children` from screen readers, which Android needs. */
  sheet?: ReactNode;
}

export function Screen({children, sheet}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View collapsable={false} aria-hidden={Boolean(sheet)} style={styles.content}>
        {children}
      </View>
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
}));

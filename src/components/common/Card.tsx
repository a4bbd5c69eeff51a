import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {radii, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

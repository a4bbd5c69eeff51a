import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';

const RESIZE_TRANSITION = LinearTransition.duration(250);

interface GuidancePanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The sheet at the foot of the Guidance screen. Unlike `Sheet` it is not modal and never closes. */
export function GuidancePanel({style, children}: GuidancePanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      layout={RESIZE_TRANSITION}
      style={[styles.panel, {paddingBottom: Math.max(insets.bottom, spacing.md)}, style]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SCREEN_MARGIN,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));

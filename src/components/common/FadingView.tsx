import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

interface FadingViewProps {
  /** Keeps the view's layout and state. */
  isHidden: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadingView({isHidden, style, children}: FadingViewProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({opacity: withTiming(isHidden ? 0 : 1)}));
  return (
    <Animated.View aria-hidden={isHidden} style={[style, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

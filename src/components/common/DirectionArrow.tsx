import Navigation from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import Animated, {type DerivedValue, useAnimatedStyle} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';

export interface DirectionArrowProps {
  bearingDeg: number;
  facingDeg: DerivedValue<number | null>;
  size?: number;
}

/** Points to `bearingDeg` as the user turns. Hidden while the compass has no reading. */
export function DirectionArrow({
  bearingDeg,
  facingDeg,
  size = 18,
}: DirectionArrowProps): ReactElement {
  const {colors} = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: facingDeg.get() === null ? 0 : 1,
    transform: [{rotate: `${bearingDeg - (facingDeg.get() ?? 0)}deg`}],
  }));
  return (
    <Animated.View testID="direction-arrow" style={rotationStyle}>
      <Navigation size={size} color={colors.accent} fill={colors.accent} strokeWidth={1.5} />
    </Animated.View>
  );
}

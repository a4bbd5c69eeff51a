import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY} from '../../assets/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and dims while pressed. */
export function Touchable({style, onPress, ...pressableProps}: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
});

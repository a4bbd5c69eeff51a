import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import type {Theme} from '../../assets/theme/themes';
import {MIN_TOUCH_SIZE, palette, radii} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {Icon} from './icon';
import {Touchable} from './Touchable';

/** `inverse` sits on the gradient or the camera image, `floating` on a map. */
type IconButtonVariant = 'muted' | 'inverse' | 'floating' | 'primary';

interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress(): void;
  variant?: IconButtonVariant;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  variant: IconButtonVariant,
  {colors, shadows}: Theme,
): ViewStyle & {color: string} {
  return {
    muted: {backgroundColor: colors.surfaceMuted, color: colors.text},
    inverse: {backgroundColor: palette.translucentWhite, color: colors.textInverse},
    floating: {backgroundColor: colors.surface, color: colors.text, boxShadow: shadows.floating},
    primary: {
      backgroundColor: colors.primary,
      color: colors.onPrimary,
      boxShadow: shadows.floating,
    },
  }[variant];
}

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  size = MIN_TOUCH_SIZE,
  style,
}: IconButtonProps): ReactElement {
  const {color, ...appearance} = getAppearance(variant, useTheme());
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, appearance, {width: size, height: size}, style]}>
      <ButtonIcon size={Math.round(size * 0.46)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});

import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import type {ColorName} from '../../assets/theme/themes';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../assets/theme/tokens';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import type {Icon} from './icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'accent' | 'secondary' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, {background?: ColorName; content: ColorName}> = {
  primary: {background: 'primary', content: 'onPrimary'},
  accent: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'accentSoft', content: 'primary'},
  danger: {background: 'dangerSoft', content: 'danger'},
  link: {content: 'accent'},
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: Icon;
  isCompact?: boolean;
  /** Replaces the icon with a lock. The button stays pressable. */
  isLocked?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact,
  isLocked,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {background, content} = VARIANT_COLORS[variant];
  // Large text needs the width of a decorative icon.
  const decorativeIcon = useIsLargeText() ? undefined : icon;
  const LeadingIcon = isLocked ? Lock : decorativeIcon;
  return (
    <Touchable
      accessibilityLabel={
        isLocked ? t('common.locked', {label: accessibilityLabel}) : accessibilityLabel
      }
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && LeadingIcon && <LeadingIcon size={18} color={colors[content]} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyBold'}
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg},
  disabled: {opacity: 0.5},
  label: {flexShrink: 1},
});

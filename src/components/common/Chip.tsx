import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  leading?: ReactNode;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  leading,
  maxFontScale = 2,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {leading}
      <AppText
        variant="secondaryBold"
        color={isSelected ? 'onAccent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  label: {flexShrink: 1},
}));
